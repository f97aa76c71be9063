import type { z } from 'zod';

import type { CheckedActor, Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import { withdrawReport } from '@/lib/reports/changes';
import { identityOf } from '@/lib/reports/patient-check/identity';
import type { sampleCalls } from '@/lib/samples/contract';
import { editDetails, newsOfEdit } from '@/lib/samples/edit-details';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { currentParts, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { changeSample } from './change-samples';
import { planCopies } from './edit-copies';
import { readMenu } from './order';

/** What becomes of a published part whose patient or code is corrected. */
type ReportFate = 'fits' | 'keep' | 'withdraw' | 'undecided';

/** Corrects a sample and settles every part in one transaction. If one is undecided, nothing changes. */
export async function editSample(
  input: z.output<typeof sampleCalls.edit.input>,
  actor: CheckedActor,
  fateOfPart: (edited: Sample, part: ReportPart) => ReportFate
) {
  const { requestId, sampleId, details, code, collectedAt, seenVersion } = input;
  const orderTests = await readMenu(details.testCodes);
  const plan = { fates: new Map<number, ReportFate>(), updateCopies: () => {} };
  const partsTo = (fate: ReportFate, of: Sample) =>
    currentParts(of).filter(part => plan.fates.get(part.version) === fate);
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
      const atStake = identityOf(edited) === identityOf(current) ? [] : currentParts(current);
      plan.updateCopies = await planCopies(tx, current, edited);
      plan.fates = new Map(atStake.map(part => [part.version, fateOfPart(edited, part)]));
      if (!change || partsTo('undecided', current).length > 0) return null;
      // Its news must not ask for another send of a part that is about to be withdrawn.
      const leaving = partsTo('withdraw', current);
      const parts = current.parts.map(part =>
        leaving.includes(part) ? { ...part, withdrawnReason: NO_LONGER_MATCHES } : part
      );
      const vouched = partsTo('keep', current).length > 0 && { confirmedByAgent: true };
      return {
        ...change,
        event: { ...change.event, ...vouched },
        ...(leaving.length > 0 && {
          news: newsOfEdit({ ...current, parts }, { ...edited, parts }),
        }),
      };
    },
    andThen(edited) {
      const [part] = partsTo('withdraw', edited);
      return part ? withdrawReport(edited, part.version, NO_LONGER_MATCHES) : null;
    },
    alsoWrite(_tx, before, after) {
      if (before.detailsVersion !== after.detailsVersion) plan.updateCopies();
    },
  });
  return { sample, undecided: changed ? undefined : partsTo('undecided', sample)[0] };
}

/** This function cannot read a PDF, so it leaves a correction that needs one read to `editReported`. */
export const edit: Work<typeof sampleCalls.edit> = async (input, actor) => {
  const { undecided } = await editSample(input, actor, () => 'undecided');
  return { needsReportCheck: Boolean(undecided) };
};
