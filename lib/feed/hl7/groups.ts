import { checkOrderCount } from '../reading/by-sample';

import { NO_SEGMENT, type Segment } from './segments';

export interface Tube {
  spm: Segment;
  containers: Segment[];
}

/** An order with all that belongs to it. A message about tubes or a document alone has no OBR. */
export interface Order {
  orc: Segment;
  obr: Segment;
  tubes: Tube[];
  /** Its OBX, NTE, TQ1 and TXA. */
  others: Segment[];
}

export const named = (segments: Segment[], name: string) => segments.filter(it => it.name === name);

export const firstNamed = (segments: Segment[], name: string) =>
  segments.find(it => it.name === name) ?? NO_SEGMENT;

/** Starts a run at each segment of this name. Whatever comes before the first belongs to the first. */
export function runsFrom(segments: Segment[], name: string): Segment[][] {
  const runs: Segment[][] = [[]];
  let seen = 0;
  for (const segment of segments) {
    if (segment.name === name && seen++ > 0) runs.push([]);
    runs.at(-1)!.push(segment);
  }
  return runs;
}

/** Of these, the name that comes first in the message, and so opens each group. */
const leader = (segments: Segment[], ...names: string[]) =>
  segments.find(it => names.includes(it.name))?.name;

function tubesIn(segments: Segment[]): Tube[] {
  const own = segments.filter(it => it.name === 'SPM' || it.name === 'SAC');
  return (own[0] ? runsFrom(own, own[0].name) : []).map(run => ({
    spm: firstNamed(run, 'SPM'),
    containers: named(run, 'SAC'),
  }));
}

/** ORC comes before its OBR or, in OUL, after it. It may be left out, or given once for several. */
function ordersIn(segments: Segment[], orcFollows: boolean): Order[] {
  const runs = orcFollows ? runsFrom(segments, 'OBR') : runsFrom(segments, 'ORC');
  return runs.flatMap(run =>
    runsFrom(run, 'OBR').map(own => ({
      orc: firstNamed(run, 'ORC'),
      obr: firstNamed(own, 'OBR'),
      tubes: tubesIn(own),
      others: own,
    }))
  );
}

/** One patient's orders. Systems depart from their message type's layout, so the order of segments decides. */
export function ordersOf(segments: Segment[]): Order[] {
  for (const name of ['ORC', 'OBR', 'SPM', 'SAC']) checkOrderCount(named(segments, name).length);
  const orcFollows = leader(segments, 'ORC', 'OBR') === 'OBR';
  const first = leader(segments, 'SPM', 'SAC', 'ORC', 'OBR');
  if (first !== 'SPM' && first !== 'SAC') return ordersIn(segments, orcFollows);
  return runsFrom(segments, first).flatMap(run => {
    const tubes = tubesIn(run);
    return ordersIn(run, orcFollows).map(order => ({ ...order, tubes }));
  });
}
