import { addMessages } from '@/dev/lab/chat';
import { addSample } from '@/dev/lab/samples';
import { PASSWORD } from '@/dev/logins';
import { db } from '@/functions/core/firestore';
import { writeRestoreStage, writeStoredFormat } from '@/functions/core/format';
import { FORMAT, STORED_FORMAT_PATH } from '@/lib/format';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { MESSAGES } from '@/services/chat/deliver';
import { draftOf } from '@/services/chat/draft';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { openList } from '@/services/live/live-list';
import { downloadsOf } from '@/services/media/downloads';
import { menuOf } from '@/services/menu/sync';
import { rename } from '@/services/people/own-profile';
import { quoteOutbox, saveQuote } from '@/services/quotes/changes';
import { QUOTE_CHANGES } from '@/services/quotes/deliver';
import { samplesOf } from '@/services/samples/store';
import { createSession } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { drained, picked, storedMessages, storedTexts } from '@/test/support/chat';
import { newHandset } from '@/test/support/handset';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { KB, kindOf, pdfOfSize } from '@/test/support/media';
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

describe('after a restore', () => {
  const fetchedOn = ({ storage, device }) =>
    [...storage.entries.keys(), ...device.files.contents.keys()].filter(key =>
      /cache\/samples|cache\/media|kept\/menu/.test(key)
    );

  /** A phone with a saved report, the menu and a draft. */
  async function phoneInUse() {
    const sample = await addSample({
      clientAccountId: lab.lakeview.id,
      steps: ['receive', 'publish'],
    });
    const app = await openApp(lab.client, { link });
    await downloadsOf(app.session).open(sample.parts[0].plainPath);
    await until(menuOf(app.session), it => it.current);
    await draftOf(app.session, lab.lakeview.id).change({ text: 'Half a' });
    await eventually(() => expect(cachedSamples(app)).not.toEqual([]));
    return { ...app, sample };
  }

  test('a phone that saw it begin stays closed while the backup says otherwise', async () => {
    const app = await phoneInUse();
    await writeRestoreStage(7, 'closed');
    await gapIs(app, 'restoring');
    await eventually(() => expect(fetchedOn(app.handset)).toEqual([]));

    const gaps = [];
    app.sessions.formatGap.subscribe(() => gaps.push(app.sessions.formatGap.get()));
    await db.doc(STORED_FORMAT_PATH).set({ format: FORMAT, migratingTo: null });
    const signIn = app.sessions.signIn({ email: lab.client.email, password: PASSWORD });
    expect([await kindOf(signIn), gaps]).toEqual(['wrong_format', []]);
    await writeRestoreStage(7, null);
    await gapIs(app, null);
  });

  test('a phone that was offline throughout starts afresh once, and keeps what is unsent', async () => {
    const [quoted] = await addMessages(lab.lakeview.id, [{ from: lab.agent, text: 'Later lost' }]);
    const first = await phoneInUse();
    const { handset, sample } = first;
    link.cut();
    const file = await picked(first, 'Form.pdf', pdfOfSize(KB));
    await sendMessage(
      first.session,
      lab.lakeview.id,
      { text: 'Still to go', replyToId: quoted.id },
      file
    );
    await first.kill();
    // No row's time moves, and no tombstone tells of those that are gone.
    await db.doc(`samples/${sample.id}`).delete();
    await db.doc(`messages/${quoted.id}`).delete();
    await writeRestoreStage(7, null);

    const app = await openApp(lab.client, { handset });
    await eventually(() =>
      expect(handset.storage.entries.get('vialine/last-restore')).toBe('7 ended')
    );
    const session = await nextSession(app);
    const kept = fetchedOn(handset).join();
    expect([
      kept.includes('kept/menu'),
      kept.includes(sample.parts[0].plainPath.split('/')[3]),
    ]).toEqual([false, false]);
    const list = openList(samplesOf(session), SAMPLE_VIEWS.all());
    expect((await until(list, it => !it.loading)).rows).toEqual([]);
    expect((await until(draftOf(session, lab.lakeview.id), it => it.loaded)).value.text).toBe(
      'Half a'
    );
    await eventually(async () =>
      expect(await storedMessages(lab.lakeview.id)).toMatchObject([
        { body: 'Still to go', replyToId: null, attachment: { name: 'Form.pdf' } },
      ])
    );

    await until(menuOf(session), it => it.current);
    await app.kill();
    const again = await openApp(lab.client, { handset });
    await until(menuOf(again.session), it => it.current);
    expect(again.session.ended).toBe(false);
  });

  test('a user who is newer than the backup is signed out, and not taken for deleted', async () => {
    const app = await openApp(lab.client);
    await draftOf(app.session, lab.lakeview.id).change({ text: 'Half a' });
    await db.doc(`users/${lab.client.id}`).delete();
    expect((await until(app.sessions.state, it => it.ending)).ending).toBe('changed');
    await app.sessions.signOut();
    expect([...app.handset.storage.entries.values()].join()).toContain('Half a');
  });
});
