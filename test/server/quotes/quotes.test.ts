import { addDoc, collection } from 'firebase/firestore';

import { addQuotes, demoItems } from '@/dev/lab/quotes';
import { db } from '@/functions/core/firestore';
import { announceDeletion } from '@/functions/quotes/announce-deletion';
import { MOST_ITEMS } from '@/lib/quotes/items';
import { CONFLICTS } from '@/lib/quotes/unsent';
import { deleteQuote, queueChange, quoteOutbox, saveQuote } from '@/services/quotes/changes';
import { QUOTE_CHANGES } from '@/services/quotes/deliver';
import { keepRecentQuotes, quotesOf } from '@/services/quotes/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { onDisk } from '@/test/support/live';
import { CONTENT, plainQuote, quoteList } from '@/test/support/quotes';

let lab, link, app;
beforeEach(async () => {
  [lab, link] = await Promise.all([freshLab(), openLink()]);
  app = await openApp(lab.client, { link });
});
afterEach(async () => {
  await closeApps();
  await link.close();
});

const save = (fields, saved) => saveQuote(app.session, { ...CONTENT, ...fields }, saved);
const stored = async () => (await db.collection('quotes').get()).docs.map(it => it.data());
const settled = () => until(quoteOutbox(app.session), items => items.every(it => it.failure));
const listed = (list, names) =>
  until(list, it => !it.loading && `${it.rows.map(row => row.recipientName)}` === `${names}`);

async function restart() {
  await app.kill();
  app = await openApp(lab.client, { handset: app.handset });
}

test('saved, edited and deleted offline, then killed: the last word on each arrives', async () => {
  const [old] = await addQuotes(lab.client, [{}]);
  link.cut();
  await save({ recipientName: 'Dev', discountPct: 5 }, await save());
  await deleteQuote(app.session, await save());
  await deleteQuote(app.session, old);
  await eventually(() => expect(app.session.unsentCount()).toBe(3));

  await restart();
  await until(quoteOutbox(app.session), items => items.length > 0);
  expect(await settled()).toEqual([]);
  expect(await stored()).toMatchObject([
    { recipientName: 'Dev', items: CONTENT.items, subtotal: 800, total: 760 },
  ]);
});

test('the longest quote is saved, and then edited', async () => {
  const items = Array.from({ length: MOST_ITEMS }, (_, n) => ({
    testCode: `T${n}`,
    name: `Test ${n}`,
    mrp: n + 0.5,
  }));
  const quote = await save({ items });
  expect(await settled()).toEqual([]);
  await save({ items: items.slice(1) }, quote);
  expect(await settled()).toEqual([]);
  expect(await stored()).toMatchObject([{ items: items.slice(1) }]);
});

test('a cap lowered meanwhile sends the quote back to be fixed, and holds up no other', async () => {
  link.cut();
  const quote = await save();
  await save({ discountPct: 5 });
  await db.doc(`clientAccounts/${lab.lakeview.id}`).update({ maxDiscountPct: 5 });
  link.mend();
  expect(await settled()).toMatchObject([
    { payload: { quote }, failure: expect.stringContaining('at most 5%') },
  ]);
  expect(await stored()).toHaveLength(1);

  await save({ discountPct: 5 }, quote);
  expect(await settled()).toEqual([]);
  expect(await stored()).toMatchObject([{ total: 760 }, { total: 760 }]);
});

test('every change is safe to repeat, and only the user brings a deleted quote back', async () => {
  const quote = await save();
  await settled();
  const [{ createdAt }] = await stored();
  const { session } = await openApp(lab.client);
  await QUOTE_CHANGES.send(session, { action: 'save', quote, replaces: [null] });
  expect(await stored()).toMatchObject([{ createdAt, revisedAt: null }]);
  await QUOTE_CHANGES.send(session, { action: 'delete', quote, replaces: [CONTENT] });
  await QUOTE_CHANGES.send(session, { action: 'delete', quote, replaces: [CONTENT] });
  await announceDeletion(quote.id, lab.lakeview.id);
  const repeated = QUOTE_CHANGES.send(session, { action: 'save', quote, replaces: [null] });
  await expect(repeated).rejects.toThrow(CONFLICTS.deleted);
  expect(await stored()).toEqual([]);

  const edited = await save({ recipientName: 'Dev' }, quote);
  expect(await settled()).toMatchObject([{ failure: CONFLICTS.deleted }]);
  expect(await stored()).toEqual([]);

  await queueChange(app.session, 'save', edited, null);
  await settled();
  await announceDeletion(quote.id, lab.lakeview.id);
  const [{ recipientName, updatedAt }] = await stored();
  const { docs } = await db.collection('tombstones').where('rowId', '==', quote.id).get();
  const later = docs.filter(tombstone => tombstone.get('updatedAt') > updatedAt);
  expect([recipientName, later.length]).toEqual(['Dev', 0]);
});

