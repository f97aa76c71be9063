import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import type { z } from 'zod';

import { db, MOST_IN_VALUES } from '@/functions/core/firestore';
import type { CheckedActor } from '@/functions/core/operation';
import { cleanSampleCode, looseCode, looseReadings } from '@/lib/codes';
import { AppError } from '@/lib/errors';
import type { sampleCalls } from '@/lib/samples/contract';
import { recordArrivalAt } from '@/lib/samples/moves';
import { sampleCodeSchema, sampleSchema } from '@/lib/samples/sample';
import { scanOutcome, tubeOf, type Scanned } from '@/lib/samples/scanned';
import { readKnown } from '@/lib/stored';

import { changeSamples } from './change-samples';
import { lookUpCodes } from './records';

export async function samplesLike(codes: string[]) {
  const pages = await Promise.all(
    chunk(uniq(codes.flatMap(looseReadings)), MOST_IN_VALUES).map(group =>
      db.collection('samples').where('looseCode', 'in', group).get()
    )
  );
  return pages.flatMap(page => readKnown(sampleSchema, page.docs));
}

/**
 * `known` has the sample ids of codes that this request has just looked up. One that has gone stale
 * does no harm, since a sample is received only if it still has the code.
 */
export async function receiveByCode(
  input: z.output<typeof sampleCalls.receiveByCode.input>,
  actor: CheckedActor,
  known = new Map<string, string>()
): Promise<Scanned[]> {
  const codes = input.codes.map(cleanSampleCode);
  const unknown = codes.filter(
    code => !known.has(code) && sampleCodeSchema.safeParse(code).success
  );
  const ids = new Map([
    ...[...known].filter(([code]) => codes.includes(code)),
    ...(await lookUpCodes(db, unknown)),
  ]);
  const [results, similar] = await Promise.all([
    changeSamples([...ids.values()], {
      requestId: input.requestId,
      actor,
      decide(sample, now) {
        const position = codes.indexOf(sample.code);
        return position < 0 ? null : recordArrivalAt(sample, input.times?.[position], now);
      },
    }),
    samplesLike(codes.filter(code => !ids.has(code))),
  ]);

  function answerWithoutSample(code: string): Scanned {
    const readings = looseReadings(code);
    const offers = similar
      .filter(it => actor.reaches(it.clientAccountId) && readings.includes(looseCode(it.code)))
      .sort((one, other) => one.code.localeCompare(other.code))
      .map(tubeOf);
    return offers.length > 0 ? { outcome: 'similar', offers } : { outcome: 'unknown' };
  }

  return codes.map((code, position): Scanned => {
    const result = results.get(ids.get(code) ?? '');
    if (!result || result instanceof AppError) return answerWithoutSample(code);
    // A sample keeps a code that a report went out under, but this tube may be its true owner's.
    if (result.sample.code !== code) return { outcome: 'similar', offers: [tubeOf(result.sample)] };
    const byThisScan = result.changed && codes.indexOf(code) === position;
    return {
      ...tubeOf(result.sample),
      outcome: scanOutcome(result.sample, byThisScan, Date.now()),
    };
  });
}
