import type { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { fromRefusal } from '@/lib/contract/define';
import { sampleCalls } from '@/lib/contract/samples';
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

export function useStaffActions(sample: Sample) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const { id: sampleId, code, status, report } = sample;

  const remind = useAction(async () => {
    const told = await pushOf(session).send(
      null,
      status === 'on_hold' ? status : 'rejected',
      sampleId
    );
    toast(
      told > 0
        ? { title: `Reminded ${countOf(told, 'user')}` }
        : {
            title: 'Nobody was reminded',
            body: 'They have turned these notifications off.',
            tone: 'warning',
          }
    );
  });

  const transfer = useAction(async (account: Account, requestId) => {
    const agreed = await confirm({
      title: `Move ${code} to ${account.name}?`,
      message: `The first account will lose this sample, its report and its notifications.${report?.sharedVersion ? ' It has already downloaded or shared the report, so speak to them too.' : ''}`,
      verb: 'Move',
    });
    if (!agreed) return;
    await session.call(sampleCalls.transfer, { requestId, sampleId, clientAccountId: account.id });
    toast({ title: `${code} moved to ${account.name}` });
  });

  async function withdraw(version: number, reason: string, requestId: string) {
    await session.call(sampleCalls.withdrawReport, {
      requestId,
      sampleId,
      version,
      reason,
    });
    toast({ title: `Report for ${code} withdrawn` });
  }

  return { remind, transfer, withdraw };
}
