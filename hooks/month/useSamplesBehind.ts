import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveCount, useLiveList } from '@/hooks/useLive';
import { samplesBehind, type FigureLink } from '@/lib/month/views';
import { samplesOf } from '@/services/samples/store';

export function useSamplesBehind({ month, client, figure, detail }: FigureLink) {
  const store = samplesOf(useSession());
  const view = useMemo(
    () => samplesBehind({ month, client, figure, detail }),
    [month, client, figure, detail]
  );
  return { list: useLiveList(store, view), count: useLiveCount(store, view) };
}
