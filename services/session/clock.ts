import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { CLOCK_TOLERANCE, clockOffset, offsetFrom, phoneClockLead, stopwatch } from '@/lib/clock';
import { toAppError } from '@/lib/errors';

import type { Session } from './session';

const ENTRY = 'kept/clock-offset';
const CHECK_EVERY = 2000;
/** An answer this slow, as from a cold function, leaves too much doubt, so it is asked for again. */
const SLOW_TRIP = 10_000;

function keepClock(session: Session) {
  const { mirror, connection, ports } = session;
  let confirmed = false;
  let learning: Promise<void> | undefined;
  let failures = 0;
  let lead = phoneClockLead();
  let retryAt = 0;
  /** Runs while the app is on screen. */
  let ticker: ReturnType<typeof setInterval> | undefined;

  const loaded = mirror.read(ENTRY, z.number()).then(
    remembered => clockOffset.set(remembered ?? clockOffset.get()),
    () => {}
  );

  function adopt(offset: number) {
    if (session.ended) return;
    clockOffset.set(offset);
    mirror.write(ENTRY, offset).catch(() => {});
  }

  async function ask(): Promise<number> {
    const [askedAt, leadThen] = [stopwatch(), phoneClockLead()];
    const serverTime = await ports.serverTime(session);
    const roundTrip = stopwatch() - askedAt;
    // An answer that waited while the phone slept is older than its round trip says.
    if (Math.abs(phoneClockLead() - leadThen) >= CLOCK_TOLERANCE) return ask();
    lead = phoneClockLead();
    adopt(offsetFrom(serverTime, roundTrip));
    return roundTrip;
  }

  async function learn() {
    try {
      await loaded;
      if ((await ask()) > SLOW_TRIP) ask().catch(() => {});
      [confirmed, failures] = [true, 0];
    } catch (error) {
      retryAt = stopwatch() + backoff(++failures);
      throw toAppError(error);
    } finally {
      learning = undefined;
    }
  }

  function noticeJump() {
    const jump = phoneClockLead() - lead;
    if (Math.abs(jump) < CLOCK_TOLERANCE) return;
    lead += jump;
    confirmed = false;
    // Off screen, a jump forward may be only the time that the phone slept.
    if (ticker !== undefined || jump < 0) adopt(Math.round(clockOffset.get() - jump));
  }

  async function confirm() {
    noticeJump();
    if (!confirmed) await (learning ??= learn());
  }

  function check() {
    noticeJump();
    if (ticker === undefined || connection.offline.get() || stopwatch() < retryAt) return;
    confirm().catch(() => {});
  }

  const stops = [
    ports.network.watchScreen(onScreen => {
      noticeJump();
      clearInterval(ticker);
      ticker = onScreen ? setInterval(check, CHECK_EVERY) : undefined;
      check();
    }),
    ports.network.onWake(() => {
      confirmed = false;
      check();
    }),
  ];

  return {
    /** Resolves once `serverNow` is known to be right, which it usually is already. */
    confirm,
    stop() {
      stops.forEach(stop => stop());
      clearInterval(ticker);
    },
  };
}

/** Keeps `serverNow` on the server's time, whatever the phone's clock says or is set to. */
export const clockOf = (session: Session) => session.own('clock', () => keepClock(session));
