import type { Work } from '@/functions/core/operation';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { moveSample } from '@/lib/samples/moves';

import { changeSamples } from './change-samples';

export const move: Work<typeof sampleCalls.move> = async (input, actor) => {
  const asked = new Map(input.samples.map(sample => [sample.id, sample]));
  const results = await changeSamples([...asked.keys()], {
    requestId: input.requestId,
    actor,
    decide: (sample, now) =>
      moveSample(sample, { ...input, seen: sample.status, ...asked.get(sample.id) }, now),
  });
  return input.samples.map(({ id }) => {
    const result = results.get(id);
    return result instanceof AppError ? toRefusal(result) : null;
  });
};
