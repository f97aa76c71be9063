import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { FeedMessage } from '@/lib/feed/message';
import { clip, NOT_READ, stuck } from '@/lib/feed/plan/asks';
import type { Followed } from '@/lib/feed/plan/follow';
import { criticalsIn, describeAct } from '@/lib/feed/plan/words';
import type { Ask } from '@/lib/feed/question';
import { dotted } from '@/lib/text';
import { DAY, MINUTE } from '@/lib/time';

import { whyUnread } from './job';
import { finishedAs, idFrom, REMEMBERED_FOR } from './records';
import { MOST_CRITICALS, MOST_WAIT_KEYS } from './store';
import type { Turn } from './turn';

const MOST_LINES = 100;

/** A message as a turn leaves it, with the question that it raised. */
export interface Outcome {
  message: FeedMessage;
  ask?: Ask;
}

const waitingOn = (ask: Ask, { sourceId }: FeedMessage) => ({
  state: 'waiting' as const,
  questionId: idFrom(sourceId, ask.key),
  waitsFor: ask.kind,
  cause: dotted(ask.title, ask.detail),
  tries: 0,
});

/** Nothing but an answer takes this message up again. */
export function leftToStaff(message: FeedMessage, ask: Ask): Outcome {
  const left = { critical: message.criticals.length > 0, waitKeys: [], dueAt: null };
  return { message: { ...message, ...waitingOn(ask, message), ...left }, ask };
}

/**
 * Once the feed has forgotten what it knew of a tube, it cannot tell whether a waiting message is stale.
 * An untold critical result still waits for a person. So does what was left to staff, which may hide one.
 */
export const lapsesAt = ({ state, critical, dueAt, receivedAt }: FeedMessage): number =>
  state === 'waiting' && !critical && dueAt !== null ? receivedAt + REMEMBERED_FOR : Infinity;

export function lapsed(message: FeedMessage): Outcome {
  const cause = `Nobody answered in ${REMEMBERED_FOR / DAY} days. ${message.cause}`;
  return { message: { ...message, ...finishedAs('set_aside', cause) } };
}

/** `ahead` is an earlier message about the same tube, which is waiting for an answer. */
export function outcomeOf(turn: Turn, followed: Followed[], ahead?: FeedMessage): Outcome {
  const { message: before, content, places = [] } = turn;
  const { trial } = before;
  const labels = places.map(it => ('label' in it ? it.label : null));
  const acts = followed.flatMap(it => it.acts);
  const done = uniq([...(trial ? [] : before.outcome), ...acts.map(it => describeAct(it, trial))]);
  const isMadeUp = trial && acts.some(it => it.do === 'register' || it.do === 'accept');
  const message = {
    ...before,
    code: compact(labels)[0] ?? null,
    sampleId: (!isMadeUp && followed.find(it => it.sampleId)?.sampleId) || null,
    outcome: done.slice(0, MOST_LINES),
  };

  const stopped = followed.flatMap(({ waitsOn, critical }, n) => {
    const criticals = critical ? criticalsIn(content!.parts[n]!.update, labels[n] ?? null) : [];
    return waitsOn ? { waitsOn, criticals, keys: places[n]!.keys } : [];
  });
  const { waitsOn } = stopped.find(it => it.criticals.length > 0) ?? stopped[0] ?? {};
  const ask = waitsOn === 'turn' ? undefined : waitsOn;
  if (waitsOn && !trial) {
    const criticals = stopped.flatMap(it => it.criticals).slice(0, MOST_CRITICALS);
    const now = Date.now();
    // At doubling intervals, for the changes that wake nothing, such as a new test on the menu.
    const dueAt = now + Math.max(MINUTE, now - message.receivedAt);
    const waiting: FeedMessage = {
      ...message,
      ...{ state: 'waiting', waitsFor: 'turn', questionId: ahead?.questionId ?? null, tries: 0 },
      cause: 'An earlier message about the same tube is waiting.',
      ...(ask && waitingOn(ask, message)),
      criticals,
      critical: criticals.length > 0,
      waitKeys: uniq(stopped.flatMap(it => it.keys)).slice(0, MOST_WAIT_KEYS),
      dueAt,
    };
    return { message: { ...waiting, dueAt: Math.min(dueAt, lapsesAt(waiting)) }, ask };
  }

  // Its sender believes that it was taken, so nobody else will look into it.
  const unread = !trial && !before.refused && content && whyUnread(content);
  if (unread) return leftToStaff({ ...message, criticals: [] }, stuck(NOT_READ, unread));

  const causes = uniq(compact(followed.map(it => it.setAside))).map(clip);
  if (followed.every(it => it.setAside) && done.length === 0) {
    const cause = content?.unreadable ?? causes[0] ?? 'It says nothing about any sample.';
    return { message: { ...message, ...finishedAs('set_aside', cause) } };
  }
  const unused = [
    ...followed.flatMap(it => it.passed),
    ...causes.map(it => `Left a part out. ${it}`),
  ];
  const state = trial ? 'tried' : done.length > 0 ? 'applied' : 'repeat';
  const cause = ask ? `Would ask: ${waitingOn(ask, message).cause}` : null;
  const outcome = uniq([...done, ...unused]).slice(0, MOST_LINES);
  return { message: { ...message, ...finishedAs(state, cause), outcome } };
}

/** The request's time has run out, or an earlier message must go first. */
export const putOff = (message: FeedMessage): Outcome => ({
  message: { ...message, dueAt: message.receivedAt, tries: 0 },
});

export const failed = (message: FeedMessage): Outcome => ({
  message: { ...message, dueAt: Date.now() },
});

/** For a message that may be what stops the function. */
export function givenUp(message: FeedMessage): Outcome {
  const ask = stuck(
    'A message could not be worked through',
    'Vialine failed on it several times. Look it up in the lab system, in case it holds a critical result.'
  );
  return leftToStaff(message, ask);
}
