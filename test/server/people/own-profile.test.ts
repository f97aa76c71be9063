import { addClient } from '@/dev/lab/people';
import { addSample, reportFor } from '@/dev/lab/samples';
import { PREF_OF_KIND } from '@/lib/notifications/notification';
import { NOTIFICATION_KINDS } from '@/lib/samples/news';
import { setNotifyPref } from '@/services/people/own-profile';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { deskOf, notificationsFor } from '@/test/support/tracking';

afterAll(closeApps);

test('each toggle silences its own kind of news, and no other', async () => {
  const { lakeview, agent } = await freshLab();
  const silenced = await Promise.all(
    NOTIFICATION_KINDS.map(async kind => {
      const { session } = await openApp(await addClient(lakeview));
      await setNotifyPref(session, PREF_OF_KIND[kind], false);
      return { kind, user: session.user };
    })
  );

  const desk = deskOf(await openApp(agent));
  const sample = (...steps) => addSample({ clientAccountId: lakeview.id, steps });
  for (const move of ['receive', 'hold', 'reject'])
    await desk.move(move, await sample(), { reason: 'Clotted' });
  const received = await sample('receive');
  await desk.publish(received, await reportFor(received));

  for (const { kind, user } of silenced) {
    const heard = (await notificationsFor(user)).map(it => it.kind);
    expect(NOTIFICATION_KINDS.filter(it => !heard.includes(it))).toEqual([kind]);
  }
});
