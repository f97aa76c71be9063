import { openRequests } from './client-request';
import { openCriticals } from './critical';
import { partsToSend, reportAttention, voidRecalls } from './handovers';
import type { Sample } from './sample';
import { lateAt } from './turnaround';

const hasRejection = ({ tests }: Sample) => tests.some(test => test.state === 'rejected');

/** The most pressing thing that the client has to do. */
function attentionOf(sample: Sample): Sample['attention'] {
  if (sample.status === 'on_hold' && !sample.holdAnswered) return 'on_hold';
  const report = reportAttention(sample);
  if (report !== 'resend' && hasRejection(sample) && !sample.resolved) return 'rejected';
  return voidRecalls(sample).length > 0 ? 'resend' : report;
}

/** What lists and counts ask a sample for. Whoever changes a sample must store these again. */
export const summaryOf = (sample: Sample) => ({
  lateAt: lateAt(sample),
  attention: attentionOf(sample),
  holdAnswered: sample.status === 'on_hold' && sample.holdAnswered,
  awaitsCorrection: sample.tests.some(test => test.state === 'withdrawn'),
  // A hold may be about who the patient is.
  toSend: sample.status !== 'on_hold' && partsToSend(sample).length > 0,
  hasProblem: sample.status === 'on_hold' || hasRejection(sample),
  criticalAt: openCriticals(sample)[0]?.raisedAt ?? null,
  askedAt: openRequests(sample)[0]?.askedAt ?? null,
});
