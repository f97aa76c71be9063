import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useSavedValue } from '@/hooks/useSavedValue';
import { partsToSend } from '@/lib/samples/handovers';
import { currentParts, versionOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { downloadsOf } from '@/services/media/downloads';
import { reportPath } from '@/services/reports/handover';
import { reportVersions } from '@/services/reports/versions';

/** Whether the user last chose reports without the letterhead. */
export const usePlainReports = () => useSavedValue('plain-reports', z.boolean(), false);

/** The copy that the user has chosen of a part, if there is one to open. */
function useReportPath(part: ReportPart | undefined): string | null {
  const [plain, , choiceKnown] = usePlainReports();
  return choiceKnown && part ? reportPath(part, plain) : null;
}

export const useReportFile = (part: ReportPart | undefined) => useMediaFile(useReportPath(part));

/** The part that the viewer opens on, unless a test is named. */
export const leadingPart = (sample: Sample): ReportPart | undefined =>
  partsToSend(sample)[0] ?? currentParts(sample)[0];

export function usePreparedReport(sample: Sample) {
  const session = useSession();
  const path = useReportPath(leadingPart(sample));
  useEffect(() => {
    if (path) downloadsOf(session).prepare(path);
  }, [session, path]);
}

export function useReportVersions(sample: Sample) {
  const { id } = sample;
  const session = useSession();
  return useQuery({
    queryKey: ['report versions', id, versionOf(sample)],
    queryFn: () => reportVersions(session, id),
  });
}
