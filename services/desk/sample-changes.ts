import { fromRefusal, type InputOf } from '@/lib/contract';
import { sampleCalls } from '@/lib/samples/contract';
import type { Sample } from '@/lib/samples/sample';
import type { Session } from '@/services/session/session';

type Calls = typeof sampleCalls;

export type MoveInput = Omit<InputOf<Calls['move']>, 'requestId' | 'samples'>;

/** Moves samples from the status that they have here. `refused` names any that could not move. */
export async function moveSamples(
  { call }: Session,
  samples: Sample[],
  input: MoveInput,
  requestId: string
) {
  const seen = samples.map(({ id, status }) => ({ id, seen: status }));
  const answers = await call(sampleCalls.move, { ...input, requestId, samples: seen });
  const refusals = answers.filter(answer => answer !== null);
  const message = refusals.map(it => it.message).join('\n');
  return {
    moved: samples.filter((_, index) => !answers[index]),
    refused: refusals[0] && fromRefusal({ ...refusals[0], message }),
  };
}

export const correctDetails = ({ call }: Session, input: InputOf<Calls['edit']>) =>
  call(sampleCalls.edit, input);

export const transferSample = ({ call }: Session, input: InputOf<Calls['transfer']>) =>
  call(sampleCalls.transfer, input);

export const withdrawReport = ({ call }: Session, input: InputOf<Calls['withdrawReport']>) =>
  call(sampleCalls.withdrawReport, input);
