import { quoteSchema } from '@/lib/schemas/quote';
import { liveStore } from '@/services/live/live-store';
import { accountScope } from '@/services/samples';
import type { Session } from '@/services/session/session';

export const quotesOf = (session: Session) =>
  liveStore(session, {
    name: 'quotes',
    collection: 'quotes',
    scope: accountScope(session),
    schema: quoteSchema,
    keep: 300,
    tombstones: true,
  });
