import { quoteSchema } from '@/lib/quotes/quote';
import { accountScope } from '@/services/live/account-scope';
import { liveStore } from '@/services/live/live-store';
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
