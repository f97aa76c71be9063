import { EMPTY_DRAFT, savedDraftSchema } from '@/lib/quotes/draft';
import { savedWork } from '@/services/outbox/saved-work';
import type { Session } from '@/services/session/session';

/** The quote that + in the menu adds to. It survives a restart, and saved quotes never touch it. */
export const quoteInProgressOf = (session: Session) =>
  savedWork(session, {
    entry: 'kept/quote',
    schema: savedDraftSchema,
    initial: EMPTY_DRAFT,
    whenLost: 'The quote that you had begun could not be opened. Add its tests again.',
  });
