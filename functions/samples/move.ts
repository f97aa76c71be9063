import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { sampleCalls, Scanned } from '@/lib/samples/contract';
import { moveSample, MOVES } from '@/lib/samples/moves';
import { sampleCodeSchema } from '@/lib/samples/sample';

import { changeSamples } from './change-samples';
import { lookUpCodes } from './records';

export const move: Work<typeof sampleCalls.move> = async (input, actor) => {
  const seen = new Map(input.samples.map(sample => [sample.id, sample.seen]));
  const results = await changeSamples([...seen.keys()], {
    requestId: input.requestId,
    actor,
    decide: (sample, now) =>
      moveSample(sample, { ...input, seen: seen.get(sample.id) ?? sample.status }, now),
  });
  return input.samples.map(({ id }) => {
    const result = results.get(id);
    return result instanceof AppError ? toRefusal(result) : null;
  });
};

export const receiveByCode: Work<typeof sampleCalls.receiveByCode> = async (input, actor) => {
  const codes = input.codes.map(scanned => sampleCodeSchema.safeParse(scanned).data ?? '');
  const ids = await lookUpCodes(db, codes.filter(Boolean));
  const results = await changeSamples([...ids.values()], {
    requestId: input.requestId,
    actor,
    decide: (sample, now) =>
      MOVES.receive.from.includes(sample.status)
        ? moveSample(sample, { move: 'receive', seen: sample.status }, now)
        : null,
  });
  return codes.map((code, position): Scanned => {
    const result = results.get(ids.get(code) ?? '');
    if (!result || result instanceof AppError) return { outcome: 'unknown' };
    const { id: sampleId, patientName, status } = result.sample;
    const fresh = result.changed && codes.indexOf(code) === position;
    const stopped = status === 'on_hold' || status === 'rejected';
    return { sampleId, patientName, outcome: stopped ? status : fresh ? 'received' : 'already' };
  });
};
