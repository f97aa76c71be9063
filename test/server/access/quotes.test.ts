import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { bookedTests } from '@/dev/lab/bookings';
import { addQuotes } from '@/dev/lab/quotes';
import { bookingCalls } from '@/lib/bookings/contract';
import { CHECKED_BY_RULES } from '@/lib/checked-lists';
import { quoteCalls } from '@/lib/quotes/contract';
import { MOST_ITEMS } from '@/lib/quotes/items';
import { storedFields } from '@/lib/quotes/stored-fields';
import { withFormat } from '@/services/session/format';
import { closeApps, openApp } from '@/test/support/app';
import { ACCOUNT, CLIENTS, everyCaller, whoMay, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';
import { CONTENT, plainQuote } from '@/test/support/quotes';

let lab, callers;
beforeAll(async () => {
  lab = await freshLab();
  callers = await everyCaller(lab);
});
afterAll(closeApps);

const ownersQuote = async db => doc(db, 'quotes', (await addQuotes(lab.client, [CONTENT]))[0].id);
const create = ({ db, user }, fields) =>
  addDoc(
    collection(db, 'quotes'),
    plainQuote({ id: user?.id ?? 'nobody', clientAccountId: lab.lakeview.id }, fields)
  );
const change = async ({ db }, fields) =>
  updateDoc(
    await ownersQuote(db),
    withFormat({ updatedAt: serverTimestamp(), revisedAt: serverTimestamp(), ...fields })
  );
const dearest = count => Array(count).fill({ testCode: 'X', name: 'X', mrp: 99_999_999.99 });
const withItem = fields => ({ items: [CONTENT.items[0], { ...CONTENT.items[1], ...fields }] });

test('the account reads and makes quotes, and only the creator changes or deletes one', async () => {
  const ofLakeview = where('clientAccountId', '==', lab.lakeview.id);
  const who = operation => whoMay(callers, operation);
  expect({
    get: await who(async ({ db }) => getDoc(await ownersQuote(db))),
    list: await who(({ db }) => getDocs(query(collection(db, 'quotes'), ofLakeview))),
    create: await who(caller => create(caller)),
    createAsOwner: await who(caller => create(caller, { createdBy: lab.client.id })),
    change: await who(caller => change(caller, { recipientName: 'Dev' })),
    delete: await who(async ({ db }) => deleteDoc(await ownersQuote(db))),
  }).toEqual({
    get: ACCOUNT,
    list: ACCOUNT,
    create: ACCOUNT,
    createAsOwner: ['owner'],
    change: ['owner'],
    delete: ['owner'],
  });
});

test.each(['updatedAt', 'revisedAt'])('a change that sets only %s is refused', async field => {
  const halfMarked = async ({ db }) =>
    updateDoc(
      await ownersQuote(db),
      withFormat({ recipientName: 'Dev', [field]: serverTimestamp() })
    );
  expect(await whoMay({ owner: callers.owner }, halfMarked)).toEqual([]);
});

test('nobody raises a discount cap directly', async () => {
  const raise = ({ db }) =>
    updateDoc(doc(db, 'clientAccounts', lab.lakeview.id), withFormat({ maxDiscountPct: 30 }));
  expect(await whoMay(callers, raise)).toEqual([]);
});

test.each(Object.entries({ create, change }))('what the creator may %s', async (_, write) => {
  const good = {
    atTheCap: { discountPct: 15, total: 680 },
    aPaisaOver: { total: 720.01 },
    aPaisaUnder: { total: 719.99 },
    roundedUp: { subtotal: 103.5, discountPct: 5, total: 98.33 },
    noRecipient: { recipientName: null },
    mostKeys: { searchKeys: Array(10_000).fill('twelveletter') },
    largest: storedFields({ ...CONTENT, items: dearest(CHECKED_BY_RULES), discountPct: 14.99 }),
  };
  const bad = {
    overTheCap: { discountPct: 15.01, total: 679.92 },
    negative: { discountPct: -10, total: 880 },
    inWords: { discountPct: '10' },
    notANumber: { total: NaN },
    twoPaiseOver: { total: 720.02 },
    twoPaiseUnder: { total: 719.98 },
    noItems: { items: [] },
    uncheckedItems: { items: dearest(CHECKED_BY_RULES + 1) },
    ...Object.fromEntries(
      dearest(CHECKED_BY_RULES).map((_, at, items) => [
        `notAnItem${at}`,
        { items: items.with(at, 'nonsense') },
      ])
    ),
    longName: withItem({ name: 'a'.repeat(301) }),
    listForName: withItem({ name: ['a'] }),
    priceInWords: withItem({ mrp: '1' }),
    negativePrice: withItem({ mrp: -1 }),
    extraInItem: withItem({ note: 'a' }),
    beyondAnyPrice: { subtotal: 1e9, total: 9e8 },
    tooManyKeys: { searchKeys: Array(10_001).fill('a') },
    longKey: { searchKeys: ['a'.repeat(240_001)] },
    keysInWords: { searchKeys: 'a' },
    revisedLongAgo: { revisedAt: new Date(0) },
    longRecipient: { recipientName: 'a'.repeat(121) },
    otherAccount: { clientAccountId: lab.hospital.id },
    otherCreator: { createdBy: lab.colleague.id },
    backdated: { createdAt: new Date(0) },
    ownClock: { updatedAt: new Date(0) },
    extraField: { maxDiscountPct: 30 },
  };
  const accepted = await whoMay({ ...good, ...bad }, fields => write(callers.owner, fields));
  expect(accepted).toEqual(Object.keys(good));
});

test('a long list is written only as a function passed it, for that user and that quote', async () => {
  const { owner, colleague } = callers;
  const longest = { testCode: 'X'.repeat(60), name: 'अ'.repeat(300), mrp: 99_999_999.99 };
  const items = Array(MOST_ITEMS).fill(longest);
  const { call } = await openApp(lab.client);
  const check = list => call(quoteCalls.checkItems, { id: 'long', list });
  await check(items);
  const tests = Array(CHECKED_BY_RULES + 1).fill(bookedTests('CBC')[0]);
  await call(bookingCalls.checkTests, { id: 'long', list: tests });

  const writes = {
    bookingsList: [owner, 'long', tests],
    otherQuote: [owner, 'other', items],
    otherUser: [colleague, 'long', items],
    padded: [owner, 'long', items.with(99, { ...longest, padding: 'a' })],
    longer: [owner, 'long', [...items, longest]],
    passed: [owner, 'long', items],
  };
  const write = ([{ db, user }, id, list]) =>
    setDoc(doc(db, 'quotes', id), plainQuote(user, { items: list }));
  const { passed, ...others } = writes;
  expect(await whoMay(others, write)).toEqual([]);
  await write(passed);

  for (const list of [writes.longer[2], items.with(99, { ...longest, name: 'a'.repeat(301) })]) {
    await expect(check(list)).rejects.toMatchObject({ kind: 'invalid' });
  }
  expect(await whoMayCall(callers, quoteCalls)).toEqual({ checkItems: CLIENTS });
});
