import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { Handover, HandoverKind, ReportPart } from './report-part';
import type { Sample } from './sample';

export const HANDOVER_LABELS: Record<HandoverKind, string> = {
  send: 'Sent',
  download: 'Downloaded',
  print: 'Printed',
  by_hand: 'Given by hand',
};

export const MOST_HANDOVERS = 20;

export const reachesPatient = ({ kind }: Handover) => kind === 'send' || kind === 'by_hand';

/** The latest that reached the patient, or else the latest of all. */
export const weightiest = (handovers: Handover[]) =>
  handovers.filter(reachesPatient).at(-1) ?? handovers.at(-1);

/** Where a part stands with its patient, and the handover that makes it so. */
export type Delivery =
  /** The handover, if any, is a download or a print. */
  | { state: 'to_send'; handover: Handover | undefined }
  /** Taken back before it left the app. */
  | { state: 'withdrawn'; handover: undefined }
  /** `recalled`: it left, and was withdrawn. `outdated`: only an earlier version was delivered. */
  | { state: 'done' | 'recalled' | 'outdated' | 'wrong_mobile'; handover: Handover };

export function deliveryOf(part: ReportPart, mobile: string | null): Delivery {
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

type Reported = Pick<Sample, 'parts' | 'patientMobile'>;

/** `resend` means that something wrong is out there, which the client must put right. */
export function reportAttention({ parts, patientMobile }: Reported): 'resend' | 'to_send' | null {
  const states = parts.map(part => deliveryOf(part, patientMobile).state);
  if (states.some(it => ['recalled', 'outdated', 'wrong_mobile'].includes(it))) return 'resend';
  return states.includes('to_send') ? 'to_send' : null;
}

export const mobilesSentTo = (handovers: Handover[]): string[] =>
  uniq(handovers.flatMap(it => it.mobile ?? []));

/** The numbers that a report was sent for, other than the one that the patient has now. */
export const sentToOtherMobiles = ({ parts, patientMobile }: Reported): string[] =>
  mobilesSentTo(parts.flatMap(part => part.handovers)).filter(it => it !== patientMobile);

const sameFact = (a: Handover, b: Handover) =>
  a.kind === b.kind && a.version === b.version && a.mobile === b.mobile;

/**
 * The handovers with one more, which may have happened before the others. Of what one user repeats,
 * the latest is kept. Past the limit, one goes that a later one stands for, or else the oldest.
 */
export function withHandover(handovers: Handover[], added: Handover): Handover[] {
  const all = sortBy([...handovers, added], ['version', 'at']);
  const repeated = (alike: typeof sameFact) =>
    all.find((it, n) => !it.settled && all.slice(n + 1).some(later => alike(it, later)));
  const spare =
    repeated((a, b) => sameFact(a, b) && a.actorId === b.actorId) ??
    (all.length > MOST_HANDOVERS && (repeated(sameFact) ?? all[0]));
  return all.filter(it => it !== spare);
}
