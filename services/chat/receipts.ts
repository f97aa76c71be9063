import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { messageSchema, type Message } from '@/lib/chat/message';
import { createSignal } from '@/lib/signal';
import { savedValue } from '@/services/session/saved-value';
import type { Session } from '@/services/session/session';

import { markRead } from './messages';

const IN_A_CALL = 100;
const untoldSchema = z.array(messageSchema.pick({ id: true, clientAccountId: true }));

function openReceipts(session: Session) {
  const { offline } = session.connection;
  const untold = savedValue(session, 'seen-messages', untoldSchema, []);
  const seen = createSignal<ReadonlySet<string>>(new Set());
  let telling = false;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // If the phone is full, the list still holds until the app is closed.
  const keep = (list: z.infer<typeof untoldSchema>) => void untold.set(list).catch(() => {});

  async function tell() {
    const list = untold.get().value;
    const accountId = list[0]?.clientAccountId;
    if (!accountId || telling || offline.get() || session.ended) return;
    const ofThread = list.filter(it => it.clientAccountId === accountId);
    const ids = ofThread.slice(0, IN_A_CALL).map(it => it.id);
    clearTimeout(retryTimer);
    telling = true;
    const [{ status }] = await Promise.allSettled([markRead(session, accountId, ids)]);
    telling = false;
    if (session.ended) return;
    if (status === 'rejected') return void (retryTimer = setTimeout(tell, backoff(failures++)));
    failures = 0;
    keep(untold.get().value.filter(it => !ids.includes(it.id)));
  }

  untold.subscribe(() => {
    const fresh = untold.get().value.flatMap(({ id }) => (seen.get().has(id) ? [] : id));
    if (fresh.length > 0) seen.set(new Set([...seen.get(), ...fresh]));
    tell();
  });
  const stopWatching = offline.subscribe(tell);

  return {
    /** The ids of what this user has seen, whether or not the server knows yet. */
    get: seen.get,
    subscribe: seen.subscribe,

    add(messages: Message[]) {
      const all = [...untold.get().value, ...untoldSchema.parse(messages)];
      if (!session.ended) keep(uniqBy(all, it => it.id));
    },

    stop() {
      stopWatching();
      clearTimeout(retryTimer);
    },
  };
}

/** Tells the server which messages were seen, as soon as it can, also after a restart. */
export const receiptsOf = (session: Session) =>
  session.own('read receipts', () => openReceipts(session));
