import {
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

import { addSample } from '@/dev/lab/samples';
import { db as server } from '@/functions/core/firestore';
import { withFormat } from '@/services/session/format';
import { closeApps } from '@/test/support/app';
import { ACCOUNT, everyCaller, EVERYONE, STAFF, whoMay } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

const BOTH_SIDES = [...ACCOUNT, ...STAFF];

/** For each collection: who may read the owner's document, and who may list everyone's. */
const READERS = {
  clientAccounts: [BOTH_SIDES, STAFF],
  users: [['owner', ...STAFF], STAFF],
  names: [BOTH_SIDES, STAFF],
  samples: [BOTH_SIDES, STAFF],
  events: [BOTH_SIDES, BOTH_SIDES],
  movedSamples: [BOTH_SIDES, STAFF],
  boxes: [BOTH_SIDES, STAFF],
  reports: [BOTH_SIDES, STAFF],
  messages: [BOTH_SIDES, STAFF],
  threads: [BOTH_SIDES, STAFF],
  savedReplies: [STAFF, STAFF],
  labNotices: [EVERYONE, EVERYONE],
  calls: [BOTH_SIDES, STAFF],
  rung: [[], []],
  tests: [EVERYONE, EVERYONE],
  menu: [EVERYONE, EVERYONE],
  settings: [EVERYONE, EVERYONE],
  quotes: [ACCOUNT, []],
  bookings: [BOTH_SIDES, STAFF],
  tombstones: [ACCOUNT, []],
  notifications: [['owner'], []],
  deletionRequests: [['owner', 'admin'], ['admin']],
  letterheads: [STAFF, STAFF],
  feedSources: [STAFF, STAFF],
  feedMessages: [STAFF, STAFF],
  feedQuestions: [STAFF, STAFF],
  feedAnswers: [STAFF, STAFF],
  feedKeys: [[], []],
  feedBodies: [[], []],
  feedLinks: [[], []],
  feedTubes: [[], []],
  feedOrders: [[], []],
  feedCursors: [[], []],
  auditLog: [['admin'], ['admin']],
  media: [[], []],
  chunks: [[], []],
  uploadAllowances: [[], []],
  checkedLists: [[], []],
  wrongFiles: [[], []],
  sampleCodes: [[], []],
  monthFigures: [[], []],
  format: [[], []],
  anythingElse: [[], []],
};

let lab, callers, paths, owned;

beforeAll(async () => {
  lab = await freshLab();
  const sample = await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-1' });
  callers = await everyCaller(lab);
  const { id } = lab.client;
  owned = {
    clientAccountId: lab.lakeview.id,
    userId: id,
    senderId: id,
    createdBy: id,
    startedBy: id,
    uploaderId: id,
  };
  paths = {
    clientAccounts: `clientAccounts/${lab.lakeview.id}`,
    users: `users/${id}`,
    names: `names/${id}`,
    samples: `samples/${sample.id}`,
    events: `samples/${sample.id}/events/${sample.timeline[0].id}`,
    rung: `calls/row/rung/${id}`,
    chunks: 'media/row/chunks/0',
  };
  for (const name of Object.keys(READERS)) {
    await server
      .doc((paths[name] ??= `${name}/row`))
      .create(owned)
      .catch(() => {});
  }
});
afterAll(closeApps);

const who = operation => whoMay(callers, operation);
const whoMayUpdate = (name, fields) =>
  who(({ db }) => updateDoc(doc(db, paths[name]), withFormat(fields)));

test.each(Object.entries(READERS))('%s', async (name, [get, list]) => {
  const row = ({ db }) => doc(db, paths[name]);
  expect({
    get: await who(caller => getDoc(row(caller))),
    list: await who(caller => getDocs(row(caller).parent)),
    create: await who(caller => setDoc(doc(row(caller).parent), withFormat(owned))),
    update: await whoMayUpdate(name, { status: 'received' }),
    delete: await who(caller =>
      deleteDoc(row(caller)).then(() => server.doc(paths[name]).set(owned))
    ),
  }).toEqual({ get, list, create: [], update: [], delete: name === 'quotes' ? ['owner'] : [] });
});

test("a client who asks for another account's code gets nothing", async () => {
  const { db, user } = callers.otherAccount;
  const ask = (...filters) =>
    getDocs(query(collection(db, 'samples'), where('code', '==', 'LV-1'), ...filters));
  expect((await ask(where('clientAccountId', '==', user.clientAccountId))).empty).toBe(true);
  await expect(ask()).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(ask(where('clientAccountId', '==', lab.lakeview.id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("a locked-out user reads their own profile, and not even their own account's rows", async () => {
  const signedIn = Object.keys(callers).filter(name => name !== 'nobody');
  const own = ({ db, user }) => doc(db, 'users', user?.id ?? 'nobody');
  const ownSamples = ({ db, user }) =>
    getDocs(
      query(
        collection(db, 'samples'),
        where('clientAccountId', '==', user?.clientAccountId ?? null)
      )
    );
  expect(await who(caller => getDoc(own(caller)))).toEqual(signedIn);
  expect(await who(caller => updateDoc(own(caller), withFormat({ pushToken: 'token' })))).toEqual(
    EVERYONE
  );
  expect(await who(ownSamples)).toEqual(EVERYONE);
});

test('a user changes their own toggles and token, and nothing that grants a right', async () => {
  const notifyPrefs = { received: false, reportReady: true, rejected: true, onHold: true };
  expect(await whoMayUpdate('users', { notifyPrefs, pushToken: null })).toEqual(['owner']);
  for (const fields of [
    { role: 'admin' },
    { clientAccountId: lab.hospital.id },
    { disabled: true },
    { lockedBy: 'account' },
    { email: 'new@lab.example' },
    { displayName: 'Unlogged' },
    { minAuthTime: 1 },
    { notifyPrefs: { received: 'yes' } },
    { updatedAt: new Date(2099, 0) },
  ]) {
    expect([fields, await whoMayUpdate('users', fields)]).toEqual([fields, []]);
  }
  expect(await whoMayUpdate('clientAccounts', { maxDiscountPct: 30 })).toEqual([]);
});

test('only the server writes the shared copy of a name, and everyone reads the staff’s', async () => {
  expect(await whoMayUpdate('names', { displayName: 'Priya S' })).toEqual([]);
  expect(await who(({ db }) => getDoc(doc(db, 'names', lab.agent.id)))).toEqual(EVERYONE);
});

test("a user marks their own notification read, at the server's time", async () => {
  expect(await whoMayUpdate('notifications', { readAt: new Date(2020, 0) })).toEqual([]);
  expect(
    await whoMayUpdate('notifications', { readAt: serverTimestamp(), title: 'Changed' })
  ).toEqual([]);
  expect(await whoMayUpdate('notifications', { readAt: serverTimestamp() })).toEqual(['owner']);
});
