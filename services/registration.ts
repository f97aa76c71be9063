import { sampleCalls, type Registered } from '@/lib/contract/samples';
import { inGroupsOf } from '@/lib/lists';
import type { Registration } from '@/lib/schemas/sample';

import type { Session } from './session/session';

/** Small enough for a weak network, and for a progress bar that moves. */
const SAMPLES_PER_CALL = 200;

/** Registers any number of samples. Running it again adds only those that are still missing. */
export async function registerMany(
  { call }: Session,
  entries: Registration[],
  requestId: string,
  onProgress: (done: number) => void
) {
  const answers: Registered[] = [];
  for (const samples of inGroupsOf(SAMPLES_PER_CALL, entries)) {
    answers.push(...(await call(sampleCalls.register, { requestId, samples })));
    onProgress(answers.length);
  }
  return answers;
}
