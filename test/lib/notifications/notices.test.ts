import fc from 'fast-check';

import { expiryOf, keptSince } from '@/lib/notifications/expiry';
import { createBanners, createSampleNotices } from '@/lib/notifications/sample-notices';
import { MINUTE, DAY } from '@/lib/time';

const news = (n, eventKind = 'receive', createdAt = n * 1000) => ({
  id: `n${n}`,
  sampleId: `s${n}`,
  sampleCode: `LV-${n}`,
  kind: { hold: 'on_hold', release: 'on_hold', reject: 'rejected' }[eventKind] ?? 'received',
  title: eventKind,
  eventKind,
  createdAt,
});

test('a box of 60 is one notice, whether it comes at once or tube by tube', () => {
  const box = Array.from({ length: 60 }, (_, n) => news(n));
  const grouped = {
    id: 'n0',
    title: '60 samples received',
    body: 'LV-0, LV-1, LV-2 and 57 more',
    tone: 'info',
    link: '/client/notifications',
    added: expect.objectContaining({ kind: 'receive' }),
  };
  expect(createSampleNotices()(box)).toEqual([grouped]);

  const toNotices = createSampleNotices();
  const updates = box.flatMap(one => toNotices([one]));
  expect(new Set(updates.map(notice => notice.id)).size).toBe(1);
  expect([updates[0].link, updates[59]]).toEqual(['/sample/s0', grouped]);
});

test('problems and corrections stand alone', () => {
  const kinds = ['hold', 'hold', 'reject', 'reject', 'correct_report', 'correct_report'];
  expect(createSampleNotices()(kinds.map((kind, n) => news(n, kind))).map(it => it.title)).toEqual(
    kinds
  );
});

test("a week's news is a few notices, with what is pressing first", () => {
  const titles = fresh => createSampleNotices()(fresh).map(it => it.title);
  const many = (length, kind) =>
    Array.from({ length }, (_, n) => news(length + n, kind, n * 5 * MINUTE));
  const reports = many(400, 'publish');
  expect(titles([...reports, news(1, 'withdraw_report')])).toEqual([
    'withdraw_report',
    'Progress on 400 samples',
  ]);
  expect(titles([...reports, ...many(50, 'hold')])).toEqual([
    'Problems or corrections on 50 samples',
    'Progress on 400 samples',
  ]);
  expect(titles(many(50, 'hold'))).toEqual(['Problems or corrections on 50 samples']);
  expect(titles(many(7, 'release'))).toEqual(['Progress on 7 samples']);
});

test('a later box starts a new notice', () => {
  expect(createSampleNotices()([news(1), news(2, 'receive', 10 * MINUTE)])).toHaveLength(2);
});

test('a backlog that was only counted joins the total of its kind, after the problems', () => {
  const backlog = [
    { kind: 'receive', count: 518, upTo: 9 },
    { kind: 'publish', count: 1, upTo: 9 },
  ];
  expect(createSampleNotices()([news(1), news(2, 'reject'), news(3)], backlog)).toMatchObject([
    { title: 'reject', body: 'LV-2' },
    { title: '520 samples received', body: 'LV-1, LV-3 and 518 more' },
    { title: '1 report ready', body: 'Open Notifications to see which.' },
  ]);
});

test('a banner counts up while it shows, and once gone does not tell the same news again', () => {
  let showing = true;
  const [toNotices, bannerFor] = [createSampleNotices(), createBanners(() => showing)];
  const hear = n => bannerFor(toNotices([news(n)])[0]);
  hear(1);
  expect(hear(2)).toMatchObject({ title: '2 samples received', body: 'LV-1, LV-2' });
  showing = false;
  expect(hear(3)).toMatchObject({ title: 'receive', body: 'LV-3', link: '/sample/s3' });
  showing = true;
  expect(hear(4)).toMatchObject({ title: '2 samples received', body: 'LV-3, LV-4' });
});

test('news that has been read leaves the running count', () => {
  const read = new Set();
  const toNotices = createSampleNotices(id => read.has(id));
  toNotices([news(1), news(2)]);
  read.add('n1');
  expect(toNotices([news(3)])).toMatchObject([{ id: 'n1', body: 'LV-2, LV-3' }]);
  read.add('n2').add('n3');
  expect(toNotices([news(4)])).toMatchObject([{ id: 'n4', body: 'LV-4' }]);
});

test('a critical result stands alone and first, however much else there is', () => {
  const holds = Array.from({ length: 50 }, (_, n) => news(n, 'hold'));
  const critical = { ...news(99, 'raise_critical'), tone: 'critical' };
  for (const backlog of [[], [{ kind: 'receive', count: 500, upTo: 9 }]]) {
    expect(createSampleNotices()([...holds, critical], backlog).slice(0, 2)).toMatchObject([
      { body: 'LV-99', link: '/critical/s99', tone: 'bad', critical: true },
      { title: 'Problems or corrections on 50 samples' },
    ]);
  }
});

test('a phone stops showing a notification at least a day before the server may delete it', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }), createdAt => {
      expect(keptSince(createdAt + 89 * DAY)).toBeLessThanOrEqual(createdAt);
      expect(keptSince(expiryOf(createdAt).getTime() - DAY)).toBeGreaterThan(createdAt);
    })
  );
});
