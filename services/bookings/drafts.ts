import { z } from 'zod';

import { bookingDraftSchema, type BookingDraft } from '@/lib/bookings/form';
import { savedWork } from '@/services/outbox/saved-work';
import type { Session } from '@/services/session/session';

const DRAFTS_KEPT = 20;

/** Half-typed bookings, by what each began from, so that a redraw never types over a walk-in. */
export function bookingDraftsOf(session: Session) {
  const saved = savedWork(session, {
    entry: 'kept/bookings',
    schema: z.array(z.object({ origin: z.string(), draft: bookingDraftSchema })),
    initial: [],
    whenLost: 'A booking that you had begun could not be opened. Enter it again.',
  });
  return {
    loaded: { subscribe: saved.subscribe, get: () => saved.get().loaded },
    find: (origin: string) => saved.get().value.find(it => it.origin === origin)?.draft,
    keep(origin: string, draft: BookingDraft | null) {
      const others = saved.get().value.filter(it => it.origin !== origin);
      return saved.set(draft ? [{ origin, draft }, ...others].slice(0, DRAFTS_KEPT) : others);
    },
  };
}
