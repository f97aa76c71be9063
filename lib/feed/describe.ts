import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';
import { formatAgo } from '@/lib/time';

import { NOT_READ } from './plan/asks';
import type { FeedQuestion } from './question';
import { countsToday, isSilent, type Source, troubleOf } from './source';

export type Standing = 'no_key' | 'unknown' | 'silent' | 'troubled' | 'trial' | 'ready' | 'live';

/** A phone that is out of touch has an old heartbeat, and so cannot tell live from silent. */
export function standingOf(source: Source, now: number, inTouch: boolean): Standing {
  const { keyEnd, heartbeat, trial, lastMessageAt } = source;
  if (!keyEnd) return 'no_key';
  if (!inTouch) return trial ? 'trial' : 'unknown';
  if (troubleOf(source, now)) return isSilent(source, now) ? 'silent' : 'troubled';
  if (trial) return 'trial';
  return (heartbeat ?? lastMessageAt) ? 'live' : 'ready';
}

export const lastHeard = ({ lastMessageAt }: Source, now: number) =>
  lastMessageAt ? `Last message ${formatAgo(lastMessageAt, now)}` : 'No message has come yet';

export const messagesWait = (count: number) => countOf(count, 'message waits', 'messages wait');

/** What a decision applies to. Behind a test or a client, other messages only wait their turn. */
export const messagesAsking = ({ waiting, sent }: FeedQuestion) =>
  sent && waiting > 1 ? `the messages with “${sent.code}”` : countOf(waiting, 'message');

/** A key gets a question's title alone, wherever its detail could name another patient. */
export const causeForSender = (cause: string | null) =>
  cause?.startsWith(`${NOT_READ} · `) ? cause : (cause?.split(' · ')[0] ?? null);

/** The answer that a source's page opens with. */
export function sourceHeadline(
  source: Source,
  questions: { rows: FeedQuestion[]; complete: boolean },
  now: number,
  timeZone: string
) {
  const { received, unaided, setAside } = countsToday(source, now, timeZone);
  const waiting = sumBy(questions.rows, it => it.waiting);
  const atLeast = questions.complete ? '' : 'At least ';
  const sentences = [
    source.trial
      ? 'This is a trial, so nothing is changed.'
      : unaided > 0 &&
        `${formatCount(unaided)} went through by ${unaided === 1 ? 'itself' : 'themselves'}.`,
    setAside > 0 && `${countOf(setAside, 'was', 'were')} set aside.`,
    waiting > 0 && `${atLeast}${countOf(waiting, 'waits', 'wait')} for you.`,
  ];
  return {
    above: lastHeard(source, now),
    title: received > 0 ? `${countOf(received, 'update')} today` : 'No updates today',
    below: sentences.filter(Boolean).join(' '),
  };
}
