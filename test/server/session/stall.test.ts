import { firestorePush } from '@/adapters/firestore-push';
import { addSample } from '@/dev/lab/samples';
import { openRow } from '@/services/live/live-row';
import { menuOf } from '@/services/menu/sync';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { deskOf } from '@/test/support/tracking';

let lab, desk, link;
beforeAll(async () => {
  [lab, link] = await Promise.all([freshLab(), openLink()]);
  desk = deskOf(await openApp(lab.agent));
});
afterAll(() => closeApps().then(link.close));

test.each([
  ['the shipped timings', {}],
  ['restarts meanwhile', { quiet: 300, heartbeatPatience: 1500, firstRestart: 10 }],
])(
  'a link that holds its bytes is offline until they flow, with %s',
  async (_, connectionTimings) => {
    const sample = await addSample({
      clientAccountId: lab.client.clientAccountId,
      steps: ['receive'],
    });
    const { session, handset, kill } = await openApp(lab.client, { link, connectionTimings });
    const { offline, lastOnlineAt } = session.connection;
    const detail = openRow(samplesOf(session), sample.id);
    detail.subscribe(() => {});
    menuOf(session);
    await firestorePush(session).catchUp();
    await firestorePush(session).register();
    await until(detail, ({ row }) => row);
    // Once this is heard, no listener is left waiting, so only the heartbeat can notice the stall.
    await desk.move('hold', sample, { reason: 'Low volume' });
    await until(detail, ({ row }) => row?.status === 'on_hold');
    await eventually(() => expect(handset.tray.shown).toHaveLength(1));

    link.stall();
    const stalledAt = Date.now();
    await until(offline, Boolean, 45_000);
    await desk.move('reject', { ...sample, status: 'on_hold' }, { reason: 'Haemolysed' });
    expect([detail.get().row.status, offline.get()]).toEqual(['on_hold', true]);
    expect(lastOnlineAt.get()).toBeLessThan(stalledAt + 1000);

    link.mend();
    await until(detail, ({ row }) => row?.status === 'rejected');
    await until(offline, now => !now);
    await eventually(() =>
      expect(handset.tray.shown.map(it => it.title)).toEqual(['Sample on hold', 'Sample rejected'])
    );
    await kill();
  },
  90_000
);
