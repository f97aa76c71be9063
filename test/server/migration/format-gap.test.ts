import { addSample } from '@/dev/lab/samples';
import { PASSWORD } from '@/dev/logins';
import { db } from '@/functions/core/firestore';
import { writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { MESSAGES } from '@/services/chat/deliver';
import { draftOf } from '@/services/chat/draft';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { openList } from '@/services/live/live-list';
import { rename } from '@/services/people/own-profile';
import { quoteOutbox, saveQuote } from '@/services/quotes/changes';
import { QUOTE_CHANGES } from '@/services/quotes/deliver';
import { samplesOf } from '@/services/samples/store';
import { createSession } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { drained, storedTexts } from '@/test/support/chat';
import { newHandset } from '@/test/support/handset';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { kindOf } from '@/test/support/media';
import { CONTENT } from '@/test/support/quotes';

let lab, link;
beforeEach(async () => {
  lab = await freshLab();
  link = await openLink();
});
afterEach(() => closeApps().then(link.close));

const gapIs = ({ sessions }, gap) => until(sessions.formatGap, found => found === gap);
const nextSession = async ({ sessions }) => (await until(sessions.state, it => it.session)).session;
const cachedSamples = ({ handset }) =>
  [...handset.storage.entries.keys()].filter(key => key.includes('cache/samples'));

test('an app that falls behind stops, stays stopped offline, and keeps what is unsent', async () => {
  const first = await openApp(lab.client, { link });
  const { handset } = first;
  link.cut();
  await sendMessage(first.session, lab.lakeview.id, { text: 'Still to go' });
  await first.kill();
  link.mend();
  await writeStoredFormat(FORMAT + 1);

  const online = await openApp(lab.client, { handset });
  await gapIs(online, 'app_behind');
  expect(online.sessions.state.get().session).toBeNull();
  await online.kill();

  link.cut();
  const offline = await openApp(null, { handset, link });
  expect([offline.sessions.formatGap.get(), offline.session]).toEqual(['app_behind', null]);
  await offline.kill();
  expect(await storedTexts(lab.lakeview.id)).toEqual([]);

  await writeStoredFormat(FORMAT);
  await openApp(lab.client, { handset });
  await eventually(async () => expect(await storedTexts(lab.lakeview.id)).toEqual(['Still to go']));
});

test('an app that is ahead drops its cache, waits out the migration and carries on', async () => {
  await addSample({ clientAccountId: lab.lakeview.id });
  const app = await openApp(lab.client);
  openList(samplesOf(app.session), SAMPLE_VIEWS.all()).subscribe(() => {});
  await draftOf(app.session, lab.lakeview.id).change({ text: 'Half a' });
  await eventually(() => expect(cachedSamples(app)).not.toEqual([]));

  await writeStoredFormat(FORMAT - 1);
  await gapIs(app, 'server_behind');
  await writeStoredFormat(FORMAT - 1, FORMAT);
  await gapIs(app, 'migrating');
  expect([app.session.ended, cachedSamples(app)]).toEqual([true, []]);

  await writeStoredFormat(FORMAT);
  const draft = await until(draftOf(await nextSession(app), lab.lakeview.id), it => it.loaded);
  expect(draft.value.text).toBe('Half a');
});

test('sign-in finds the gap before it reads a profile of another shape', async () => {
  await writeStoredFormat(FORMAT + 1);
  await db.doc(`users/${lab.client.id}`).update({ role: { name: 'client' } });
  const { sessions } = await openApp(null);
  const signIn = sessions.signIn({ email: lab.client.email, password: PASSWORD });
  expect([await kindOf(signIn), sessions.formatGap.get()]).toEqual(['wrong_format', 'app_behind']);
});

test('an outbox that has not heard of the gap yet waits on the refusal', async () => {
  const app = await openApp(lab.client);
  await writeStoredFormat(FORMAT - 1, FORMAT);
  await gapIs(app, 'migrating');
  // On another phone, with nothing to stop it.
  const session = createSession({ ...app.ports, ...newHandset() }, lab.client);
  const tries = [MESSAGES, QUOTE_CHANGES].map(kind => jest.spyOn(kind, 'send'));
  await sendMessage(session, lab.lakeview.id, { text: 'Patient' });
  await saveQuote(session, CONTENT);
  await eventually(() => tries.forEach(({ mock }) => expect(mock.calls.length).toBeGreaterThan(2)));
  const waiting = [...messageOutbox(session).get(), ...quoteOutbox(session).get()];
  expect(waiting.map(item => item.failure)).toEqual([null, null]);
  expect(await kindOf(rename(session, 'Priya'))).toBe('wrong_format');

  await writeStoredFormat(FORMAT);
  await Promise.all([drained({ session }), until(quoteOutbox(session), it => it.length === 0)]);
  expect(await storedTexts(lab.lakeview.id)).toEqual(['Patient']);
  expect((await db.collection('quotes').get()).size).toBe(1);
  session.end();
});
