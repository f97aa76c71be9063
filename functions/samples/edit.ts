import type { z } from 'zod';

import type { CheckedActor, Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import { currentReportPaths, withdrawReport } from '@/lib/reports/changes';
import { identityOf } from '@/lib/reports/patient-check/identity';
import type { sampleCalls } from '@/lib/samples/contract';
import { editDetails, newsOfEdit } from '@/lib/samples/edit-details';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { changeSample } from './change-samples';
import { planCopies } from './edit-copies';
import { readMenu } from './order';

/** What becomes of a published report whose patient or code is corrected. */
type ReportFate = 'fits' | 'keep' | 'withdraw' | 'undecided';

/** Corrects a sample and settles its report in one transaction. If that is undecided, nothing changes. */
export async function editSample(
  input: z.output<typeof sampleCalls.edit.input>,
  actor: CheckedActor,
  fateOfReport: (edited: Sample) => ReportFate
) {
  const { requestId, sampleId, details, code, collectedAt, seenVersion } = input;
  const orderTests = await readMenu(details.testCodes);
  const plan = { fate: 'fits' as ReportFate, updateCopies: () => {} };
  const { sample, changed } = await changeSample(sampleId, {
    requestId,
    actor,
    async decide(current, _now, tx) {
      const finished = current.status === 'report_ready' || current.status === 'rejected';
      if (input.onlyIfOpen && finished) throw new AppError('conflict');
      if (current.detailsVersion !== seenVersion) throw new AppError('conflict');
      const tests = orderTests(details.testCodes, current.tests);
      const change = editDetails(current, { ...details, code, collectedAt }, tests);
      const edited = { ...current, ...change?.set };
      const atStake =
        currentReportPaths(current).length > 0 && identityOf(edited) !== identityOf(current);
      plan.updateCopies = await planCopies(tx, current, edited);
      plan.fate = atStake ? fateOfReport(edited) : 'fits';
      if (!change || plan.fate === 'undecided') return null;
      // Its news must not ask for another send of the report that is about to be withdrawn.
      if (plan.fate === 'withdraw') {
        return { ...change, news: newsOfEdit(current, { ...edited, awaitsCorrection: true }) };
      }
      return plan.fate === 'keep'
        ? { ...change, event: { ...change.event, confirmedByAgent: true } }
        : change;
    },
    andThen: edited =>
      plan.fate === 'withdraw'
        ? withdrawReport(edited, reportOf(edited)?.version ?? 0, NO_LONGER_MATCHES)
        : null,
    alsoWrite(_tx, before, after) {
      if (before.detailsVersion !== after.detailsVersion) plan.updateCopies();
    },
  });
  return { sample, undecided: !changed && plan.fate === 'undecided' };
}

/** This function cannot read a PDF, so it leaves a correction that needs one read to `editReported`. */
export const edit: Work<typeof sampleCalls.edit> = async (input, actor) => {
  const { undecided } = await editSample(input, actor, () => 'undecided');
  return { needsReportCheck: undecided };
};
