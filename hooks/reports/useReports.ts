import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import { useSavedValue } from '@/hooks/useSavedValue';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { downloadsOf } from '@/services/media/downloads';
import { reportPath, saveReports, shareReports } from '@/services/reports/handover';
import { reportVersions } from '@/services/reports/versions';

/** Whether the user last chose reports without the letterhead. */
export const usePlainReports = () => useSavedValue('plain-reports', z.boolean(), false);

export function usePreparedReport(sample: Sample) {
  const report = reportOf(sample);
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

export function useReportVersions(sample: Sample) {
  const { id } = sample;
  const report = reportOf(sample);
  const session = useSession();
  return useQuery({
    queryKey: ['report versions', id, report?.version],
    queryFn: () => reportVersions(session, id),
    enabled: report !== null,
  });
}
