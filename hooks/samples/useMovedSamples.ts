import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useLiveList, useLiveRow } from '@/hooks/useLive';
import type { View } from '@/lib/live/view';
import { movedSampleId, type MovedSample } from '@/lib/samples/moved-sample';
import { markRecall, movedSamplesOf } from '@/services/samples/moved-samples';

const OPEN_RECALLS: View<MovedSample> = { where: [['recall', '==', 'open']], orderBy: [] };

export const useOpenRecalls = () => useLiveList(movedSamplesOf(useSession()), OPEN_RECALLS);

/** What the user's account keeps of this sample, if it was moved out. */
export function useMovedSample(sampleId: string) {
  const session = useSession();
  const { clientAccountId } = session.user;
  const id = clientAccountId && movedSampleId(sampleId, clientAccountId);
  return useLiveRow(movedSamplesOf(session), id);
}

/** For staff: what each account that has lost this sample keeps of it. */
export function useFormerAccounts(sampleId: string) {
  const view = useMemo(
    (): View<MovedSample> => ({ where: [['sampleId', '==', sampleId]], orderBy: [] }),
    [sampleId]
  );
  return useLiveList(movedSamplesOf(useSession()), view).rows.filter(moved => moved.movedAt);
}

export function useMarkRecall({ sampleId }: MovedSample) {
  const session = useSession();
  return useAction((recall: 'open' | 'closed', requestId) =>
    markRecall(session, { requestId, sampleId, recall })
  );
}
