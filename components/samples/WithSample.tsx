import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useSample } from '@/hooks/samples/useSamples';
import { ageAndSex } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

/** Whose screen this is, as a header says it. */
export const sampleHeading = (sample: Sample) => ({
  title: sample.patientName,
  subtitle: dotted(sample.code, ageAndSex(sample)),
});

/** Shows a screen for the sample that the route names, once there is one. */
export function WithSample({ screen: Content }: { screen: ComponentType<{ sample: Sample }> }) {
  const state = useSample(useLocalSearchParams<{ id: string }>().id);
  const isStaff = useIsStaff();
  if (state.row) return <Content key={state.row.id} sample={state.row} />;
  return (
    <Screen title="Sample">
      <Missing
        state={state}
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
