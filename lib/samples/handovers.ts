import { sortBy } from 'es-toolkit/array/sortBy';

import type { Handover, HandoverKind, ReportPart } from './report-part';

export const HANDOVER_LABELS: Record<HandoverKind, string> = {
  send: 'Sent',
  download: 'Downloaded',
  print: 'Printed',
  by_hand: 'Given by hand',
};

export const MOST_HANDOVERS = 20;

export const reachesPatient = ({ kind }: Handover) => kind === 'send' || kind === 'by_hand';

/** Where a part stands with its patient, and the handover that makes it so. */
export type Delivery =
  /** The handover, if any, is a download or a print. */
  | { state: 'to_send'; handover: Handover | undefined }
  /** Taken back before it left the app. */
  | { state: 'withdrawn'; handover: undefined }
  /** `recalled`: it left, and was withdrawn. `outdated`: only an earlier version was delivered. */
  | { state: 'done' | 'recalled' | 'outdated' | 'wrong_mobile'; handover: Handover };

export function deliveryOf(part: ReportPart, mobile: string | null): Delivery {
  const weightiest = (some: Handover[]) => some.filter(reachesPatient).at(-1) ?? some.at(-1);
  if (part.withdrawnReason) {
    const handover = weightiest(part.handovers);
    return handover ? { state: 'recalled', handover } : { state: 'withdrawn', handover };
  }
  const current = part.handovers.filter(it => it.version === part.version);
  const last = current.filter(reachesPatient).at(-1);
  // With no number shown, the sender chose the recipient, and a new number does not fault that.
  const right = current.filter(it => (it.mobile ? it.mobile === mobile : it === last));
  const done = right.at(-1) ?? current.find(it => it.settled && it.at >= (last?.at ?? 0));
  if (done) return { state: 'done', handover: done };
  if (last) return { state: 'wrong_mobile', handover: last };
  const earlier = weightiest(part.handovers.filter(it => it.version < part.version));
  return earlier
    ? { state: 'outdated', handover: earlier }
    : { state: 'to_send', handover: current.at(-1) };
}

/** Something wrong is out there, and the client must put it right. */
export const isRecall = ({ state }: Delivery): boolean =>
  state === 'recalled' || state === 'outdated' || state === 'wrong_mobile';

const sameFact = (a: Handover, b: Handover) =>
  a.kind === b.kind && a.version === b.version && a.mobile === b.mobile;

/**
 * The handovers with one more, which may have happened before the others. Null if it only repeats
 * what the same user did. Past the limit, one goes that a later one stands for, or else the oldest.
 */
export function withHandover(handovers: Handover[], added: Handover): Handover[] | null {
  const repeated = handovers.find(it => sameFact(it, added) && it.actorId === added.actorId);
  const overtaken = reachesPatient(added) && repeated !== handovers.filter(reachesPatient).at(-1);
  if (repeated && !(overtaken && added.at > repeated.at)) return null;
  const all = sortBy([...handovers.filter(it => it !== repeated), added], ['version', 'at']);
  if (all.length <= MOST_HANDOVERS) return all;
  const spare = all.find((it, n) => !it.settled && all.slice(n + 1).some(b => sameFact(it, b)));
  return all.filter(it => it !== (spare ?? all[0]));
}
