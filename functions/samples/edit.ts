import type { Work } from '@/functions/core/operation';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { editDetails } from '@/lib/samples/edit-details';

import { changeSample } from './change-samples';
import { readMenu } from './order';

export const edit: Work<typeof sampleCalls.edit> = async (input, actor) => {
  const { requestId, sampleId, details, seenVersion } = input;
  const orderTests = await readMenu(details.testCodes);
  await changeSample(sampleId, {
    requestId,
    actor,
    decide(sample) {
      const finished = sample.status === 'report_ready' || sample.status === 'rejected';
      if (input.onlyIfOpen && finished) throw new AppError('conflict');
      if (sample.detailsVersion !== seenVersion) throw new AppError('conflict');
      return editDetails(sample, details, orderTests(details.testCodes, sample.tests));
    },
  });
};
