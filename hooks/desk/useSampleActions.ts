import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Toast } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import type { Account } from '@/lib/people/account';
import { legalMoves } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';
import { countOf } from '@/lib/text';
import {
  moveSamples,
  transferSample,
  withdrawReport,
  type MoveInput,
} from '@/services/desk/sample-changes';
import { pushOf } from '@/services/session/session';

const DONE: Record<MoveInput['move'], string> = {
  receive: 'received',
  hold: 'put on hold',
  release: 'released',
  reject: 'rejected',
};

export function useMoveSamples(samples: Sample[]) {
  const session = useSession();
  const { toast } = useFeedback();
  return async (input: MoveInput, requestId: string) => {
    const { moved, refused } = await moveSamples(session, samples, input, requestId);
    if (moved.length > 0) {
      const which = moved.length === 1 ? moved[0]?.code : countOf(moved.length, 'sample');
      toast({ id: 'moved', title: `${which} ${DONE[input.move]}` });
    }
    if (refused) throw refused;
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

export function useTransfer({ id: sampleId, code, status, parts }: Sample) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const undo = legalMoves(status).includes('reject') ? 'reject it and ' : '';
  const message = [
    'That account will see this patient’s details, but no notes or typed reasons. The first one loses the sample and its report, and is told so.',
    parts.some(part => part.handovers.length > 0) &&
      'The report has already left the first account, which will be asked to recall it.',
    `If it was registered for the wrong patient, ${undo}register it afresh instead.`,
  ]
    .filter(Boolean)
    .join('\n\n');
  return useAction(async ({ id: clientAccountId, name }: Account, requestId) => {
    if (!(await confirm({ title: `Move ${code} to ${name}?`, message, verb: 'Move' }))) return;
    await transferSample(session, { requestId, sampleId, clientAccountId });
    toast({ title: `${code} moved to ${name}` });
  });
}

export function useWithdrawReport({ id: sampleId, code }: Sample) {
  const session = useSession();
  const { toast } = useFeedback();
  return async (version: number, reason: string, requestId: string) => {
    await withdrawReport(session, { requestId, sampleId, version, reason });
    toast({ title: `Report for ${code} withdrawn` });
  };
}
