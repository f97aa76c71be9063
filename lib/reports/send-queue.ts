import { uniqBy } from 'es-toolkit/array/uniqBy';

import { currentParts } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { whatIsChecked, type HandedReport } from './handed-report';

/**
 * `unconfirmed`: another app has it, and the user has yet to say that it went. `left`: skipped or
 * not sent. `gone`: it stopped being due through someone else's doing.
 */
export type TurnState = 'waiting' | 'unconfirmed' | 'sent' | 'by_hand' | 'left' | 'gone';

/** A report as it was when it joined. Once corrected, it joins again under another key. */
export interface Turn {
  key: string;
  sample: Sample;
  state: TurnState;
}

export interface SendQueue {
  turns: Turn[];
  /** Every report that is due has had its turn. */
  finished: boolean;
}

/** What this phone knows of a report before the server does. */
export type Progress = Pick<HandedReport, 'sampleId' | 'mobile' | 'versions'> & {
  state: TurnState;
};

export const NEW_QUEUE: SendQueue = { turns: [], finished: false };

export const turnsThatAre = ({ turns }: SendQueue, state: TurnState) =>
  turns.filter(turn => turn.state === state);

const isAbout = ({ sampleId, mobile, versions }: Progress, sample: Sample) =>
  sampleId === sample.id &&
  (!mobile || mobile === sample.patientMobile) &&
  currentParts(sample).every(part => versions.includes(part.version));

/**
 * Brings the queue in line with the reports that are due, which are `complete` once every page is
 * in. The turn on screen never gives way: only the user moves on.
 */
export function withDue(
  queue: SendQueue,
  due: Sample[],
  complete: boolean,
  known: Progress[]
): SendQueue {
  const [current] = turnsThatAre(queue, 'waiting');
  const dueKeys = new Set(due.map(whatIsChecked));
  const kept = queue.turns.flatMap((turn): Turn[] => {
    if (dueKeys.has(turn.key)) return turn.state === 'gone' ? [] : [turn];
    const isOpen = turn !== current && (turn.state === 'waiting' || turn.state === 'left');
    return [isOpen ? { ...turn, state: 'gone' } : turn];
  });
  const keptKeys = new Set(kept.map(turn => turn.key));
  // A late arrival is listed on the ending, and does not take its place.
  const arriving = queue.finished && kept.length > 0 ? 'left' : 'waiting';
  const joined = due.flatMap((sample): Turn[] => {
    const key = whatIsChecked(sample);
    if (keptKeys.has(key)) return [];
    return [{ key, sample, state: known.find(it => isAbout(it, sample))?.state ?? arriving }];
  });
  // A report that rejoins as already sent, under a corrected code or name, was still sent once.
  const carried = known.filter(it => joined.some(turn => isAbout(it, turn.sample)));
  const isRepeated = ({ sample, state }: Turn) =>
    carried.some(it => it.state === state && isAbout(it, sample));
  const turns = [...kept.filter(turn => !isRepeated(turn)), ...joined];
  return { turns, finished: complete && turns.every(turn => turn.state !== 'waiting') };
}

export const withState = (
  queue: SendQueue,
  which: (turn: Turn) => boolean,
  state: TurnState
): SendQueue => ({
  turns: queue.turns.map(turn => (which(turn) ? { ...turn, state } : turn)),
  finished: queue.finished && state !== 'waiting',
});

const UNDECIDED: TurnState[] = ['waiting', 'unconfirmed', 'left'];

export const withProgress = (queue: SendQueue, progress: Progress): SendQueue =>
  withState(
    queue,
    turn => UNDECIDED.includes(turn.state) && isAbout(progress, turn.sample),
    progress.state
  );

/** The samples that dropped out for good. A corrected one has come back, and is not among them. */
export function droppedOut(queue: SendQueue): Sample[] {
  const present = new Set(queue.turns.filter(it => it.state !== 'gone').map(it => it.sample.id));
  const gone = turnsThatAre(queue, 'gone').map(turn => turn.sample);
  return uniqBy(gone, it => it.id).filter(it => !present.has(it.id));
}
