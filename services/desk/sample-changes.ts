import { fromRefusal, type InputOf } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { reportCalls } from '@/lib/reports/contract';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { sampleCalls } from '@/lib/samples/contract';
import { asSeen, testsToReject } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import type { Session } from '@/services/session/session';

type Calls = typeof sampleCalls;

export type MoveInput = Omit<InputOf<Calls['move']>, 'requestId' | 'samples'> & {
  /** For rejecting only some tests of one sample. */
  testCodes?: string[];
};

/** Moves samples from how they stand here. `refused` names any that could not move. */
export async function moveSamples(
  { call }: Session,
  samples: Sample[],
  { testCodes, ...input }: MoveInput,
  requestId: string
) {
  const seen = samples.map(sample => ({
    id: sample.id,
    seen: sample.status,
    ...(testCodes && { testCodes }),
    ...(input.move === 'reject' && { seenTests: asSeen(testsToReject(sample, testCodes)) }),
  }));
  const answers = await call(sampleCalls.move, { ...input, requestId, samples: seen });
  const refusals = answers.filter(answer => answer !== null);
  const message = refusals.map(it => it.message).join('\n');
  return {
    moved: samples.filter((_, index) => !answers[index]),
    refused: refusals[0] && fromRefusal({ ...refusals[0], message }),
  };
}

export type Correction = InputOf<typeof reportCalls.editReported>;

/** A correction that was not made, because the published PDF at `path` does not fit it. */
export class ReportInDoubt extends AppError {
  readonly doubt: Question;
  readonly path: string;

  constructor(doubt: Question, path: string) {
    super(
      'invalid',
      'Its published report does not fit these details. Correct them from the sample.'
    );
    this.doubt = doubt;
    this.path = path;
  }
}

/** Throws `ReportInDoubt` until the correction carries the agent's answer to that doubt. */
export async function correctDetails({ call }: Session, correction: Correction) {
  const { needsReportCheck } = correction.answer
    ? { needsReportCheck: true }
    : await call(sampleCalls.edit, correction);
  if (!needsReportCheck) return { withdrawn: false };
  const { doubt, path, withdrawn } = await call(reportCalls.editReported, correction);
  if (doubt) throw new ReportInDoubt(doubt, path);
  return { withdrawn };
}

export const transferSample = ({ call }: Session, input: InputOf<Calls['transfer']>) =>
  call(sampleCalls.transfer, input);

export const withdrawReport = ({ call }: Session, input: InputOf<Calls['withdrawReport']>) =>
  call(sampleCalls.withdrawReport, input);
