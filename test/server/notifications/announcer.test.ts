import { firestorePush } from '@/adapters/firestore-push';
import { addAccount, addClient } from '@/dev/lab/people';
import { db, toStored } from '@/functions/core/firestore';
import { NO_FILE } from '@/lib/chat/message';
import { routineOf } from '@/lib/notifications/notification';
import { HOUR, MINUTE } from '@/lib/time';
import { nextAuthTime } from '@/services/session/sign-in';
import { closeApps, eventually, openApp } from '@/test/support/app';
import { documentsRead } from '@/test/support/documents-read';
import { freshLab } from '@/test/support/lab';

const NEWS = {
  receive: { kind: 'received', title: 'Sample received' },
  publish: { kind: 'report_ready', title: 'Report ready' },
  hold: { kind: 'on_hold', title: 'Sample on hold' },
  reject: { kind: 'rejected', title: 'Sample rejected' },
  withdraw_report: { kind: 'report_ready', title: 'Report withdrawn' },
};

let lab, user, handset;
beforeAll(async () => {
  lab = await freshLab();
});
// Each test begins with a phone that has been signed in, and whose app is closed.
beforeEach(async () => {
  user = await addClient(await addAccount());
  const first = await openApp(user);
  await firestorePush(first.session).catchUp();
  await first.kill();
  ({ handset } = first);
});
afterEach(closeApps);

/** Stores notifications that share one time, as those of a transaction do. */
async function tell(eventKind, length, createdAt = Date.now()) {
  const refs = Array.from({ length }, () => db.collection('notifications').doc());
  const batch = db.batch();
  for (const ref of refs) {
    const about = { userId: user.id, sampleId: ref.id, sampleCode: `LV-${ref.id}` };
    batch.create(
      ref,
      toStored({
        ...about,
        ...NEWS[eventKind],
        eventKind,
        routine: routineOf(eventKind),
        readAt: null,
        createdAt,
      })
    );
  }
  await batch.commit();
  return refs;
}

async function start(how = 'register', ports = {}) {
  const app = await openApp(user, { handset, ...ports });
  await firestorePush(app.session)[how]();
  return app;
}

const titles = () => handset.tray.shown.map(notice => notice.title);
const announces = (...expected) => eventually(() => expect(titles()).toEqual(expected));

test.each([
  ['hours ago', 3 * HOUR, 20],
  ['a moment ago', 0, 540],
])('520 receipts %s push out neither a withdrawal nor a rejection', async (_, age, mostRead) => {
  await tell('withdraw_report', 1, Date.now() - age);
  await tell('reject', 1, Date.now() - age);
  await tell('receive', 520, Date.now() - age);
  const expected = ['Report withdrawn', 'Sample rejected', '520 samples received'];
  let app;
  const opening = await documentsRead(async () => {
    app = await start();
    await announces(...expected);
  });
  expect(opening).toBeLessThan(mostRead);

  const wakeAndRestart = await documentsRead(async () => {
    await firestorePush(app.session).catchUp();
    await app.kill();
    await start('catchUp');
  });
  expect(wakeAndRestart).toBeLessThan(20);
  expect(titles()).toEqual(expected);
});

test('a problem that commits behind a burst is found, though another was read meanwhile', async () => {
  // Ahead of the clock, so that the burst is still fresh however long the steps take.
  const burstAt = Date.now() + HOUR;
  const [opened] = await tell('hold', 30, burstAt);
  const { session } = await start('catchUp');
  await tell('reject', 1, burstAt - 1);
  await opened.update({ readAt: new Date() });
  await tell('receive', 1, burstAt + MINUTE);
  await firestorePush(session).catchUp();
  expect(titles()).toEqual([
    'Problems or corrections on 30 samples',
    'Sample rejected',
    'Sample received',
  ]);
});

test.each([
  ['before it is shown', () => {}],
  ['just after it is shown', notice => handset.tray.show(notice)],
])('a problem is announced once if the app is killed %s', async (_, lastAct) => {
  await tell('reject', 1);
  const show = jest.fn(notice => new Promise(() => lastAct(notice)));
  const killed = await start('register', { tray: { ...handset.tray, show } });
  await eventually(() => expect(show).toHaveBeenCalled());
  await killed.kill();

  await (await start('catchUp')).kill();
  expect(titles()).toEqual(['Sample rejected']);
  await handset.tray.clear();
  await start('catchUp');
  expect(titles()).toEqual([]);
});

test.each(['register', 'catchUp'])(
  'news begins at the sign-in, however late the phone first hears (%s)',
  async how => {
    await tell('hold', 1);
    const app = await openApp(user);
    ({ handset } = app);
    await nextAuthTime();
    await tell('reject', 1);
    await firestorePush(app.session)[how]();
    await announces('Sample rejected');
  }
);

test('with its record cut in half, a phone announces what is unread and carries on', async () => {
  await tell('reject', 1, Date.now() - HOUR);
  await tell('publish', 9, Date.now() - MINUTE);
  for (const [key, text] of handset.storage.entries)
    if (key.includes('kept/announced'))
      handset.storage.entries.set(key, text.slice(0, text.length / 2));

  await (await start('catchUp')).kill();
  await start();
  await tell('hold', 1);
  await announces('Sample rejected', '9 reports ready', 'Sample on hold');
});

test("one client's flurry does not push out another's message", async () => {
  const agent = await openApp(lab.agent);
  await firestorePush(agent.session).catchUp();
  const batch = db.batch();
  [lab.hospitalClient, ...Array(8).fill(lab.client)].forEach(({ id, clientAccountId }, n) => {
    const sentAt = Date.now() - HOUR + n * 1000;
    const message = { clientAccountId, senderId: id, side: 'client', body: 'Hello', sentAt };
    const rest = {
      ...NO_FILE,
      sampleId: null,
      sampleCode: null,
      removed: null,
      readAt: null,
      updatedAt: sentAt,
    };
    batch.create(db.collection('messages').doc(), toStored({ ...message, ...rest }));
  });
  await batch.commit();
  await firestorePush(agent.session).catchUp();
  expect(agent.handset.tray.shown.map(notice => notice.link)).toEqual(
    [lab.hospitalClient, lab.client].map(it => `/thread/${it.clientAccountId}`)
  );
});
