import { createUserWithEmailAndPassword } from 'firebase/auth';

import { addAccount, addClient } from '@/dev/lab/people';
import { PASSWORD } from '@/dev/logins';
import { db } from '@/functions/core/firestore';
import { FORMAT } from '@/lib/format';
import { notificationCalls } from '@/lib/notifications/contract';
import { PROFILE_KEY, rootOf } from '@/services/storage/layout';
import { closeApps, newFirebase, openApp, until } from '@/test/support/app';
import { newHandset } from '@/test/support/handset';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});
afterAll(closeApps);

const DISABLED = 'Account disabled; contact the laboratory';

async function phoneWithData(user) {
  const app = await openApp(user);
  await app.session.mirror.write('kept/draft', 'Mira Rao');
  for (const name of ['cache/samples', 'unsent/note']) {
    await app.session.mirror.write(name, 'Mira Rao');
    await app.handset.device.files.write(`${user.id}/${name}`, [1]);
  }
  await app.handset.tray.show({ id: 'n1' });
  const left = () => ({
    entries: [...app.handset.storage.entries.keys()].map(key => key.split(`${user.id}/`).pop()),
    files: [...app.handset.device.files.contents.keys()].map(path =>
      path.split(`${user.id}/`).pop()
    ),
    notices: app.handset.tray.shown,
  });
  return { ...app, left };
}

test('each way that sign-in fails has its own words', async () => {
  const link = await openLink();
  const { sessions, ports } = await openApp(null, { link });
  const signIn = (email, password = PASSWORD) =>
    expect(sessions.signIn({ email, password })).rejects;
  await signIn('nobody@lab.example').toThrow('Wrong email or password.');
  await signIn(lab.client.email, 'wrong').toThrow('Wrong email or password.');

  await createUserWithEmailAndPassword(newFirebase().auth, 'bare@lab.example', PASSWORD);
  await signIn('bare@lab.example').toThrow(DISABLED);
  await signIn((await addClient(lab.lakeview, { disabled: true })).email).toThrow(DISABLED);
  expect(ports.firebase.auth.currentUser).toBeNull();

  await link.close();
  await signIn(lab.client.email).toThrow('unreachable');
});

test('signing out leaves nothing on the phone', async () => {
  const { sessions, left } = await phoneWithData(lab.client);
  await sessions.signOut();
  expect(left()).toEqual({ entries: [], files: [], notices: [] });
});

test('what a newer release has stored is left as it is, and the user is told to update', async () => {
  const handset = newHandset();
  const newer = [[`${rootOf(FORMAT + 1)}${lab.client.id}/unsent/messages/m1`, 'Unknown shape']];
  await handset.storage.multiSet(newer);
  await handset.device.files.write(`${lab.client.id}/unsent/messages/m1/0`, [1]);
  const { sessions } = await openApp(null, { handset });
  expect(sessions.state.get()).toMatchObject({ ending: 'newer_format' });
  await expect(sessions.signIn({ email: lab.client.email, password: PASSWORD })).rejects.toThrow(
    'Update Vialine'
  );
  expect([[...handset.storage.entries], handset.device.files.contents.size]).toEqual([newer, 1]);
});

test('a damaged profile costs a sign-in, and the next user’s clears all but what is unsent', async () => {
  const { handset, kill, left } = await phoneWithData(lab.client);
  await kill();
  handset.storage.entries.set(PROFILE_KEY, '{"id":');
  await openApp(lab.hospitalClient, { handset });
  expect(left().files).toEqual(['unsent/note']);
  expect(left().entries.filter(key => /^(cache|kept|unsent)\//.test(key))).toEqual(['unsent/note']);
});

test("what is left of one user's work is not done in the name of the next", async () => {
  const { sessions, call } = await openApp(lab.client);
  await sessions.signIn({ email: lab.hospitalClient.email, password: PASSWORD });
  await expect(call(notificationCalls.markAllRead, {})).rejects.toMatchObject({
    kind: 'signed_out',
  });
});

test.each([{ disabled: true }, { lockedBy: 'account' }])(
  '%j signs the user out while they watch, and unsent items wait',
  async lock => {
    const user = await addClient(await addAccount());
    const { sessions, left } = await phoneWithData(user);
    await db.doc(`users/${user.id}`).update(lock);
    expect(await until(sessions.state, state => !state.session)).toMatchObject({
      ending: 'locked',
    });
    await sessions.signOut();
    expect(left()).toMatchObject({ files: ['unsent/note'], notices: [] });
    expect(left().entries.filter(key => /^(cache|kept|unsent)\//.test(key))).toEqual([
      'unsent/note',
    ]);
  }
);

test.each(['client', 'agent', 'admin'])('the last run’s copies go at start: %s', async role => {
  const handset = newHandset();
  await handset.device.files.write('temporary/Mira.pdf', new Uint8Array(1));
  await openApp(lab[role], { handset });
  expect(await handset.device.files.list('temporary')).toEqual([]);
});
