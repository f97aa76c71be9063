import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';

import { answerSchema, boxTubeSchema, tubeIn, type Answer } from './answer';
import { sentScanSchema } from './contract';

export const scanSchema = sentScanSchema.omit({ code: true }).extend({
  /** Stays the same when the label is scanned again. */
  key: z.string(),
  /** The code. */
  id: z.string(),
  /** Higher for a later scan. */
  place: z.number(),
  seen: boxTubeSchema.nullable(),
  /** It opened its box from the phone's copy, so that box is no evidence of whose tube it is. */
  opener: z.boolean(),
  answer: answerSchema,
});

export type Scan = z.infer<typeof scanSchema>;
export type Outcome = Answer['outcome'];
export type Pile = 'aside' | 'unsent' | 'inLab';

/** An agent's scans, as their phone keeps them. */
export interface ScanList {
  /** The open box. Each scan names the one that it was made in. */
  boxId: string | null;
  /** The newest first. */
  scans: Scan[];
}

const PILE_OF: Record<Outcome, Pile> = {
  received: 'inLab',
  already: 'inLab',
  part_rejected: 'inLab',
  checking: 'unsent',
  failed: 'unsent',
  unknown: 'aside',
  similar: 'aside',
  choose: 'aside',
  refused: 'aside',
  long_ago: 'aside',
  reported: 'aside',
  on_hold: 'aside',
  rejected: 'aside',
  cancelled: 'aside',
};

export const isUnsent = (scan: Scan) => PILE_OF[scan.answer.outcome] === 'unsent';

export const asksAgent = ({ answer }: Scan) =>
  answer.outcome === 'refused' || answer.outcome === 'choose';

export function sortIntoPiles(scans: Scan[]): Record<Pile, Scan[]> {
  const pile = (name: Pile) => scans.filter(scan => PILE_OF[scan.answer.outcome] === name);
  return { aside: pile('aside'), unsent: pile('unsent'), inLab: pile('inLab') };
}

/** The tube to show for a scan: the server's, or until it answers, that of the phone's copy. */
export const tubeOfScan = (scan: Scan) => (isUnsent(scan) ? scan.seen : tubeIn(scan.answer));

export const CHECKING = { outcome: 'checking' } as const;

export type NewScan = Pick<Scan, 'key' | 'id' | 'at' | 'seen' | 'opener'>;

/**
 * Adds scans to the open box. A label that has yet to be received keeps its first time, and what
 * the agent said about it. `instead` names a scan that these put right.
 */
export function withScans({ boxId, scans }: ScanList, fresh: NewScan[], instead = ''): ScanList {
  const here = new Map(scans.filter(it => it.boxId === boxId).map(it => [it.id, it]));
  const top = (scans[0]?.place ?? 0) + fresh.length;
  const added = fresh.map((scan, index): Scan => {
    const earlier = here.get(scan.id) ?? here.get(instead);
    const now = { boxId, place: top - index, answer: CHECKING };
    if (earlier?.id === scan.id && isUnsent(earlier)) {
      return { ...earlier, seen: earlier.seen ?? scan.seen, ...now };
    }
    const { at, problem = null } =
      earlier && !('sampleId' in earlier.answer) ? earlier : { at: scan.at };
    const key = earlier?.id === scan.id ? earlier.key : scan.key;
    return { ...scan, key, at, problem, chosen: false, despite: [], ...now };
  });
  const replaced = new Set([...fresh.map(it => it.id), instead].map(code => here.get(code)));
  return { boxId, scans: [...added, ...scans.filter(scan => !replaced.has(scan))] };
}

function answered(scan: Scan, answer: Answer, opens: string[]): Scan {
  const tube = tubeIn(answer);
  return {
    ...scan,
    answer,
    boxId: scan.boxId ?? opens.find(id => id === tube?.boxId) ?? null,
    // A hold or a rejection waits for as long as there is no sample to make it on.
    problem: tube && !tube.booking ? null : scan.problem,
  };
}

/**
 * Takes in the server's answers. A scan that has changed since it was sent is not among them, and so
 * goes again. With no box open, the first tube that has one opens it, for itself and later scans.
 */
export function withAnswers(list: ScanList, answers: Map<Scan, Answer>, opens: string[]): ScanList {
  let opener: Scan | undefined;
  const scans = list.scans.map(scan => {
    const answer = answers.get(scan);
    const next = answer ? answered(scan, answer, opens) : scan;
    if (list.boxId === null && next.boxId !== scan.boxId) opener = next;
    return next;
  });
  const { boxId = list.boxId, at = Infinity } = opener ?? {};
  const placed = scans.map(it => (it.boxId === null && it.at >= at ? { ...it, boxId } : it));
  // A sample whose code was corrected may be scanned under both, and is still one tube.
  const tubeKey = (scan: Scan) =>
    'sampleId' in scan.answer ? `${scan.boxId} ${scan.answer.sampleId}` : scan.key;
  return { boxId, scans: uniqBy(placed, tubeKey) };
}
