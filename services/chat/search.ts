import { hasKey } from '@/lib/chat/search';
import { HISTORY } from '@/lib/chat/views';
import { countOnServer } from '@/services/live/count-on-server';
import type { Session } from '@/services/session/session';

import { messagesOf } from './stores';

/** A count of up to this many costs one read. */
const COUNTED = 1000;

/** The key that the fewest of a thread's messages have: in "Mira report", the name. */
export async function rarestKey(session: Session, accountId: string, keys: string[]) {
  const { collection, scope } = messagesOf(session, accountId).source;
  const count = (key: string) =>
    countOnServer(session.db, {
      collection,
      where: [...scope, hasKey(key)],
      orderBy: HISTORY.orderBy,
      limit: COUNTED,
    });
  const counts = await Promise.all(keys.map(count));
  return keys[counts.indexOf(Math.min(...counts))];
}
