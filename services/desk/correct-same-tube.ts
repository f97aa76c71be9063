import { pickBy } from 'es-toolkit/object/pickBy';

import { patientOf } from '@/lib/samples/patient-details';
import { sampleDetailsSchema, type Sample } from '@/lib/samples/sample';
import type { Session } from '@/services/session/session';

import { correctDetails, type Correction } from './sample-changes';

/**
 * Makes a correction of the patient on the other samples from the same tube too. Resolves to those
 * that the agent must correct themselves, as when a report no longer fits.
 */
export async function correctSameTube(
  session: Session,
  others: Sample[],
  { details, collectedAt, requestId }: Correction,
  before: Sample
) {
  // Urgency belongs to the tests, which each sample has its own of.
  const changed = pickBy(
    patientOf(sampleDetailsSchema.parse(details)),
    (value, field) => field !== 'urgent' && value !== before[field]
  );
  if (Object.keys(changed).length === 0 && !collectedAt) return [];
  const outcomes = await Promise.allSettled(
    others.map(other =>
      correctDetails(session, {
        requestId,
        sampleId: other.id,
        seenVersion: other.detailsVersion,
        details: { ...patientOf(other), ...changed, testCodes: other.testCodes },
        ...(collectedAt && { collectedAt }),
      })
    )
  );
  return others.filter((_, n) => outcomes[n]?.status === 'rejected');
}
