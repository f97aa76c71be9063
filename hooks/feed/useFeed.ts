import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, useLiveRow } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { standingOf } from '@/lib/feed/describe';
import { needsNudge, type Source, troubleOf } from '@/lib/feed/source';
import {
  ALL_SOURCES,
  answersOf,
  CRITICAL_QUESTIONS,
  messagesOf,
  messagesWaitingOn,
  openQuestions,
} from '@/lib/feed/views';
import { MINUTE } from '@/lib/time';
import { catchUp } from '@/services/feed/requests';
import {
  feedAnswersOf,
  feedMessagesOf,
  feedQuestionsOf,
  feedSourcesOf,
} from '@/services/feed/stores';

export const useSources = () => useLiveList(feedSourcesOf(useSession()), ALL_SOURCES);

export const useSource = (id: string) => useLiveRow(feedSourcesOf(useSession()), id);

/** How a source is doing. A copy that the phone saved earlier is never taken for silence. */
export function useStanding(source: Source) {
  const store = feedSourcesOf(useSession());
  const caughtUp = useSyncExternalStore(store.updated.subscribe, () => store.caughtUp);
  const inTouch = !useOffline() && caughtUp;
  const now = useNow();
  return {
    standing: standingOf(source, now, inTouch),
    trouble: inTouch ? troubleOf(source, now) : null,
  };
}

export const useQuestions = (sourceId: string) =>
  useLiveList(
    feedQuestionsOf(useSession()),
    useMemo(() => openQuestions(sourceId), [sourceId])
  );

/** The questions that keep a critical result from its client. */
export const useStuckCriticals = () =>
  useLiveList(feedQuestionsOf(useSession()), CRITICAL_QUESTIONS);

/** A source's messages, newest first, or only those that wait on one question. */
export const useMessages = (sourceId: string, questionId?: string) =>
  useLiveList(
    feedMessagesOf(useSession()),
    useMemo(
      () => (questionId ? messagesWaitingOn(questionId) : messagesOf(sourceId)),
      [sourceId, questionId]
    )
  );

export const useRememberedAnswers = (sourceId: string) =>
  useLiveList(
    feedAnswersOf(useSession()),
    useMemo(() => answersOf(sourceId), [sourceId])
  );

/** Lets messages go on whose cause was put right elsewhere. If this fails, their questions remain. */
export function useCatchUp(sourceId: string) {
  const session = useSession();
  const offline = useOffline();
  useEffect(() => {
    if (!offline) catchUp(session, sourceId).catch(() => {});
  }, [session, sourceId, offline]);
}

/** Stands in for the heartbeat of a source that has no connector. */
export function useNudge(source: Source, hasQuestions: boolean) {
  const session = useSession();
  const [offline, now] = [useOffline(), useNow()];
  const isNeeded = !offline && needsNudge(source, hasQuestions, now);
  useEffect(() => {
    if (!isNeeded) return;
    const timer = setInterval(() => catchUp(session, source.id).catch(() => {}), MINUTE);
    return () => clearInterval(timer);
  }, [session, source.id, isNeeded]);
}
