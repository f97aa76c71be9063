import { readiness } from '@/lib/menu/ready';

test('nothing is promised before the phone knows the laboratory’s hours', () => {
  const tests = [{ turnaroundHours: 4 }];
  const outlook = { now: 0, settings: undefined, write: String };
  expect(readiness(tests, outlook)).toEqual({ when: null, untimed: tests });
});
