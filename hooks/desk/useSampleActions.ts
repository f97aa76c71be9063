import type { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Toast } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { fromRefusal } from '@/lib/contract/define';
import { sampleCalls } from '@/lib/contract/samples';
import { legalMoves } from '@/lib/samples/moves';
import type { Account } from '@/lib/schemas/account';
import type { Sample } from '@/lib/schemas/sample';
import { countOf } from '@/lib/text';
import { pushOf } from '@/services/session/session';

type MoveInput = Omit<z.input<typeof sampleCalls.move.input>, 'requestId' | 'samples'>;

const DONE: Record<MoveInput['move'], string> = {
  receive: 'received',
  hold: 'put on hold',
  release: 'released',
  reject: 'rejected',
};

/** Moves samples from the status that they have here. Any that cannot move are named. */
export function useMoveSamples(samples: Sample[]) {
  const { call } = useSession();
  const { toast } = useFeedback();
  return async (input: MoveInput, requestId: string) => {
    const seen = samples.map(({ id, status }) => ({ id, seen: status }));
    const answers = await call(sampleCalls.move, { ...input, requestId, samples: seen });
    const refusals = answers.filter(answer => answer !== null);
    const moved = samples.filter((_, index) => !answers[index]);
    if (moved.length > 0) {
      const which = moved.length === 1 ? moved[0]?.code : countOf(moved.length, 'sample');
      toast({ id: 'moved', title: `${which} ${DONE[input.move]}` });
    }
    if (refusals[0])
      throw fromRefusal({ ...refusals[0], message: refusals.map(it => it.message).join('\n') });
  };
}

const NOBODY_REMINDED: Toast = {
  tone: 'warning',
  title: 'Nobody was reminded',
  body: 'They have turned these notifications off.',
};

export function useRemind({ id, status }: Sample) {
  const session = useSession();
  const { toast } = useFeedback();
  return useAction(async () => {
    const told = await pushOf(session).send(null, status === 'on_hold' ? status : 'rejected', id);
    toast(told > 0 ? { title: `Reminded ${countOf(told, 'user')}` } : NOBODY_REMINDED);
  });
}

export function useTransfer({ id: sampleId, code, status, report }: Sample) {
  const { call } = useSession();
  const { toast, confirm } = useFeedback();
  const undo = legalMoves(status).includes('reject') ? 'reject it and ' : '';
  const message = [
    'That account will see this patient’s details. The first one loses the sample and its report.',
    report?.sharedVersion && 'The first has already downloaded or shared the report, so tell them.',
    `If it was registered for the wrong patient, ${undo}register it afresh instead.`,
  ]
    .filter(Boolean)
    .join('\n\n');
  return useAction(async ({ id: clientAccountId, name }: Account, requestId) => {
    if (!(await confirm({ title: `Move ${code} to ${name}?`, message, verb: 'Move' }))) return;
    await call(sampleCalls.transfer, { requestId, sampleId, clientAccountId });
    toast({ title: `${code} moved to ${name}` });
  });
}

export function useWithdrawReport({ id: sampleId, code }: Sample) {
  const { call } = useSession();
  const { toast } = useFeedback();
  return async (version: number, reason: string, requestId: string) => {
    await call(sampleCalls.withdrawReport, { requestId, sampleId, version, reason });
    toast({ title: `Report for ${code} withdrawn` });
  };
}
