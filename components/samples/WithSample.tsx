import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { useSample } from '@/hooks/samples/useSamples';
import { ageAndSex } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { SampleGone, SampleMissing } from './SampleGone';

/** Whose screen this is, as a header says it. */
export const sampleHeading = (sample: Sample) => ({
  title: sample.patientName,
  subtitle: dotted(sample.code, ageAndSex(sample)),
});

/** Shows a screen for the sample that the route names, once there is one. */
export function WithSample({ screen: Content }: { screen: ComponentType<{ sample: Sample }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { row, ...state } = useSample(id);
  if (row) return <Content key={row.id} sample={row} />;
  return state.loading ? <SampleMissing state={state} /> : <SampleGone id={id} state={state} />;
}
