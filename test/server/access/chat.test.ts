import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import {
  Bytes,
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

import { addMessages } from '@/dev/lab/chat';
import { toStored } from '@/functions/core/firestore';
import { fileRef, newFile } from '@/functions/media/files';
import { chatCalls, inboxCalls } from '@/lib/chat/contract';
import { labNoticeCalls } from '@/lib/laboratory/notice';
import { MIME } from '@/lib/media/file-types';
import { withFormat } from '@/services/session/format';
import { closeApps } from '@/test/support/app';
import { ACCOUNT, everyCaller, EVERYONE, STAFF, whoMay, whoMayCall } from '@/test/support/callers';
import { plainMessage } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';

let lab, callers, paths;
beforeAll(async () => {
  lab = await freshLab();
  const [message] = await addMessages(lab.lakeview.id, [{ from: lab.client, text: 'Hello' }]);
  paths = { messages: `messages/${message.id}`, threads: `threads/${lab.lakeview.id}` };
  callers = await everyCaller(lab);
});
afterAll(closeApps);

const send = ({ db, user }, fields) =>
  setDoc(
    doc(collection(db, 'messages')),
    plainMessage(
      { id: user?.id ?? 'nobody', role: user?.role, clientAccountId: lab.lakeview.id },
      { body: 'Hello', ...fields }
    )
  );

/** The names of the messages that the rules let their sender create. */
const accepted = (messages, caller = callers.owner) =>
  whoMay(messages, fields => send(caller, fields));

async function upload({ account = lab.lakeview, user = lab.client, ...fields } = {}) {
  const path = `chat/${account.id}/${user.id}/${crypto.randomUUID()}`;
  const file = newFile(path, { size: 9, sha256: '', mime: MIME.jpg });
  await fileRef(path).set(toStored({ ...file, state: 'ready', ...fields }));
  return path;
}

test('who may call chat', async () => {
  expect(await whoMayCall(callers, chatCalls)).toEqual({ markRead: EVERYONE, unsend: EVERYONE });
});

test('staff work the Inbox, and an admin posts notices', async () => {
  expect(await whoMayCall(callers, inboxCalls)).toEqual(mapValues(inboxCalls, () => STAFF));
  expect(await whoMayCall(callers, labNoticeCalls)).toEqual({
    postNotice: ['admin'],
    removeNotice: ['admin'],
  });
});

test('nobody writes to a disabled account', async () => {
  expect(await whoMay(callers, it => send(it, { clientAccountId: lab.northside.id }))).toEqual([]);
});

test.each(['messages', 'threads'])('%s are read by the account and staff', async name => {
  const ofAccount = db =>
    query(collection(db, name), where('clientAccountId', '==', lab.lakeview.id));
  const readers = [...ACCOUNT, ...STAFF];
  expect(await whoMay(callers, ({ db }) => getDoc(doc(db, paths[name])))).toEqual(readers);
  expect(await whoMay(callers, ({ db }) => getDocs(ofAccount(db)))).toEqual(readers);
  expect(await whoMay(callers, ({ db }) => getDocs(collection(db, name)))).toEqual(STAFF);
});

test.each(['messages', 'threads'])('%s are changed and deleted by nobody', async name => {
  const tick = ({ db }) =>
    updateDoc(doc(db, paths[name]), withFormat({ readAt: serverTimestamp() }));
  expect(await whoMay(callers, tick)).toEqual([]);
  expect(await whoMay(callers, ({ db }) => deleteDoc(doc(db, paths[name])))).toEqual([]);
});

test('the account and staff write to a thread, each as itself', async () => {
  expect(await whoMay(callers, send)).toEqual([...ACCOUNT, ...STAFF]);
  expect(await whoMay(callers, it => send(it, { senderId: lab.client.id }))).toEqual(['owner']);
  const byAgent = { asClient: { side: 'client' }, noAccount: { clientAccountId: 'nowhere' } };
  expect(await accepted(byAgent, callers.agent)).toEqual([]);
});

test('a message has its own fields only, and none that the server sets', async () => {
  expect(
    await accepted({
      longest: { body: 'अ'.repeat(4000) },
      sampleAlone: { body: null, sampleId: 's1', sampleCode: 'LV-1' },
      idWithoutCode: { sampleId: 's1' },
      pathForId: { sampleId: 's1/events/e1', sampleCode: 'LV-1' },
      tooLong: { body: 'a'.repeat(4001) },
      blank: { body: '  ' },
      empty: { body: null },
      backdated: { sentAt: new Date(0) },
      hidden: { updatedAt: new Date(0) },
      read: { readAt: serverTimestamp() },
      removed: { removed: 'message' },
      asSupport: { side: 'support' },
      extra: { removedPaths: [] },
    })
  ).toEqual(['longest', 'sampleAlone']);
});

test('a message quotes only its own thread, and cannot have seen the future', async () => {
  const [elsewhere] = await addMessages(lab.hospital.id, [{ from: lab.agent, text: 'Hello' }]);
  const messages = {
    reply: { replyToId: paths.messages.split('/')[1], seenUpTo: Date.now() },
    otherThread: { replyToId: elsewhere.id },
    noSuchMessage: { replyToId: 'none' },
    farSighted: { seenUpTo: 1e15 },
    wordForTime: { seenUpTo: 'all' },
    wordForKeys: { searchKeys: 'hello' },
    hugeKeys: { searchKeys: ['a'.repeat(240_001)] },
    manyKeys: { searchKeys: Array(10_001).fill('a') },
    hugeThingForKey: { searchKeys: [{ a: 'a'.repeat(240_001) }] },
    hugeBytesForKey: { searchKeys: [Bytes.fromUint8Array(new Uint8Array(300_000))] },
  };
  expect(await accepted(messages)).toEqual(['reply']);
  expect(await accepted(messages, callers.agent)).toEqual(['reply']);
});

test('a message that leaves out any field is refused', async () => {
  const whole = plainMessage(lab.client, { body: 'Hello' });
  const partial = mapValues(whole, (_, field) => omit(whole, [field]));
  const create = message => setDoc(doc(collection(callers.owner.db, 'messages')), message);
  expect(await whoMay({ whole, ...partial }, create)).toEqual(['whole']);
});

test('a message points only at a file that its sender uploaded for that account', async () => {
  const bare = async file => ({ attachmentPath: await upload(file), attachmentKind: 'image' });
  const described = async (fields, small, file) => ({
    ...(await bare(file)),
    attachment: {
      name: 'a.jpg',
      size: 9,
      mime: MIME.jpg,
      thumbnail: { path: await upload(small), width: 4, height: 3 },
      ...fields,
    },
  });
  expect(
    await accepted({
      bare: await bare(),
      described: await described(),
      fullest: {
        ...(await described()),
        ...{
          sampleId: 's1',
          sampleCode: 'LV-1',
          replyToId: paths.messages.split('/')[1],
          seenUpTo: 1,
        },
      },
      colleagues: await described({}, {}, { user: lab.colleague }),
      otherAccounts: await described({}, {}, { account: lab.hospital }),
      unfinished: await described({}, {}, { state: 'uploading' }),
      expired: await described({}, {}, { expiresAt: 1 }),
      report: await described({}, {}, { purpose: 'report' }),
      wrongKind: await described({}, {}, { mime: MIME.pdf }),
      wrongSize: await described({ size: 1 }),
      wrongType: await described({ mime: 'text/html' }),
      colleaguesThumbnail: await described({}, { user: lab.colleague }),
    })
  ).toEqual(['described', 'fullest']);
});
