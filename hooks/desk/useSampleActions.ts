import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Toast } from '@/contexts/FeedbackContext';
import { useSameTube } from '@/hooks/samples/useLinkedSamples';
import { useAction } from '@/hooks/useAction';
import { keepsResults } from '@/lib/desk/rejection';
import type { Account } from '@/lib/people/account';
import { isWhole, partName } from '@/lib/reports/part-names';
import { openProblems } from '@/lib/samples/follow-ups';
import { testsToReject } from '@/lib/samples/moves';
import { canCancelSample } from '@/lib/samples/order-changes';
import { withOverlapping, type ReportPart } from '@/lib/samples/report-part';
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
      const { move, testCodes } = input;
      const inPart =
        move === 'reject' &&
        (testCodes || moved.some(it => keepsResults(it) || it.status === 'report_ready'));
      const tests = moved.flatMap(sample => testsToReject(sample, testCodes));
      const what = inPart ? `${countOf(tests.length, 'test')} of ${which}` : which;
      toast({ id: 'moved', title: `${what} ${DONE[move]}` });
    }
    if (refused) throw refused;
  };
}

const NOBODY_REMINDED: Toast = {
  tone: 'warning',
  title: 'Nobody was reminded',
  body: 'They have turned these notifications off.',
};

export function useRemind(sample: Sample) {
  const session = useSession();
  const { toast } = useFeedback();
  return useAction(async () => {
    const told = await pushOf(session).send(null, openProblems(sample)[0] ?? 'rejected', sample.id);
    toast(told > 0 ? { title: `Reminded ${countOf(told, 'user')}` } : NOBODY_REMINDED);
  });
}

export function useTransfer(sample: Sample) {
  const { id: sampleId, code, parts } = sample;
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const sameTube = useSameTube(sample)
    .map(it => it.code)
    .join(' and ');
  const undo = canCancelSample(sample) ? 'cancel it and ' : '';
  const message = [
    'That account will see this patient’s details, but no notes or typed reasons. The first one loses the sample and its report, and is told so.',
    sameTube && `${sameTube}, on the same tube, will move with it.`,
    parts.some(part => part.handovers.length > 0) &&
      'The report has already left the first account, which will be asked to recall it.',
    `If it was registered for the wrong patient, ${undo}register it afresh instead.`,
  ]
    .filter(Boolean)
    .join('\n\n');
  const move = useAction(async ({ id: clientAccountId, name }: Account, requestId) => {
    await transferSample(session, { requestId, sampleId, clientAccountId });
    toast({ title: `${code} moved to ${name}` });
  });
  async function run(account: Account) {
    const title = `Move ${code} to ${account.name}?`;
    if (await confirm({ title, message, verb: 'Move' })) await move.run(account);
  }
  return { run, busy: move.busy };
}

export function useWithdrawReport(sample: Sample) {
  const { id: sampleId, code } = sample;
  const session = useSession();
  const { toast } = useFeedback();
  return async (part: ReportPart, reason: string, requestId: string) => {
    await withdrawReport(session, { requestId, sampleId, version: part.version, reason });
    const gone = { testCodes: withOverlapping(sample, part).flatMap(it => it.testCodes) };
    toast(
      isWhole(sample, gone)
        ? { title: `Report for ${code} withdrawn` }
        : { title: `Part report for ${code} withdrawn`, body: partName(sample, gone) }
    );
  };
}
