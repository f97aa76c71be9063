import { uniqBy } from 'es-toolkit/array/uniqBy';
import { omit } from 'es-toolkit/object/omit';

import { partsToSend } from '@/lib/samples/handovers';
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
  /** By version, the parts that have gone so far. The turn waits until all have. */
  handed: Partial<Record<number, TurnState>>;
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

/** The parts of a turn that have yet to go. */
export const partsLeft = ({ sample, handed }: Turn) =>
  partsToSend(sample).filter(part => !handed[part.version]);

const versionsOf = (sample: Sample) => partsToSend(sample).map(part => part.version);

const UNDECIDED: TurnState[] = ['waiting', 'unconfirmed', 'left'];
const LEAST_SURE_FIRST: TurnState[] = ['unconfirmed', 'sent', 'by_hand'];

function settled(turn: Turn): Turn {
  const states = Object.values(turn.handed);
  const state = partsLeft(turn).length === 0 && LEAST_SURE_FIRST.find(it => states.includes(it));
  return state ? { ...turn, state } : turn;
}

function advanced(turn: Turn, { sampleId, mobile, versions, state }: Progress): Turn {
  const { sample } = turn;
  const isAbout = sampleId === sample.id && (!mobile || mobile === sample.patientMobile);
  if (!isAbout || !UNDECIDED.includes(turn.state)) return turn;
  const touched = versionsOf(sample).filter(
    it => versions.includes(it) && UNDECIDED.includes(turn.handed[it] ?? 'waiting')
  );
  if (touched.length === 0) return turn;
  if (state === 'left') return { ...turn, state, handed: omit(turn.handed, touched) };
  const handed = { ...turn.handed, ...Object.fromEntries(touched.map(it => [it, state])) };
  return settled({ ...turn, handed });
}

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
  const dueByKey = new Map(due.map(sample => [whatIsChecked(sample), sample]));
  const kept = queue.turns.flatMap((turn): Turn[] => {
    const sample = dueByKey.get(turn.key);
    const isOpen = turn.state === 'waiting' || turn.state === 'left';
    if (!sample) return [isOpen && turn !== current ? { ...turn, state: 'gone' } : turn];
    if (turn.state === 'gone') return [];
    // The server can have heard that some of its parts went.
    const hasOtherParts = versionsOf(sample).join() !== versionsOf(turn.sample).join();
    return [isOpen && hasOtherParts ? settled({ ...turn, sample }) : turn];
  });
  const keptKeys = new Set(kept.map(turn => turn.key));
  // A late arrival is listed on the ending, and does not take its place.
  const arriving = queue.finished && kept.length > 0 ? 'left' : 'waiting';
  const joined = due.flatMap((sample): Turn[] => {
    const key = whatIsChecked(sample);
    if (keptKeys.has(key)) return [];
    return [known.reduce<Turn>(advanced, { key, sample, state: arriving, handed: {} })];
  });
  // A report that rejoins as already sent, under a corrected code or name, was still sent once.
  const isRepeated = ({ sample, state }: Turn) =>
    joined.some(
      it =>
        it.sample.id === sample.id &&
        it.state === state &&
        versionsOf(sample).every(version => it.handed[version])
    );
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

export const withProgress = (queue: SendQueue, progress: Progress): SendQueue => ({
  ...queue,
  turns: queue.turns.map(turn => advanced(turn, progress)),
});

/** The samples that dropped out for good. A corrected one has come back, and is not among them. */
export function droppedOut(queue: SendQueue): Sample[] {
  const present = new Set(queue.turns.filter(it => it.state !== 'gone').map(it => it.sample.id));
  const gone = turnsThatAre(queue, 'gone').map(turn => turn.sample);
  return uniqBy(gone, it => it.id).filter(it => !present.has(it.id));
}
