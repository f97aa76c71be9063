import { differenceWith } from 'es-toolkit/array/differenceWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import type { LastingAct } from '@/lib/lasting-act';

import { firstIdOf, stands } from './critical';
import { storedDetails } from './patient-details';
import { isListedReason } from './reasons';
import type { ReportPart } from './report-part';
import type { Sample } from './sample';

/** What a correction puts right about a patient and their tube. Urgency belongs to the order. */
export const correctableSchema = z
  .object({ ...storedDetails, code: z.string(), collectedAt: z.number() })
  .omit({ urgent: true });

export type Correctable = z.infer<typeof correctableSchema>;

export const fieldsThatDiffer = (a: Correctable, b: Correctable) =>
  correctableSchema.keyof().options.filter(field => a[field] !== b[field]);

/** A PDF that a wrong one replaced may show the same results, and a backup can have it in use. */
const faultedBefore = ({ earlier, withdrawnReason }: ReportPart) =>
  earlier.filter(
    ({ version }) => withdrawnReason || earlier.some(it => it.wrong && it.version >= version)
  );

/** Each PDF that was withdrawn or corrected, and each critical result that was retracted. */
export function retractionsOn({ id, parts, criticals }: Sample): LastingAct[] {
  const report = (version: number, reason: string | null): LastingAct => ({
    ...{ kind: 'report', id, version },
    // A typed reason can name the patient.
    reason: reason && isListedReason(reason) ? reason : null,
  });
  return [
    ...parts.filter(it => it.withdrawnReason).map(it => report(it.version, it.withdrawnReason)),
    ...parts.flatMap(part => faultedBefore(part).map(it => report(it.version, null))),
    ...criticals
      .filter(it => !stands(it))
      .map((it): LastingAct => ({ kind: 'critical', id, criticalId: firstIdOf(it) })),
  ];
}

export const moveOf = ({ id, clientAccountId }: Sample): LastingAct => ({
  kind: 'move',
  id,
  accountId: clientAccountId,
});

/** What one change did that must outlast a restore. Most do nothing of the kind. */
export function actsBetween(before: Sample, after: Sample): LastingAct[] {
  const { id, detailsVersion } = after;
  const fields = fieldsThatDiffer(before, after);
  const acts = differenceWith(retractionsOn(after), retractionsOn(before), isEqual);
  if (fields.length > 0) acts.push({ kind: 'correction', id, detailsVersion, fields });
  if (before.clientAccountId !== after.clientAccountId) acts.push(moveOf(after));
  return acts;
}
