import type { Notice } from '@/lib/notifications/notice';
import { countOf } from '@/lib/text';

export const CHAT_BANNER = 'chat';
const NAMES_SHOWN = 2;

type FromClient = NonNullable<Notice['fromClient']>;

const OPENINGS: Record<FromClient['kind'], string> = {
  message: 'New message from',
  call: 'Missed call from',
  handed: 'You were handed the chat with',
};

export const chatNewsTitle = (kind: FromClient['kind'], who: string) => `${OPENINGS[kind]} ${who}`;

/** Gathers clients' messages into one banner that names them, and starts afresh once it has gone. */
export function createChatBanner(isShowing: (id: string) => boolean) {
  const names = new Map<string, string>();
  return (notice: Notice, from: FromClient, name: string): Notice => {
    const title = chatNewsTitle(from.kind, name);
    // It is for this user alone, and must not be lost in a count.
    if (from.kind === 'handed') return { ...notice, title };

    if (!isShowing(CHAT_BANNER)) names.clear();
    names.delete(from.accountId);
    names.set(from.accountId, name);
    const banner = { ...notice, id: CHAT_BANNER };
    if (names.size === 1) return { ...banner, title };

    const newest = [...names.values()].reverse().slice(0, NAMES_SHOWN).join(', ');
    return {
      ...banner,
      title: `New in the chats of ${countOf(names.size, 'client')}`,
      body: names.size > NAMES_SHOWN ? `${newest} and ${names.size - NAMES_SHOWN} more` : newest,
      link: '/staff/inbox',
    };
  };
}
