import { countOf } from '@/lib/text';

const ERASED = 'What has not reached the laboratory yet will be erased from this phone.';
const STAYS =
  'A message that you discarded may have arrived. If you sign out now, it cannot be taken back. Stay signed in until you are online, and it will be.';

/** What signing out now would cost, or null if the outboxes have nothing left to do. */
export function signOutWarning(unsent: number, takingBack: boolean) {
  if (unsent === 0) return takingBack ? { title: 'Sign out now?', message: STAYS } : null;
  return {
    title: `Sign out with ${countOf(unsent, 'unsent item')}?`,
    message: takingBack ? `${ERASED} ${STAYS}` : ERASED,
  };
}