test.each([
  ['save', [{ recipientName: 'Late' }]],
  ['delete', []],
])('a late %s waits until the user has seen the newer edit', async (action, chosen) => {
  const [old] = await addQuotes(lab.client, [{}]);
  link.cut();
  const late = { ...old, recipientName: 'Late' };
  await queueChange(app.session, action, late, await save({}, old));
  await db.doc(`quotes/${old.id}`).update({ recipientName: 'Newer' });
  link.mend();
  expect(await settled()).toMatchObject([{ failure: CONFLICTS.changed }]);
  expect(await stored()).toMatchObject([{ recipientName: 'Newer' }]);

  await queueChange(app.session, action, late, { ...old, recipientName: 'Newer' });
  expect(await settled()).toEqual([]);
  expect(await stored()).toMatchObject(chosen);
});

test('a late edit does not bring back a quote that another phone has deleted', async () => {
  const [old] = await addQuotes(lab.client, [{}]);
  link.cut();
  await save({}, old);
  await db.doc(`quotes/${old.id}`).delete();
  link.mend();
  const [waiting] = await settled();
  expect(waiting.failure).toBe(CONFLICTS.deleted);
  await quoteOutbox(app.session).discard(waiting.payload);
  expect([await settled(), await stored()]).toEqual([[], []]);
});

test('an edit is a revision from the moment it is made, and a save that changes nothing is not', async () => {
  const november = new Date(2025, 10, 12).getTime();
  const [old] = await addQuotes(lab.client, [{ ...CONTENT, createdAt: november }]);
  expect(await save({}, old)).toMatchObject({ revisedAt: null });
  expect([await settled(), await stored()]).toMatchObject([[], [{ revisedAt: null }]]);

  expect((await save({ discountPct: 5 }, old)).revisedAt).toBeGreaterThan(november);
  await settled();
  const [{ createdAt, revisedAt, updatedAt }] = await stored();
  expect([createdAt.toMillis(), revisedAt]).toEqual([november, updatedAt]);
});

test('a colleague hears of a new, changed and deleted quote, even with the app closed', async () => {
  const [old] = await addQuotes(lab.client, [{ recipientName: 'Old' }]);
  const colleague = await openApp(lab.colleague);
  const list = quoteList(colleague);
  await listed(list, ['Old']);
  const quote = await save();
  await listed(list, ['Mira Rao', 'Old']);
  const edited = await save({ recipientName: 'Dev' }, quote);
  await listed(list, ['Dev', 'Old']);
  await deleteQuote(app.session, edited);
  await listed(list, ['Old']);

  const mirrored = () => onDisk(quotesOf(colleague.session));
  await eventually(async () => expect((await mirrored()).rows).toMatchObject([{ id: old.id }]));
  await colleague.kill();
  await deleteQuote(app.session, old);
  await listed(quoteList(await openApp(lab.colleague, { handset: colleague.handset })), []);
});

test('search reaches the whole history, and odd quotes do not stop the list', async () => {
  const oldest = { recipientName: "Anil D'Souza", items: demoItems('NS1') };
  await addQuotes(lab.colleague, [...Array(70).fill({}), oldest]);
  await addQuotes(lab.hospitalClient, [oldest]);
  for (const query of ['souza an', 'dengue', 'ns1']) {
    await listed(quoteList(await openApp(lab.client), query), [oldest.recipientName]);
  }

  await addDoc(collection(app.db, 'quotes'), plainQuote(lab.client));
  const odd = await addDoc(collection(app.db, 'quotes'), plainQuote(lab.client));
  await db.doc(odd.path).update({ items: [CONTENT.items[0], 'nonsense', CONTENT.items[1]] });
  const { rows } = await until(quoteList(app), ({ loading }) => !loading);
  expect(rows).toHaveLength(30);
  expect(rows.slice(0, 2)).toMatchObject([{ items: [] }, CONTENT]);
});

// Last, since it leaves the link cut, and gRPC then refuses that port for a while.
test('a phone that never opened Quotes has the newest of them offline', async () => {
  await addQuotes(lab.client, [{ recipientName: 'Newest' }, {}]);
  const { session, handset, kill } = await openApp(lab.colleague);
  keepRecentQuotes(session);
  await eventually(async () => expect((await onDisk(quotesOf(session))).rows).toHaveLength(2));
  await kill();

  handset.network.setConnected(false);
  const restarted = await openApp(lab.colleague, { handset, link });
  link.cut();
  const { rows } = await until(quoteList(restarted), it => it.rows.length > 0);
  expect(rows[0].recipientName).toBe('Newest');
});
