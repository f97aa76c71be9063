import { signInWithEmailAndPassword } from 'firebase/auth';
import { addDoc, collection, getDocsFromServer } from 'firebase/firestore';

import { addAccount, addClient, setPasswordFromEmail } from '@/dev/lab/people';
import { PASSWORD } from '@/dev/logins';
import { webPorts } from '@/dev/web-ports';
import { db } from '@/functions/core/firestore';
import { sha256Of } from '@/functions/media/files';
import { lastRevocation } from '@/functions/people/sign-ins';
import { toAppError } from '@/lib/errors';
import { mediaCalls } from '@/lib/media/contract';
import { MIME } from '@/lib/media/file-types';
import { linkTo } from '@/lib/media/links';
import { mediaPath } from '@/lib/media/paths';
import { peopleCalls } from '@/lib/people/contract';
import { toAuthTime } from '@/lib/people/revocation';
import { draftOf } from '@/services/chat/draft';
import { sendMessage } from '@/services/chat/send';
import { listen } from '@/services/live/listen';
import { signOutOtherPhones } from '@/services/people/own-profile';
import { createCall } from '@/services/session/call-function';
import { createSession } from '@/services/session/session';
import { authenticate, claimsOf, emailPasswordLink } from '@/services/session/sign-in';
import { reportSignIn } from '@/services/session/sign-in-report';
import { standingOf } from '@/services/session/standing';
import { closeApps, eventually, newFirebase, openApp, SETTINGS, until } from '@/test/support/app';
import { plainMessage, storedTexts } from '@/test/support/chat';
import { newHandset } from '@/test/support/handset';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { fetchLink } from '@/test/support/media';

const { setUserDisabled, setAccountActive, signOutUser } = peopleCalls;
const WORKS = { read: 'ok', write: 'ok', call: 'ok', download: 200, upload: 200 };
const ENDED = {
  read: 'forbidden',
  write: 'forbidden',
  call: 'signed_out',
  download: 401,
  upload: 401,
};

let agent, user, userId, accountId;
beforeAll(async () => {
  agent = await openApp((await freshLab()).agent);
});
beforeEach(async () => {
  user = await addClient(await addAccount());
  ({ id: userId, clientAccountId: accountId } = user);
});
afterAll(closeApps);

const endsAs = (ending, { sessions }) => until(sessions.state, state => state.ending === ending);
const outcome = work => work.then(() => 'ok').catch(error => toAppError(error).kind);

/** A phone that keeps its token and its file links, and heeds nothing that it is told. */
async function lostPhone() {
  const firebase = newFirebase();
  const signedIn = await signInWithEmailAndPassword(firebase.auth, user.email, PASSWORD);
  const { authTime } = await claimsOf(signedIn.user);
  const call = createCall(firebase.functions);
  const media = webPorts(SETTINGS).media({ call });
  const newPath = () =>
    mediaPath({ purpose: 'chat', accountId, uploaderId: userId, fileId: crypto.randomUUID() });
  const [path, body] = [newPath(), new TextEncoder().encode('code,name\n1,Mira\n')];
  await media.put(path, body, MIME.csv);
  const download = await media.getUrl(path);
  const file = { size: body.length, sha256: sha256Of(body), mime: MIME.csv, base64: null };
  const unsent = newPath();
  const { ticket } = await call(mediaCalls.upload, { ...file, path: unsent });
  const part = { method: 'PUT', body, headers: { 'Content-Type': 'application/octet-stream' } };
  // Firebase's own revocation spares the tokens of its second.
  await eventually(() => expect(toAuthTime(Date.now())).toBeGreaterThan(authTime));
  const access = async () => ({
    read: await outcome(getDocsFromServer(collection(firebase.db, 'tests'))),
    write: await outcome(
      addDoc(collection(firebase.db, 'messages'), plainMessage(user, { body: 'Hello' }))
    ),
    call: await outcome(media.getUrl(path)),
    download: (await fetchLink(download)).status,
    upload: (await fetchLink(linkTo(SETTINGS.mediaUrl, unsent, ticket, 0), part)).status,
  });
  return { authTime, access };
}

