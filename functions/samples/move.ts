import type { Work } from '@/functions/core/operation';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { checkMove, moveSample, recordArrivalAt } from '@/lib/samples/moves';

import { changeSamples } from './change-samples';

export const move: Work<typeof sampleCalls.move> = async (input, actor) => {
  const asked = new Map(input.samples.map(sample => [sample.id, sample]));
  const results = await changeSamples([...asked.keys()], {
    requestId: input.requestId,
    actor,
    decide(sample, now) {
      const request = { ...input, seen: sample.status, ...asked.get(sample.id) };
      if (input.move !== 'receive') return moveSample(sample, request, now);
      checkMove(sample, request);
      return recordArrivalAt(sample, request.receivedAt, now);
    },
  });
  return input.samples.map(({ id }) => {
    const result = results.get(id);
    return result instanceof AppError ? toRefusal(result) : null;
  });
};
