import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { addBookings, bookedTests } from '@/dev/lab/bookings';
import { bookingCalls } from '@/lib/bookings/contract';
import { CHECKED_BY_RULES } from '@/lib/checked-lists';
import { withFormat } from '@/services/session/format';
import { closeApps } from '@/test/support/app';
import { plainBooking } from '@/test/support/bookings';
import { ACCOUNT, CLIENTS, everyCaller, STAFF, whoMay, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

let lab, callers;
beforeAll(async () => {
  lab = await freshLab();
  callers = await everyCaller(lab);
});
afterAll(closeApps);

async function ownersBooking(db, fields) {
  const owned = { clientAccountId: lab.lakeview.id, createdBy: lab.client.id, ...fields };
  return doc(db, 'bookings', (await addBookings([owned]))[0].id);
}
const create = ({ db, user }, fields) =>
  addDoc(
    collection(db, 'bookings'),
    plainBooking({ id: user?.id ?? 'nobody', clientAccountId: lab.lakeview.id }, fields)
  );
const change = async ({ db }, fields, stored) =>
  updateDoc(
    await ownersBooking(db, stored),
    withFormat({ updatedAt: serverTimestamp(), revision: 2, ...fields })
  );

test('the account makes bookings, only the creator changes one, and nobody deletes one', async () => {
  const who = operation => whoMay(callers, operation);
  const withCode = where('code', '==', 'LV-1');
  expect({
    get: await who(async ({ db }) => getDoc(await ownersBooking(db))),
    askForCode: await who(({ db }) =>
      getCountFromServer(query(collection(db, 'bookings'), withCode))
    ),
    create: await who(caller => create(caller)),
    createAsOwner: await who(caller => create(caller, { createdBy: lab.client.id })),
    change: await who(caller => change(caller, { patientName: 'Dev' })),
    withdraw: await who(caller => change(caller, { state: 'withdrawn' })),
    delete: await who(async ({ db }) => deleteDoc(await ownersBooking(db))),
  }).toEqual({
    get: [...ACCOUNT, ...STAFF],
    askForCode: STAFF,
    create: ACCOUNT,
    createAsOwner: ['owner'],
    change: ['owner'],
    withdraw: ['owner'],
    delete: [],
  });
});

test('a booking is open to its creator in a box, and closed once accepted or withdrawn', async () => {
  const stored = {
    boxed: { boxId: 'box', missing: true },
    accepted: { state: 'accepted' },
    withdrawn: { state: 'withdrawn' },
  };
  for (const fields of [{ patientName: 'Dev' }, { state: 'booked' }, { state: 'withdrawn' }]) {
    expect(await whoMay(stored, it => change(callers.owner, fields, it))).toEqual(['boxed']);
  }
});

test.each(Object.entries({ create, change }))('what the creator may %s', async (_, write) => {
  const [test] = bookedTests('CBC');
  const text = length => 'a'.repeat(length);
  const longest = { code: text(60), name: text(300), sampleType: text(400), tube: text(120) };
  const limits = {
    ...{ patientName: 120, patientAge: 40, referringDoctor: 120 },
    ...{ hospitalNumber: 40, ward: 60, note: 1000 },
  };
  const texts = more => Object.entries(limits).map(([name, most]) => [name, text(most + more)]);
  const good = {
    plain: { urgent: true },
    largest: {
      ...Object.fromEntries(texts(0)),
      ...{ code: `ES ${'1'.repeat(29)}`, patientSex: 'O', patientMobile: '+919876543210' },
      ...{ replacesId: 'booked-1', tests: Array(CHECKED_BY_RULES).fill(longest) },
    },
  };
  const bad = {
    ...Object.fromEntries(texts(1).map(([name, value]) => [name, { [name]: value }])),
    noName: { patientName: ' ' },
    longCode: { code: '1'.repeat(33) },
    smallLetters: { code: 'lv-1' },
    otherSex: { patientSex: 'X' },
    notAMobile: { patientMobile: 'call me' },
    urgentInWords: { urgent: 'yes' },
    noTests: { tests: [] },
    uncheckedTests: { tests: Array(CHECKED_BY_RULES + 1).fill(test) },
    ...Object.fromEntries(
      good.largest.tests.map((_, at, tests) => [
        `pricedTest${at}`,
        { tests: tests.with(at, { ...test, mrp: 1 }) },
      ])
    ),
    notATime: { collectedAt: 5 },
    future: { collectedAt: new Date(2099, 0) },
    pathForId: { replacesId: 'a/b' },
    accepted: { state: 'accepted' },
    boxed: { boxId: 'box' },
    missing: { missing: true },
    withdrawnBy: { withdrawnBy: lab.colleague.id },
    gaveWayTo: { gaveWayTo: 'sample' },
    skippedRevision: { revision: 3 },
    otherAccount: { clientAccountId: lab.hospital.id },
    otherCreator: { createdBy: lab.colleague.id },
    backdated: { createdAt: new Date(0) },
    ownClock: { updatedAt: new Date(0) },
    extraField: { status: 'received' },
  };
  const accepted = await whoMay({ ...good, ...bad }, fields => write(callers.owner, fields));
  expect(accepted).toEqual(Object.keys(good));
});

test('who may call bookings', async () => {
  expect(await whoMayCall(callers, bookingCalls)).toEqual({
    withdraw: CLIENTS,
    checkTests: CLIENTS,
  });
});
