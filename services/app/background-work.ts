import { isClient, isStaff } from '@/lib/roles';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { recountAfterWithdrawals } from '@/services/bookings/boxes/withdrawals';
import { bookingOutbox } from '@/services/bookings/deliver';
import { bookingsOf } from '@/services/bookings/store';
import { receiptsOf } from '@/services/chat/receipts';
import { followRemovals } from '@/services/chat/removals';
import { messageOutbox } from '@/services/chat/send';
import { threadsOf } from '@/services/chat/stores';
import { menuOf } from '@/services/menu/sync';
import { accountsOf } from '@/services/people/accounts';
import { prefOutbox } from '@/services/people/notify-prefs';
import { quoteOutbox } from '@/services/quotes/changes';
import { handoverOutbox, handoverRecords } from '@/services/reports/handover-records';
import { dropStaleReports } from '@/services/reports/saved-reports';
import { samplesOf } from '@/services/samples/store';
import { clockOf } from '@/services/session/clock';
import type { Session } from '@/services/session/session';

/** Late enough not to slow Samples, and soon enough to be there when the network goes. */
const PREFETCH_DELAY = 15_000;

/** The mirror reads one thing at a time, so the rows that the first screen shows are asked for first. */
function readFirstScreen(session: Session) {
  const stores = isClient(session.user) ? [samplesOf, bookingsOf] : [threadsOf, accountsOf];
  for (const open of stores) open(session);
}

/** Starts what must not wait for its screen to be opened. It all ends with the session. */
export function startBackgroundWork(session: Session) {
  readFirstScreen(session);
  // The last run's copies could be of a file that has been recalled or unsent since.
  session.ports.device.files.clearTemporary().catch(() => {});
  clockOf(session);
  messageOutbox(session);
  receiptsOf(session);
  followRemovals(session);
  if (isStaff(session.user)) receivingOf(session);
  if (!isClient(session.user)) return;

  bookingOutbox(session);
  quoteOutbox(session);
  recountAfterWithdrawals(session);
  handoverOutbox(session);
  handoverRecords(session);
  prefOutbox(session);
  session.own('saved reports', () => ({ stop: dropStaleReports(session) }));
  session.own('prefetch', () => {
    const timer = setTimeout(() => menuOf(session), PREFETCH_DELAY);
    return { stop: () => clearTimeout(timer) };
  });
}
