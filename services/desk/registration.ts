import { fromRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { MAX_BATCH, sampleCalls, type Registered } from '@/lib/samples/contract';
import type { Registration } from '@/lib/samples/sample';
import { inBatches } from '@/services/session/in-batches';
import type { Session } from '@/services/session/session';

/** Small enough for a weak network, and for a progress bar that moves. */
export const SAMPLES_PER_CALL = 200;

/** Resolves to the new sample's id. */
export async function registerOne({ call }: Session, entry: Registration, requestId: string) {
  const [answer] = await call(sampleCalls.register, { requestId, samples: [entry] });
  if (answer?.outcome === 'refused') throw fromRefusal(answer.refusal);
  if (answer?.outcome === 'registered') return answer.sampleId;
  throw new AppError('conflict', `${entry.code} is already registered for this patient.`, 'code');
}

/**
 * Registers any number of samples, as a box for each account. Running it again adds only those that
 * are still missing. Each call is as large as the server takes, unless the link proves too weak.
 */
export async function registerManifest(
  { call }: Session,
  entries: Registration[],
  requestId: string,
  onProgress: (done: number) => void
) {
  const answers: Registered[] = [];
  await inBatches(entries, MAX_BATCH, async samples => {
    answers.push(...(await call(sampleCalls.register, { requestId, samples, isManifest: true })));
    onProgress(answers.length);
  });
  return answers;
}
