import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useSavedValue } from '@/hooks/useSavedValue';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { downloadsOf } from '@/services/media/downloads';
import { reportPath } from '@/services/reports/handover';
import { reportVersions } from '@/services/reports/versions';

/** Whether the user last chose reports without the letterhead. */
export const usePlainReports = () => useSavedValue('plain-reports', z.boolean(), false);

/** The copy that the user has chosen of a sample's report, if there is one to open. */
function useReportPath(sample: Sample | undefined): string | null {
  const report = sample && reportOf(sample);
  const [plain, , choiceKnown] = usePlainReports();
  return choiceKnown && report && !report.withdrawnReason ? reportPath(report, plain) : null;
}

export const useReportFile = (sample: Sample | undefined) => useMediaFile(useReportPath(sample));

export function usePreparedReport(sample: Sample) {
  const session = useSession();
  const path = useReportPath(sample);
  useEffect(() => {
    if (path) downloadsOf(session).prepare(path);
  }, [session, path]);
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
