import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import {
  testsOfPart,
  withPart,
  type Handover,
  type HandoverKind,
  type ReportPart,
} from './report-part';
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
  /** `recalled`: it left, and was withdrawn. `outdated`: a version left that was since corrected. */
  | { state: 'done' | 'recalled' | 'outdated' | 'wrong_mobile'; handover: Handover };

/** Whether that version was wrong, and no sound one on its tests has reached the patient since. */
function isStillWrong({ earlier, handovers }: ReportPart, version: number): boolean {
  const wrong = earlier.find(it => it.version === version && it.wrong);
  if (!wrong) return false;
  const putRight = earlier
    .filter(it => !it.wrong && it.version > version)
    .filter(it => handovers.some(one => one.version === it.version && reachesPatient(one)))
    .flatMap(it => it.testCodes);
  return !wrong.testCodes.every(code => putRight.includes(code));
}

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
  const earlier = weightiest(part.handovers.filter(it => isStillWrong(part, it.version)));
  return earlier
    ? { state: 'outdated', handover: earlier }
    : { state: 'to_send', handover: current.at(-1) };
}

type Reported = Pick<Sample, 'parts' | 'tests' | 'patientMobile'>;

/** A part whose tests were all rejected will never be corrected, and the rejection speaks for it. */
export const deliveries = (sample: Reported) =>
  sample.parts
    .filter(part => testsOfPart(sample, part).length > 0)
    .map(part => ({ part, ...deliveryOf(part, sample.patientMobile) }));

/** The parts that the patient should get. A preliminary one can be sent, but is not asked for. */
export const partsToSend = (sample: Reported): ReportPart[] =>
  deliveries(sample)
    .filter(({ part, state }) =>
      state === 'to_send' ? !part.preliminary : state === 'outdated' || state === 'wrong_mobile'
    )
    .map(it => it.part);

/** The parts of which something wrong is out there, each with what is wrong. */
export const recallsOf = (sample: Reported) =>
  deliveries(sample).filter(it => ['recalled', 'outdated', 'wrong_mobile'].includes(it.state));

/** Parts that left the app before their tests were rejected. No correction will follow. */
export const voidParts = (sample: Reported): ReportPart[] =>
  sample.parts.filter(
    part =>
      part.withdrawnReason &&
      part.handovers.length > 0 &&
      testsOfPart(sample, part).length === 0 &&
      sample.tests.some(test => test.state === 'rejected' && part.testCodes.includes(test.code))
  );

/** Those of them that nobody has taken back. A redraw does not: the patient still has the PDF. */
export const voidRecalls = (sample: Reported): ReportPart[] =>
  voidParts(sample).filter(part => part.handovers.some(it => !it.takenBack));

/** The sample's parts, with every copy of a void one marked or unmarked. */
export const withVoidMarked = (sample: Reported, takenBack: boolean): ReportPart[] =>
  voidParts(sample)
    .map(part => ({ ...part, handovers: part.handovers.map(it => ({ ...it, takenBack })) }))
    .reduce(withPart, sample.parts);

/** `resend` means that something wrong is out there, which the client must put right. */
export function reportAttention(sample: Reported): 'resend' | 'to_send' | null {
  if (recallsOf(sample).length > 0) return 'resend';
  return partsToSend(sample).length > 0 ? 'to_send' : null;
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
