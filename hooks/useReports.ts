import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { Sample } from '@/lib/schemas/sample';
import { downloadsOf } from '@/services/downloads';
import { reportPath, saveReports, shareReports } from '@/services/report-handover';
import { reportVersions } from '@/services/reports';

import { useAction } from './useAction';
import { useInFront } from './useInFront';
import { useKept } from './useKept';

/** Whether the user last chose reports without the letterhead. */
export const usePlainReports = () => useKept('plain-reports', false);

export function usePreparedReport({ report }: Sample) {
  const session = useSession();
  const [plain, , choiceKnown] = usePlainReports();
  const path = choiceKnown && report && !report.withdrawnReason && reportPath(report, plain);
  useEffect(() => {
    if (path) downloadsOf(session).prepare(path);
  }, [session, path]);
}

export function useHandover(samples: Sample[], onShared?: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const [plain] = usePlainReports();
  const handing = { samples, plain, stillWanted: useInFront() };
  return {
    share: useAction(async () => {
      if (await shareReports(session, handing)) onShared?.();
    }),
    save: useAction(async () => {
      const place = await saveReports(session, handing);
      if (place) toast({ title: `Saved to ${place}` });
    }),
  };
}

export function useReportVersions({ id, report }: Sample) {
  const session = useSession();
  return useQuery({
    queryKey: ['report versions', id, report?.version],
    queryFn: () => reportVersions(session, id),
    enabled: report !== null,
  });
}
