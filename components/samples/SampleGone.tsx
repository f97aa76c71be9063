import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useMovedSample } from '@/hooks/samples/useMovedSamples';
import type { useSample } from '@/hooks/samples/useSamples';

import { MovedAway } from './MovedAway';

type State = Omit<ReturnType<typeof useSample>, 'row'>;

export function SampleMissing({ state }: { state: State }) {
  const isStaff = useIsStaff();
  return (
    <Screen title="Sample">
      <Missing
        state={state}
        skeleton={<DetailSkeleton />}
        icon="search-outline"
        title="Sample not found"
        message={
          isStaff
            ? 'Search for its code at the Desk.'
            : 'It is not in your account. Search for its code, or ask the laboratory.'
        }
      />
    </Screen>
  );
}

/** For a sample that could not be read. If it was moved away, that shows offline too. */
export function SampleGone({ id, state }: { id: string; state: State }) {
  const { row, ...moved } = useMovedSample(id);
  if (row?.movedAt) return <MovedAway moved={row} />;
  // One that has just come back is on its way to this phone.
  const loading = moved.loading || row !== null;
  return <SampleMissing state={state.error ? state : { ...moved, loading }} />;
}
