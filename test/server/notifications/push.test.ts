import { firestorePush } from '@/adapters/firestore-push';
import { addAccount, addClient } from '@/dev/lab/people';
import { addSample } from '@/dev/lab/samples';
import { notificationCalls } from '@/lib/notifications/contract';
import { pushOf } from '@/services/session/session';
import { closeApps, eventually, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { createLocalPush } from '@/test/support/local-push';
import { deskOf, notificationsFor } from '@/test/support/tracking';

let lab, desk, user;
beforeAll(async () => {
  lab = await freshLab();
  desk = deskOf(await openApp(lab.agent));
});
beforeEach(async () => {
  user = await addClient(await addAccount());
});
afterAll(closeApps);

const sampleThat = (...steps) => addSample({ clientAccountId: user.clientAccountId, steps });

describe.each([
  ['shipped', firestorePush],
  ['local', createLocalPush()],
])('the %s PushService', (_name, push) => {
  test('stores what is sent, and hands it to the user alone', async () => {
    const colleague = await addClient({ id: user.clientAccountId });
    const [agent, client] = await Promise.all([lab.agent, user].map(who => openApp(who, { push })));
    const [handler, stopped] = [jest.fn(), jest.fn()];
    pushOf(client.session).onReceive(handler);
    pushOf(client.session).onReceive(stopped)();
    expect(await pushOf(client.session).register()).toBe('granted');
    await pushOf(client.session).catchUp?.();

    const { id, code } = await sampleThat('hold');
    expect(await pushOf(agent.session).send(user.id, 'on_hold', id)).toBe(1);
    await eventually(() =>
      expect(handler.mock.calls).toMatchObject([
        [{ body: code, tone: 'warning', link: `/sample/${id}` }],
      ])
    );
    expect(await notificationsFor(user)).toMatchObject([
      { sampleId: id, kind: 'on_hold', readAt: null },
    ]);
    expect([await notificationsFor(colleague), stopped.mock.calls]).toEqual([[], []]);
  });

  test('reports a refused permission', async () => {
    const { session, handset } = await openApp(user, { push });
    handset.tray.allowed = false;
    expect(await pushOf(session).register()).toBe('denied');
  });
});

test('news is announced once, across background catch-ups and restarts, and old news never', async () => {
  const [old, whileAway, live] = await Promise.all([sampleThat(), sampleThat(), sampleThat()]);
  await desk.move('receive', old);
  const first = await openApp(user);
  const { handset } = first;
  await firestorePush(first.session).catchUp();
  await first.kill();

  await desk.move('hold', whileAway, { reason: 'Low volume' });
  const woken = await openApp(user, { handset });
  await Promise.all([
    firestorePush(woken.session).catchUp(),
    firestorePush(woken.session).catchUp(),
  ]);
  await woken.kill();

  await firestorePush((await openApp(user, { handset })).session).register();
  await desk.move('receive', live);
  await eventually(() =>
    expect(handset.tray.shown.map(it => it.body)).toEqual([whileAway.code, live.code])
  );
  expect(JSON.stringify(handset.tray.shown)).not.toMatch('Mira');
});

test("Mark all read touches only the caller's", async () => {
  const colleague = await addClient({ id: user.clientAccountId });
  await desk.move('receive', [await sampleThat(), await sampleThat()]);
  await (await openApp(user)).call(notificationCalls.markAllRead, {});
  const unread = async who => (await notificationsFor(who)).filter(it => !it.readAt).length;
  expect([await unread(user), await unread(colleague)]).toEqual([0, 2]);
});
