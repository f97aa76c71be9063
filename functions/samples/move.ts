import type { Work } from '@/functions/core/operation';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { moveSample, receiveIfArrived } from '@/lib/samples/moves';

import { changeSamples } from './change-samples';

export const move: Work<typeof sampleCalls.move> = async (input, actor) => {
  const seen = new Map(input.samples.map(sample => [sample.id, sample.seen]));
  const results = await changeSamples([...seen.keys()], {
    requestId: input.requestId,
    actor,
    decide: (sample, now) =>
      moveSample(sample, { ...input, seen: seen.get(sample.id) ?? sample.status }, now),
    andThen: receiveIfArrived,
  });
  return input.samples.map(({ id }) => {
    const result = results.get(id);
    return result instanceof AppError ? toRefusal(result) : null;
  });
};
