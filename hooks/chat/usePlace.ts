import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import type { LiveList } from '@/hooks/useLive';
import { useOffline } from '@/hooks/useOffline';
import type { Message } from '@/lib/chat/message';
import { sideOf } from '@/lib/chat/sides';

import { useStretch } from './useStretch';
import { useThread } from './useThreads';
import { useBacklogEnd } from './useVisit';

interface Place {
  visit: number | null;
  /** Rises with each move, since the list is then drawn afresh. */
  moves: number;
  /** The moment that the thread is read outwards from. Null reads it from its end. */
  around: number | null;
  /** The message at the top of the screen. Null shows the end. */
  startId: string | null;
  /** It stays put while the messages under it are read. */
  divider: Pick<Message, 'id' | 'sentAt'> | null;
  /** What chose the place in this visit. Nothing moves it from where the user put it. */
  chosenBy: 'user' | 'backlog' | null;
}

const AT_THE_END = { around: null, startId: null };

function usePlaceInRoute(): Place {
  const { message, at } = useLocalSearchParams<{ message?: string; at?: string }>();
  const usual = { ...AT_THE_END, visit: null, moves: 0, divider: null, chosenBy: null };
  if (!message || !/^\d{1,13}(\.\d+)?$/.test(at ?? '')) return usual;
  return { ...usual, around: Number(at), startId: message, chosenBy: 'user' };
}

/** Where in a thread the user is. A visit starts at the first unread message, however old that is. */
export function usePlace(
  accountId: string,
  latest: LiveList<Message>,
  visit: number | null,
  isUnseen: (message: Message) => boolean
) {
  const [place, setPlace] = useState(usePlaceInRoute());
  const move = (to: Partial<Place>) => setPlace({ ...place, ...to, moves: place.moves + 1 });
  const stretch = useStretch(accountId, latest, place.around);
  const { rows, earlier, later, opening } = stretch;

  const side = sideOf(useSession().user);
  const backlogAt = useThread(accountId).row?.unread[side].firstAt ?? null;
  const backlogEnd = useBacklogEnd(accountId, visit);
  const offline = useOffline();
  const isOutside = (at: number) =>
    (!earlier.complete && at < Math.floor(rows.at(-1)?.sentAt ?? 0)) ||
    (later !== null && at > (rows[0]?.sentAt ?? Infinity));

  function startAtBacklog() {
    const first = rows.filter(it => isUnseen(it) && it.sentAt <= backlogEnd).at(-1);
    if (!place.chosenBy && !offline && backlogAt !== null && isOutside(backlogAt)) {
      move({ around: backlogAt, startId: null, divider: null, chosenBy: 'backlog' });
    } else if (first && first.sentAt < (place.divider?.sentAt ?? Infinity)) {
      move({ startId: first.id, divider: { id: first.id, sentAt: first.sentAt } });
    } else if (place.chosenBy === 'backlog' && place.around !== null && !place.divider) {
      // A colleague has read them since.
      move(AT_THE_END);
    }
  }

  if (visit !== null && visit !== place.visit) {
    const chosenBy = place.visit === null ? place.chosenBy : null;
    setPlace({ ...place, visit, divider: null, chosenBy });
  } else if (visit !== null && !opening && place.chosenBy !== 'user') {
    startAtBacklog();
  }

  return {
    ...stretch,
    place,
    toLatest: () => move({ ...AT_THE_END, chosenBy: 'user' }),
    toMessage({ id, sentAt }: Message) {
      const isRecent = !latest.loading && latest.rows.some(it => it.id === id);
      move({ around: isRecent ? null : sentAt, startId: id, chosenBy: 'user' });
    },
  };
}
