import { useSession } from '@/contexts/AppContext';
import { useLiveRows } from '@/hooks/useLive';
import { useSelection } from '@/hooks/useSelection';
import type { Sample } from '@/lib/samples/sample';
import { samplesOf } from '@/services/samples/store';

export const useSampleSelection = (qualifies: (sample: Sample) => boolean) =>
  useSelection(samplesOf(useSession()), qualifies);

/** These samples as they are now. The list of ids must keep its identity between renders. */
export const useSamplesById = (ids: string[]): Sample[] =>
  useLiveRows(samplesOf(useSession()), ids).flatMap(({ row }) => row ?? []);
