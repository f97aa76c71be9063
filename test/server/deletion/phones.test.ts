import { signOut } from 'firebase/auth';
import { z } from 'zod';

import { addFootprint, tracesOf } from '@/dev/lab/deletion';
import { timerCallAudio } from '@/dev/local/call-audio';
import { db } from '@/functions/core/firestore';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest } from '@/functions/deletion/requests';
import { setUserDisabled } from '@/functions/people/users';
import { lineOf } from '@/services/calls/line';
import { followRemovals } from '@/services/chat/removals';
import { sendMessage } from '@/services/chat/send';
import { openRow } from '@/services/live/live-row';
import { downloadsOf } from '@/services/media/downloads';
import { namesOf } from '@/services/people/names';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { lastCall, signalCount } from '@/test/support/calls';
import { picked } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { fetchLink, KB, pdfOfSize } from '@/test/support/media';
import { everything, tracesIn } from '@/test/support/sweep';

const callPorts = audio => ({ callAudio: () => audio, ring: () => () => {} });

let lab, app, audio;
beforeEach(async () => {
  lab = await freshLab();
  audio = timerCallAudio({});
  app = await openApp(lab.client, callPorts(audio));
  await app.session.mirror.write('unsent/note', 'Not sent yet');
  await app.handset.device.files.write(`${lab.client.id}/unsent/photo`, new Uint8Array(1));
});
afterEach(() => {
  jest.restoreAllMocks();
  return closeApps();
});

async function deleteClient() {
  const asked = { userId: lab.client.id, via: 'phone', requestedAt: Date.now() };
  await processDeletion(await openRequest(asked, lab.admin), lab.admin);
}

const onPhone = ({ handset }) => [
  ...handset.storage.entries.keys(),
  ...handset.device.files.contents.keys(),
];
const endsAs = (ending, { sessions }) => until(sessions.state, state => state.ending === ending);

async function expectWiped(phone) {
  await endsAs('deleted', phone);
  await eventually(() => expect(onPhone(phone)).toEqual([]));
}

test('the user’s phone wipes itself, links stop, and a colleague’s phone drops the file and the name', async () => {
  await addFootprint(lab.client, lab.lakeview.id, { messages: 1, files: 1 });
  const path = (await db.collection('messages').get()).docs[0].get('attachmentPath');
  const { session, handset } = await openApp(lab.colleague);
  followRemovals(session);
  await eventually(async () =>
    expect(await session.mirror.read('kept/chat-removals', z.any())).toBe(0)
  );
  await downloadsOf(session).open(path);
  const link = await mediaOf(session).getUrl(path);
  const name = openRow(namesOf(session), lab.client.id);
  await until(name, ({ row }) => row?.displayName === lab.client.displayName);

  await deleteClient();

  await expectWiped(app);
  expect((await fetchLink(link)).status).toBe(404);
  await eventually(() => expect(handset.device.files.contents.size).toBe(0));
  await until(name, ({ row }) => row.displayName === 'Former user');
});

test('deleted in the middle of an upload, the parts that arrive late are not kept', async () => {
  const [first, late] = [[], []];
  let release;
  const released = new Promise(resolve => (release = resolve));
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    if (request?.method !== 'PUT') return realFetch(url, request);
    // These have left the phone, which can no longer call them back.
    const send = () => realFetch(url, { ...request, signal: undefined });
    const parts = first.length === 0 ? first : late;
    parts.push(parts === first ? send() : released.then(send));
    return parts.at(-1);
  });
  const storedParts = async () => (await db.collectionGroup('chunks').get()).size;
  const file = await picked(app, `${tracesOf(lab.client).fileName}.pdf`, pdfOfSize(600 * KB));
  await sendMessage(app.session, lab.lakeview.id, { text: '' }, file);
  await eventually(() => expect(late).toHaveLength(2));
  await first[0];
  expect(await storedParts()).toBe(1);

  await deleteClient();
  release();

  expect((await Promise.all(late)).map(answer => answer.ok)).toEqual([false, false]);
  await expectWiped(app);
  expect(await storedParts()).toBe(0);
  expect((await db.collection('messages').get()).size).toBe(0);
  expect(tracesIn(await everything(), lab.client)).toEqual([]);
});

test('deleted in the middle of a call, both ends are cut off with nobody hanging up', async () => {
  const agent = await openApp(lab.agent, callPorts(timerCallAudio({})));
  const [caller, callee] = [lineOf(app.session), lineOf(agent.session)];
  caller.place(lab.lakeview.id);
  callee.accept(await until(callee.incoming, Boolean));
  const views = [caller, callee].map(line => line.current.get().view);
  const reach = phase => Promise.all(views.map(view => until(view, it => it.phase === phase)));
  await reach('active');

  await deleteClient();

  await reach('ended');
  expect(audio.device.microphone).toBe('off');
  await expectWiped(app);
  expect(await signalCount(await lastCall())).toBe(0);
  expect(tracesIn(await everything(), lab.client)).toEqual([]);
});

test('a phone that was off, and starts with no sign-in and no network, wipes itself on reconnecting', async () => {
  await app.kill();
  await deleteClient();
  const link = await openLink();
  link.cut();
  const restarted = await openApp(null, { handset: app.handset, link });
  await endsAs('expired', restarted);

  link.mend();
  await eventually(() => {
    app.handset.network.wake();
    expect(onPhone(restarted)).toEqual([]);
  }).finally(link.close);
  await endsAs('deleted', restarted);
});

test('a disabled user’s unsent items wait, and go once that user is deleted', async () => {
  await setUserDisabled({ userId: lab.client.id, disabled: true }, lab.admin);
  await endsAs('locked', app);
  await eventually(() =>
    expect(onPhone(app)).toEqual(Array(2).fill(expect.stringContaining('/unsent/')))
  );
  await deleteClient();
  app.handset.network.wake();
  await expectWiped(app);
});

test('a sign-in that merely ran out, as after a password change, keeps what is unsent', async () => {
  await signOut(app.ports.firebase.auth);
  await endsAs('expired', app);
  await app.sessions.signOut();
  const { session } = await openApp(lab.client, { handset: app.handset });
  expect(await session.mirror.read('unsent/note', z.any())).toBe('Not sent yet');
});
