import { pickBy } from 'es-toolkit/object/pickBy';

import type { Change } from './change';
import { editDetails } from './edit-details';
import { patientOf } from './patient-details';
import type { Sample } from './sample';
import { withCodeCorrected } from './sample-event';

/** The fields in which a linked sample names this one, once its code is corrected. */
export const withLinksCorrected = (other: Sample, before: Sample, { id, code }: Sample) => ({
  timeline: withCodeCorrected(other.timeline, before.code, code),
  ...(other.replaces?.id === id && { replaces: { id, code } }),
  ...(other.replacedBy?.id === id && { replacedBy: { id, code } }),
  ...(other.followsId === id && { tubeLabel: code }),
});

/** One tube is one draw from one patient, so a correction of either holds for its other samples. */
export function editSameTube(other: Sample, before: Sample, after: Sample): Change | null {
  const corrected = pickBy(
    { ...patientOf(after), collectedAt: after.collectedAt },
    // Urgency belongs to the tests, which each sample has its own of.
    (value, field) => field !== 'urgent' && value !== before[field]
  );
  const links = withLinksCorrected(other, before, after);
  const details = { ...patientOf(other), ...corrected, testCodes: other.testCodes };
  const change = editDetails({ ...other, ...links }, details, other.tests);
  return change && { ...change, set: { ...links, ...change.set } };
}
