import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { getAuth } from 'firebase-admin/auth';

import { addUser, setPasswordFromEmail } from '@/dev/lab/people';
import { PASSWORD } from '@/dev/logins';
import { app, db } from '@/functions/core/firestore';
import * as server from '@/functions/people/users';
import { AppError } from '@/lib/errors';
import { FORMAT } from '@/lib/format';
import { peopleCalls } from '@/lib/people/contract';
import { editsTo } from '@/lib/people/edits';
import * as phone from '@/services/people/users';
import { emailPasswordLink } from '@/services/session/sign-in';
import { closeApps, newFirebase, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { everything } from '@/test/support/sweep';

const { issueUser, editUser, setUserDisabled, preparePasswordEmail } = peopleCalls;
const auth = getAuth(app);
const email = 'meena@lakeview.example';

let lab, agent, admin;
beforeEach(async () => {
  lab = await freshLab();
  [agent, admin] = await Promise.all([openApp(lab.agent), openApp(lab.admin)]);
});
afterEach(closeApps);

const meena = fields => ({
  requestId: crypto.randomUUID(),
  displayName: 'Meena Nair',
  email,
  role: 'client',
  clientAccountId: lab.lakeview.id,
  ...fields,
});
const edited = (user, fields) => ({ userId: user.id, ...editsTo(user, { ...user, ...fields }) });
const refusedAs = (kind, call) => expect(call).rejects.toMatchObject({ kind });

async function signInByLink() {
  await emailPasswordLink(agent.ports.firebase, email);
  await setPasswordFromEmail(email);
  return (await openApp({ email })).session.user;
}

test('an address is never handed to whoever made a bare sign-in with it', async () => {
  const bare = await createUserWithEmailAndPassword(newFirebase().auth, email, PASSWORD);
  await refusedAs('locked', openApp({ email }));

  const input = meena({ email: ' Meena@Lakeview.example ' });
  const { userId } = await agent.call(issueUser, input);
  expect(await agent.call(issueUser, input)).toEqual({ userId });

  await expect(openApp({ email })).rejects.toThrow('Wrong email or password.');
  await expect(auth.getUser(bare.user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await signInByLink()).toEqual({
    id: userId,
    role: 'client',
    clientAccountId: lab.lakeview.id,
  });
});

test('an address belongs to one user, even when two issue it at once', async () => {
  const results = await Promise.allSettled([agent, admin].map(it => it.call(issueUser, meena())));
  expect(results.flatMap(it => it.reason?.field ?? [])).toEqual(['email']);
  expect(results.flatMap(it => it.value?.userId ?? [])).toEqual([(await signInByLink()).id]);
  await refusedAs('conflict', agent.call(editUser, edited(lab.client, { email })));
});

test('a failure halfway through issuing leaves nothing, and the retry works', async () => {
  const [before, input] = [await everything(), meena()];
  for (const method of ['getUsers', 'createUser', 'setCustomUserClaims']) {
    jest.spyOn(auth, method).mockRejectedValueOnce(new Error('down'));
    await expect(server.issueUser(input, lab.agent)).rejects.toThrow('down');
    expect(await everything()).toEqual(before);
  }
  const { userId } = await server.issueUser(input, lab.agent);

  // A server that died outright leaves a profile alone, which the next password email completes.
  await auth.deleteUser(userId);
  expect(await agent.call(preparePasswordEmail, { userId })).toEqual({ email });
  expect((await signInByLink()).id).toBe(userId);
});

test('a retry that overtakes the first call keeps the user that it made', async () => {
  const [input, create] = [meena(), Object.getPrototypeOf(auth).createUser.bind(auth)];
  jest.spyOn(auth, 'createUser').mockImplementationOnce(async fields => {
    await server.issueUser(input, lab.agent);
    return create(fields);
  });
  const { userId } = await server.issueUser(input, lab.agent);
  expect((await signInByLink()).id).toBe(userId);
});

test('a lost answer is asked for again, and a user who got no email is marked until one goes', async () => {
  const losing = answers => ({
    ...agent.session,
    async call(action, input) {
      const answer = await agent.call(action, input);
      if (answers-- > 0) throw new AppError('offline');
      return answer;
    },
  });
  const stored = async address =>
    (await db.collection('users').where('email', '==', address).get()).docs;
  const marks = async address => (await stored(address)).map(it => it.get('needsPasswordEmail'));

  expect(await phone.issueUser(losing(1), meena())).toEqual({ emailed: true });
  await setPasswordFromEmail(email);
  expect(await marks(email)).toEqual([false]);

  const other = 'tara@lakeview.example';
  await expect(phone.issueUser(losing(2), meena({ email: other }))).rejects.toThrow(
    'may not have gone through'
  );
  expect(await marks(other)).toEqual([true]);
  await phone.sendPasswordEmail(agent.session, (await stored(other))[0].id);
  await setPasswordFromEmail(other);
  expect(await marks(other)).toEqual([false]);
});

test('a form opened before another’s edit does not undo it', async () => {
  const seen = await addUser('admin');
  await admin.call(editUser, edited(seen, { role: 'agent', email }));
  await admin.call(editUser, edited(seen, { displayName: 'Meena Nair' }));
  const stored = await db.doc(`users/${seen.id}`).get();
  expect(stored.data()).toMatchObject({ role: 'agent', email, displayName: 'Meena Nair' });
});

test('an old address gets nothing, even while Auth has it, but a token with none passes', async () => {
  const old = newFirebase();
  await signInWithEmailAndPassword(old.auth, lab.client.email, PASSWORD);
  await db.doc(`users/${lab.client.id}`).update({ email });

  const read = () => getDocFromServer(doc(old.db, 'clientAccounts', lab.lakeview.id));
  await expect(read()).rejects.toMatchObject({ code: 'permission-denied' });
  const call = () =>
    httpsCallable(
      old.functions,
      'deletion'
    )({ format: FORMAT, action: 'copyOwnRecords', input: {} });
  await expect(call()).rejects.toMatchObject({ code: 'functions/permission-denied' });
  await refusedAs('locked', openApp(lab.client));

  const { id, role, clientAccountId } = lab.client;
  await Promise.all([old.auth.signOut(), auth.deleteUser(id)]);
  await signInWithCustomToken(
    old.auth,
    await auth.createCustomToken(id, { role, clientAccountId })
  );
  expect((await read()).exists()).toBe(true);
  expect((await call()).data).toMatchObject({ messages: [] });
});

test('a user is disabled, enabled and given a new address, and the log names nobody', async () => {
  const userId = lab.client.id;
  const { sessions } = await openApp(lab.client);
  await agent.call(setUserDisabled, { userId, disabled: true });
  await until(sessions.state, state => state.ending === 'locked');
  await expect(openApp(lab.client)).rejects.toThrow('Account disabled; contact the laboratory');
  expect((await auth.getUser(userId)).disabled).toBe(true);
  await refusedAs('conflict', agent.call(preparePasswordEmail, { userId }));

  await agent.call(setUserDisabled, { userId, disabled: false });
  const back = await openApp(lab.client);
  await agent.call(editUser, edited(lab.client, { email, displayName: 'Meena Nair' }));
  await until(back.sessions.state, state => state.ending === 'changed');
  await expect(openApp({ email })).rejects.toThrow('Wrong email or password.');
  expect((await signInByLink()).id).toBe(userId);

  const log = await db.collection('auditLog').get();
  expect(log.docs.map(it => it.get('summary')).sort()).toEqual([
    'Changed a user’s email',
    'Changed a user’s name',
    'Disabled a user',
    'Enabled a user',
  ]);
  expect(log.docs[0].data()).toMatchObject({ actorId: lab.agent.id, targetId: userId });
});

test('only an admin manages staff, and a new role holds from the next sign-in', async () => {
  const promotion = edited(lab.agent, { role: 'admin' });
  await refusedAs(
    'forbidden',
    agent.call(issueUser, meena({ role: 'agent', clientAccountId: null }))
  );
  await refusedAs('forbidden', agent.call(editUser, promotion));
  await refusedAs('forbidden', agent.call(editUser, edited(lab.client, { role: 'admin' })));
  await refusedAs('forbidden', agent.call(editUser, edited(lab.admin, { email })));
  await refusedAs(
    'forbidden',
    agent.call(setUserDisabled, { userId: lab.admin.id, disabled: true })
  );
  await refusedAs('forbidden', phone.signOutUser(agent.session, lab.admin.id));
  await refusedAs('invalid', admin.call(issueUser, meena({ role: 'admin' })));

  await admin.call(editUser, promotion);
  await until(agent.sessions.state, state => state.ending === 'changed');
  expect((await openApp(lab.agent)).session.user.role).toBe('admin');
});

test('the last admin stays, even when two act on each other at once', async () => {
  const demotion = edited(lab.admin, { role: 'agent' });
  await refusedAs('conflict', admin.call(editUser, demotion));
  await refusedAs(
    'conflict',
    admin.call(setUserDisabled, { userId: lab.admin.id, disabled: true })
  );

  // Past the wrapper's check of the caller, as two calls that arrive together would be.
  const second = await addUser('admin');
  const results = await Promise.allSettled([
    server.setUserDisabled({ userId: second.id, disabled: true }, lab.admin),
    server.editUser(editUser.input.parse(demotion), second),
  ]);
  expect(results.flatMap(it => it.reason?.kind ?? [])).toEqual(['conflict']);
  const winner = results[0].reason ? second : lab.admin;
  expect((await openApp(winner)).session.user.role).toBe('admin');
});
