import { Counts } from '@/lib/live/counts';
import { unreadSince } from '@/lib/notifications/views';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { DAY } from '@/lib/time';
import { MORNING } from '@/test/support/sample';

const { problems, overdue, receivedToday } = SAMPLE_VIEWS;
const [collected, received, rejected] = ['collected', 'received', 'rejected'].map(status => ({
  status,
  hasProblem: status === 'rejected',
}));

function counted(view, value) {
  const counts = new Counts();
  counts.begin(view)(value);
  return counts;
}

function restarted(counts) {
  const next = new Counts();
  next.load(JSON.parse(JSON.stringify(counts.save())));
  return next;
}

test.each([
  ['a change outside the view', collected, received, true],
  ['a new row outside it', null, collected, true],
  ['a row that enters it', received, rejected, false],
  ['a row that leaves it', rejected, received, false],
  ['a row whose past is unknown', undefined, received, false],
])('whether a count holds after %s', (_, before, after, holds) => {
  const counts = counted(problems(), 3);
  counts.noteChange(before, after);
  expect(counts.holds(problems())).toBe(holds);
});

test('a count that raced a change is counted again', () => {
  const counts = new Counts();
  const finish = counts.begin(problems());
  counts.noteChange(received, rejected);
  finish(2);
  expect(counts.holds(problems())).toBe(false);
});

test("after a restart, the server's last figure shows until it is counted again", () => {
  const counts = restarted(counted(problems(), 343));
  expect([counts.best(problems(), () => [rejected]), counts.holds(problems())]).toEqual([
    343,
    false,
  ]);
});

test('offline, overdue grows by the known samples that have fallen due since it was counted', () => {
  const counts = restarted(counted(overdue(100), 40));
  const known = () => [90, 110, 120, 500].map(lateAt => ({ ...received, lateAt }));
  expect([100, 115, 200].map(now => counts.best(overdue(now), known))).toEqual([40, 41, 42]);
  expect([99, 101].map(now => counted(overdue(100), 40).holds(overdue(now)))).toEqual([
    false,
    false,
  ]);
});

test("offline on a later day, the bell keeps the server's figure, less the known news that expired", () => {
  const counts = restarted(counted(unreadSince(100), 520));
  const known = () => [90, 110, 120, 500].map(createdAt => ({ readAt: null, createdAt }));
  expect([100, 115, 200].map(time => counts.best(unreadSince(time), known))).toEqual([
    520, 519, 518,
  ]);
});

test("yesterday's count of samples received is not shown as today's", () => {
  const counts = restarted(counted(receivedToday(MORNING), 80));
  expect(counts.best(receivedToday(MORNING + DAY), () => [])).toBe(0);
});
