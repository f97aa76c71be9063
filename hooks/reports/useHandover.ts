import { useQuery } from '@tanstack/react-query';

import { usePorts, useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import { useSignal } from '@/hooks/useSignal';
import type { HandedReport } from '@/lib/reports/handed-report';
import { isWhole, partName } from '@/lib/reports/part-names';
import type { ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import type { ChatApp } from '@/ports/device';
import {
  printReport,
  recordGivenByHand,
  saveReports,
  sendToPatient,
  shareTogether,
} from '@/services/reports/handover';
import { handoverRecords } from '@/services/reports/handover-records';

import { useCopiedMobile } from './useCopiedMobile';
import { usePlainReports } from './useReports';

function useRequest() {
  const [plain] = usePlainReports();
  const stillWanted = useInFront();
  return (samples: Sample[], parts?: ReportPart[]) => ({
    samples,
    versions: parts?.map(part => part.version),
    plain,
    stillWanted,
  });
}

export function useChatApps(): ChatApp[] {
  const { sharing } = usePorts().device;
  return useQuery({ queryKey: ['chat apps'], queryFn: () => sharing.chatApps() }).data ?? [];
}

export type Way = 'share' | 'print' | 'by_hand' | ChatApp;

/**
 * One action for every way to the patient, so that no two run at once. A chat and a printer take the
 * part that is `onScreen`, and the other ways take all these `parts`.
 */
export function useHandover(sample: Sample, parts: ReportPart[], onScreen: ReportPart) {
  const session = useSession();
  const { confirm } = useFeedback();
  const clipboard = useCopiedMobile();
  const requestFor = useRequest();
  const [request, single] = [requestFor([sample], parts), requestFor([sample], [onScreen])];
  const given = { testCodes: parts.flatMap(part => part.testCodes) };
  return useAction(async (way: Way) => {
    await clipboard.clearUnless(sample.patientMobile);
    if (way === 'print') return printReport(session, single);
    if (way === 'share') return sendToPatient(session, request);
    if (way !== 'by_hand') return sendToPatient(session, single, way);
    const agreed = await confirm({
      title: 'Was this report given by hand?',
      message: dotted(
        sample.patientName,
        sample.code,
        !isWhole(sample, given) && partName(sample, given)
      ),
      verb: 'Yes, given',
    });
    return agreed && recordGivenByHand(session, sample, request.versions);
  });
}

export function useSaveReports(samples: Sample[], parts?: ReportPart[]) {
  const session = useSession();
  const { toast } = useFeedback();
  const request = useRequest()(samples, parts);
  return useAction(async () => {
    const place = await saveReports(session, request);
    if (place) toast({ title: `Saved to ${place}` });
  });
}

export function useShareTogether(samples: Sample[], onEnd: (shared: boolean) => void) {
  const session = useSession();
  const request = useRequest()(samples);
  return useAction(async (asSent: boolean) => {
    let shared = false;
    try {
      shared = (await shareTogether(session, request, asSent)) !== 'cancelled';
    } finally {
      onEnd(shared);
    }
  });
}

/** The reports that another app was given, and the user's answer as to which really went. */
export function useUnconfirmed() {
  const { unconfirmed, settle } = handoverRecords(useSession());
  return {
    reports: useSignal(unconfirmed),
    answer: useAction(({ asked, done }: Record<'asked' | 'done', HandedReport[]>) =>
      settle(asked, done)
    ),
  };
}