test.each(
  Object.entries({
    async 'disabling and enabling the user'() {
      for (const disabled of [true, false]) await agent.call(setUserDisabled, { userId, disabled });
    },
    async 'disabling and enabling the account'() {
      for (const active of [false, true]) await agent.call(setAccountActive, { accountId, active });
    },
    'a sign-out by staff': () => agent.call(signOutUser, { userId }),
  })
)('%s ends a lost phone’s sign-in for good', async (_, end) => {
  const lost = await lostPhone();
  expect(await lost.access()).toEqual(WORKS);
  await end();
  await (await openApp(user)).call(peopleCalls.reportSignIn, {});
  expect(await lost.access()).toEqual(ENDED);
  expect(await lastRevocation(userId)).toBeGreaterThan(lost.authTime);
});

test('the first use of a new password ends the sign-ins of the old, and no other sign-in does', async () => {
  const [old, lost] = [await openApp(user), await lostPhone()];
  await (await openApp(user)).call(peopleCalls.reportSignIn, {});
  expect(await lost.access()).toEqual(WORKS);

  await emailPasswordLink(agent.ports.firebase, user.email);
  await setPasswordFromEmail(user.email);
  reportSignIn.mockImplementationOnce(
    jest.requireActual('@/services/session/sign-in-report').reportSignIn
  );
  const fresh = await openApp(user);
  await endsAs('revoked', old);
  expect(await lost.access()).toEqual(ENDED);
  expect(await outcome(fresh.call(peopleCalls.reportSignIn, {}))).toBe('ok');
});

test('a sign-in in the very second of a revocation is made again, unseen', async () => {
  const minAuthTime = toAuthTime(Date.now()) + 2;
  await db.doc(`users/${userId}`).update({ minAuthTime });
  const firebase = newFirebase();
  await authenticate(firebase, { email: user.email, password: PASSWORD }, async () => {});
  expect((await claimsOf(firebase.auth.currentUser)).authTime).toBeGreaterThanOrEqual(minAuthTime);
});

test('a refused listener finds the lock-out without waiting for the profile’s', async () => {
  const firebase = newFirebase();
  await signInWithEmailAndPassword(firebase.auth, user.email, PASSWORD);
  await agent.call(setAccountActive, { accountId, active: false });
  const session = createSession({ ...newHandset(), firebase }, user);
  const stop = listen(session, collection(firebase.db, 'tests'), () => {});
  const found = await until(standingOf(session).lockOut, Boolean)
    .finally(stop)
    .finally(session.end);
  expect(found).toBe('locked');
});

test('a phone that was away sends nothing and drops its patients, and its user’s words wait', async () => {
  const link = await openLink();
  try {
    const away = await openApp(user, { link });
    const { session, sessions, handset } = away;
    await session.mirror.write('cache/samples', 'Mira Rao');
    link.stall();
    await sendMessage(session, accountId, { text: 'Written offline' });
    await draftOf(session, accountId).change({ text: 'Half written' });
    await agent.call(signOutUser, { userId });
    link.mend();
    await endsAs('revoked', away);
    await eventually(() => expect([...handset.storage.entries].join()).not.toContain('Mira Rao'));
    expect(await storedTexts(accountId)).toEqual([]);

    await sessions.signIn({ email: user.email, password: PASSWORD });
    await eventually(async () => expect(await storedTexts(accountId)).toEqual(['Written offline']));
    const draft = await until(draftOf(sessions.state.get().session, accountId), it => it.loaded);
    expect(draft.value.text).toBe('Half written');
    await away.kill();
  } finally {
    await link.close();
  }
});

test('signing out other phones needs the password, and keeps this one', async () => {
  const lost = await lostPhone();
  const [own, other] = [await openApp(user), await openApp(user)];
  await expect(signOutOtherPhones(own.session, 'wrong')).rejects.toMatchObject({
    field: 'password',
  });
  expect(await lost.access()).toEqual(WORKS);

  expect(await signOutOtherPhones(own.session, PASSWORD)).toBe(true);
  await endsAs('revoked', other);
  expect(await lost.access()).toEqual(ENDED);
  expect(await outcome(getDocsFromServer(collection(own.db, 'tests')))).toBe('ok');
  expect(own.session.ended).toBe(false);
  const revoked = await lastRevocation(userId);
  expect(revoked).toBeGreaterThan(lost.authTime);
  const { authTime } = await claimsOf(own.ports.firebase.auth.currentUser);
  expect(authTime).toBeGreaterThanOrEqual(revoked);
});
