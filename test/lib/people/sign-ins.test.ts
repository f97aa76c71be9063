import fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { isRevoked, toAuthTime, withSignInsEnded } from '@/lib/people/revocation';
import { rename } from '@/services/people/own-profile';
import { reportSignIn } from '@/services/session/sign-in-report';
import { bareSession } from '@/test/support/bare-session';
import { memoryStorage } from '@/test/support/handset';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a revocation ends every sign-in up to its moment, and none from a second later', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5000, max: 9000 }), fc.nat(3000), (now, gap) => {
      const profile = withSignInsEnded({ minAuthTime: 0 }, now);
      expect(isRevoked(profile, toAuthTime(now - gap))).toBe(true);
      expect(isRevoked(profile, toAuthTime(now + 1000 + gap))).toBe(false);
      // A server whose clock is behind brings none back.
      expect(withSignInsEnded(profile, now - gap)).toEqual(profile);
    })
  );
});

test('a sign-in is reported until the server has heard, also after a restart', async () => {
  const send = jest.fn().mockRejectedValue(new AppError('offline'));
  const ports = { storage: memoryStorage() };
  async function triesInARun(isNew) {
    send.mockClear();
    const { stop } = reportSignIn({ ...bareSession(ports, { id: 'priya' }), call: send }, isNew);
    await jest.advanceTimersByTimeAsync(5000);
    stop();
    return send.mock.calls.length;
  }
  expect(await triesInARun(true)).toBeGreaterThan(1);
  send.mockResolvedValue(undefined);
  expect(await triesInARun(false)).toBe(1);
  expect(await triesInARun(false)).toBe(0);
});

test('a new name that gets no answer stops waiting, and says that it may not be saved', async () => {
  const failure = rename({ call: () => new Promise(() => {}) }, 'Priya').catch(error => error);
  await jest.advanceTimersByTimeAsync(20_000);
  expect((await failure).message).toContain('may not have gone through');
});
