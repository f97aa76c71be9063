import { db, toStored } from '@/functions/core/firestore';
import { keptSince } from '@/lib/notifications/expiry';
import { routineOf } from '@/lib/notifications/notification';
import { dayAround, receiptsIn, unreadIn, unreadSince } from '@/lib/notifications/views';
import { DAY, HOUR } from '@/lib/time';
import { openCount } from '@/services/live/live-count';
import { openNewsList } from '@/services/notifications/news-list';
import { markAllRead, notificationsOf } from '@/services/notifications/store';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

const noon = daysAgo => dayAround(Date.UTC(2026, 0, 20) - daysAgo * DAY).from + 12 * HOUR;

let session, store;
beforeAll(async () => {
  const { client } = await freshLab();
  const batch = db.batch();
  function tell(eventKind, kind, createdAt) {
    const about = { userId: client.id, sampleId: 's', title: eventKind, readAt: null };
    const news = { ...about, kind, eventKind, routine: routineOf(eventKind) };
    batch.create(
      db.collection('notifications').doc(),
      toStored({ ...news, createdAt, updatedAt: createdAt })
    );
  }
  for (let n = 0; n < 197; n++) tell('receive', 'received', noon(0) + n);
  tell('reject', 'rejected', noon(0) - 1);
  for (let day = 1; day <= 7; day++) tell('receive', 'received', noon(day));
  tell('hold', 'on_hold', noon(9));
  await batch.commit();
  ({ session } = await openApp(client));
  store = notificationsOf(session);
});
afterAll(closeApps);

test('a box of 197 receipts is one row, and its tubes are not read', async () => {
  const list = openNewsList(store, keptSince(noon(0)));
  list.subscribe(() => {});
  const titles = async length =>
    (await until(list, it => !it.loading && it.rows.length === length)).rows.map(it => it.title);
  expect(await titles(6)).toEqual(['receive', 'reject', ...Array(4).fill('receive')]);
  expect(store.rows.all().length).toBeLessThan(15);

  list.loadMore();
  expect(await titles(10)).toEqual(['receive', 'reject', ...Array(7).fill('receive'), 'hold']);
  expect(list.get().complete).toBe(true);
});

test('news that is too old leaves the list and the count together, also if the phone has it', async () => {
  const since = keptSince(noon(-87));
  const { rows } = await until(openNewsList(store, since), it => it.complete);
  expect(rows.map(it => it.createdAt)).toEqual([noon(0) + 196, noon(0) - 1, noon(1), noon(2)]);
  await until(openCount(store, unreadSince(since)), count => count === 200);
});

test("opening a day's receipts reads those, and nothing else", async () => {
  const day = dayAround(noon(0));
  const counted = (view, wanted) => until(openCount(store, view), count => count === wanted);
  expect(await counted(receiptsIn(day), 197)).toBe(197);
  await counted(unreadIn(receiptsIn(day)), 197);
  await markAllRead(session, day);
  const unread = await db.collection('notifications').where('readAt', '==', null).get();
  expect(unread.size).toBe(9);
});
