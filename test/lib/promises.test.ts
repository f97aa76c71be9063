import { withinTime } from '@/lib/promises';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('work that never ends is given up as unreachable, and work that ends leaves no timer', async () => {
  const stalled = withinTime(1000, new Promise(() => {})).catch(error => error.kind);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await stalled).toBe('offline');

  expect(await withinTime(1000, Promise.resolve('done'))).toBe('done');
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});
