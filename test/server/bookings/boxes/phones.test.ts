import { addBox } from '@/dev/lab/boxes';
import { db } from '@/functions/core/firestore';
import { tubeOfScan } from '@/lib/bookings/boxes/scan-list';
import { BOX_VIEWS } from '@/lib/bookings/boxes/views';
import { notificationLink } from '@/lib/notifications/sample-notices';
import { openBoxContents } from '@/services/bookings/boxes/contents';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { boxesOf } from '@/services/bookings/boxes/store';
import { withdrawBooking } from '@/services/bookings/changes';
import { bookingsOf } from '@/services/bookings/store';
import { openList } from '@/services/live/live-list';
import { markNewsRead } from '@/services/notifications/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import {
  isWhole,
  labelled,
  openBySheet,
  runAs,
  sampleOf,
  storedBooking,
} from '@/test/support/boxes';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { onDisk, watched } from '@/test/support/live';
import { notificationsFor, request } from '@/test/support/tracking';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});
afterAll(closeApps);

const shown = log =>
  log.get().scans.map(scan => [scan.id, scan.answer.outcome, tubeOfScan(scan)?.patientName]);

test('any tube opens its box: by the server’s answer, or at once from the phone’s copy', async () => {
  const first = await addBox(lab.client, labelled('A', 2));
  const second = await addBox(lab.hospitalClient, labelled('B', 2));
  const { session } = await openApp(lab.agent);
  const [log, receiving] = [scanLogOf(session), receivingOf(session)];
  await receiving.scan(['A-1']);
  expect((await until(receiving.openBox, isWhole)).id).toBe(first.id);

  await log.open(null);
  await until(watched(receiving.expected), list => list.complete);
  const tried = receiving.scan(['B-1']);
  expect([log.get().boxId, shown(log)[0]]).toEqual([second.id, ['B-1', 'checking', 'Mira Rao']]);
  await tried;
  expect(log.get().scans.map(it => [it.boxId, it.answer.outcome])).toEqual([
    [second.id, 'received'],
    [first.id, 'received'],
  ]);
});

test('both sides follow a box live, and a withdrawal by anyone is counted', async () => {
  const { id, bookings } = await addBox(lab.client, [{}, {}, { createdBy: lab.colleague.id }]);
  await runAs(lab.agent, 'acceptBookings', { bookings: [{ id: bookings[0].id }] });
  await runAs(lab.agent, 'closeBox', { boxId: id, strangers: [] });
  const [{ session }, agent] = [await openApp(lab.client), await openApp(lab.agent)];
  const pages = [session, agent.session].map(it => watched(openBoxContents(it, id)));
  for (const store of [session, agent.session].map(boxesOf)) {
    const listing = [];
    for (const [name, view] of Object.entries(BOX_VIEWS)) {
      const { rows } = await until(openList(store, view), list => list.complete);
      if (rows.some(box => box.id === id)) listing.push(name);
    }
    expect(listing).toEqual(['all', 'short', 'unsettled']);
  }

  await markNewsRead(session, id, 'boxId');
  const news = (await notificationsFor(lab.client)).find(it => it.boxId === id);
  expect([notificationLink(news), news.readAt === null]).toEqual([`/box/${id}`, false]);

  for (const [index, booking] of bookings.slice(1).entries()) {
    await withdrawBooking(session, booking, crypto.randomUUID());
    await until(pages[1], ({ box }) => box?.missing === 1 - index);
  }
  for (const page of pages) {
    await eventually(() => {
      const { box, lines } = page.get();
      expect([box.state, ...lines.map(it => it.state).sort()]).toEqual([
        'closed',
        'arrived',
        'off',
        'off',
      ]);
    });
  }
});

test('scans go on offline, outlast a restart, and arrive with their times, holds and refusals', async () => {
  const { id, bookings } = await addBox(lab.client, labelled('OFF', 3));
  const link = await openLink();
  const before = await openApp(lab.admin, { link });
  const offline = await openBySheet(before, id);
  await eventually(async () => {
    const { rows } = await onDisk(bookingsOf(before.session));
    expect(rows.filter(it => it.boxId === id)).toHaveLength(3);
    expect(offline.openBox.get()).toMatchObject({ loading: false, lines: { length: 3 } });
  });
  link.cut();
  const log = scanLogOf(before.session);
  for (const code of ['OFF-1', 'OFF-2', 'EXTRA-1']) await offline.scan([code]);
  const first = log.get().scans.at(-1);
  await log.amend(first, { problem: request({ move: 'hold', reason: 'Low volume' }) });
  expect(shown(log)).toEqual([
    ['OFF-1', expect.stringMatching(/failed|checking/), 'Mira Rao'],
    ['EXTRA-1', 'failed', undefined],
    ['OFF-2', 'failed', 'Mira Rao'],
  ]);
  await expect(offline.close()).rejects.toThrow('3 scans have no answer yet');
  await eventually(() => expect([...before.handset.storage.entries].join()).toMatch('Low volume'));
  await before.kill();
  await link.close();
  await db.doc(`bookings/${bookings[1].id}`).update({ state: 'withdrawn' });

  const { session } = await openApp(lab.admin, { handset: before.handset });
  const again = scanLogOf(session);
  await until(again, ({ loaded }) => loaded && again.unsentCount() === 0);
  expect(shown(again).map(([, outcome]) => outcome)).toEqual(['on_hold', 'unknown', 'refused']);
  expect((await sampleOf(bookings[0])).receivedAt).toBe(first.at);

  await until(receivingOf(session).openBox, isWhole);
  expect(await receivingOf(session).close()).toMatchObject({
    missing: 1,
    strangers: [{ code: 'EXTRA-1' }, { code: 'OFF-2' }],
  });
  expect((await storedBooking(bookings[2])).missing).toBe(true);
  expect(again.get()).toMatchObject({ boxId: null, scans: [] });
});
