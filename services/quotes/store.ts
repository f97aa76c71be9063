import { quoteSchema } from '@/lib/quotes/quote';
import { quotesMatching } from '@/lib/quotes/search';
import { labSettingsOf } from '@/services/laboratory/settings';
import { accountScope } from '@/services/live/account-scope';
import { openList } from '@/services/live/live-list';
import { openRow } from '@/services/live/live-row';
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

/** Keeps the newest page of quotes on the phone, and the laboratory's hours, which they print by. */
export function keepRecentQuotes(session: Session) {
  const readers = {
    'recent quotes': openList(quotesOf(session), quotesMatching('')),
    'hours for quotes': openRow(labSettingsOf(session), 'laboratory'),
  };
  for (const [name, reader] of Object.entries(readers)) {
    session.own(name, () => ({ stop: reader.subscribe(() => {}) }));
  }
}
