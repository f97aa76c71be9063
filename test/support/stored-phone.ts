import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { MESSAGES } from '@/services/chat/deliver';
import { draftOf } from '@/services/chat/draft';
import { downloadsOf } from '@/services/media/downloads';
import { lossesOf } from '@/services/outbox/losses';
import { openQueue } from '@/services/outbox/queue';
import { QUOTE_CHANGES } from '@/services/quotes/deliver';
import { quoteInProgressOf } from '@/services/quotes/in-progress';
import { HANDOVERS } from '@/services/reports/handover-records';
import { savedProfile } from '@/services/storage/saved-profile';

import { bareSession } from './bare-session';

/** What the app's own services find on a phone at a start, with no server to send to. */
export async function openStored(handset, user) {
  const session = bareSession(handset, user);
  const kinds = [MESSAGES, QUOTE_CHANGES, HANDOVERS];
  const queues = Object.fromEntries(kinds.map(kind => [kind.name, openQueue(session, kind)]));
  const draft = draftOf(session, user.clientAccountId);
  const quote = quoteInProgressOf(session);
  const downloads = await downloadsOf(session).paths();
  // The mirror works in turn, so this ends after every read above, however many slices those take.
  await session.mirror.read('kept/nothing', z.unknown());
  await delay(0);
  return {
    session,
    queues,
    downloads,
    profile: await savedProfile(handset.storage).read(),
    draft: draft.get().value,
    quote: quote.get().value,
    unsent: Object.fromEntries(kinds.map(({ name }) => [name, queues[name].items.get()])),
    lost: lossesOf(session).get(),
  };
}
