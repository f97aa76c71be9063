import { backoff } from '@/lib/backoff';
import { boxCalls } from '@/lib/bookings/boxes/contract';
import { toAppError } from '@/lib/errors';
import { bookingsOf } from '@/services/bookings/store';
import type { Session } from '@/services/session/session';

import { boxesOf } from './store';

function watchWithdrawals(session: Session) {
  const [bookings, boxes] = [bookingsOf(session), boxesOf(session)];
  const asked = new Set<string>();
  const retries = new Map<string, ReturnType<typeof setTimeout>>();

  function recount(boxId: string, failures = 0) {
    clearTimeout(retries.get(boxId));
    session.call(boxCalls.recountBox, { boxId }).catch(error => {
      if (session.ended || !toAppError(error).retryable) return;
      retries.set(
        boxId,
        setTimeout(() => recount(boxId, failures + 1), backoff(failures))
      );
    });
  }

  function look() {
    if (!boxes.opened) return;
    for (const { id, state, boxId, withdrawnBy, updatedAt } of bookings.rows.all()) {
      if (state !== 'withdrawn' || withdrawnBy || !boxId || asked.has(id)) continue;
      if ((boxes.rows.get(boxId)?.updatedAt ?? 0) > updatedAt) continue;
      asked.add(id);
      recount(boxId);
    }
  }

  const stops = [bookings, boxes].map(store => store.updated.subscribe(look));
  return {
    stop() {
      stops.forEach(stop => stop());
      retries.forEach(timer => clearTimeout(timer));
    },
  };
}

/** Has a box counted again after a creator's own withdrawal, which no function hears of. */
export const recountAfterWithdrawals = (session: Session) =>
  session.own('withdrawals from boxes', () => watchWithdrawals(session));
