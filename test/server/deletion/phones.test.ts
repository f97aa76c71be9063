import { signOut } from 'firebase/auth';
import { z } from 'zod';

import { addFootprint } from '@/dev/lab/deletion';
import { db } from '@/functions/core/firestore';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest } from '@/functions/deletion/requests';
import { setUserDisabled } from '@/functions/people/users';
import { followRemovals } from '@/services/chat/removals';
import { openRow } from '@/services/live/live-row';
import { downloadsOf } from '@/services/media/downloads';
import { namesOf } from '@/services/people/names';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';

let lab, app;
beforeEach(async () => {
  lab = await freshLab();
  app = await openApp(lab.client);
  await app.session.mirror.write('unsent/note', 'Not sent yet');
  await app.handset.device.files.write(`${lab.client.id}/unsent/photo`, new Uint8Array(1));
});
afterEach(closeApps);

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
  expect((await fetch(link)).status).toBe(404);
  await eventually(() => expect(handset.device.files.contents.size).toBe(0));
  await until(name, ({ row }) => row.displayName === 'Former user');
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
