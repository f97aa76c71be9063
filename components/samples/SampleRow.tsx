import { router } from 'expo-router';
import { memo } from 'react';

import { CardRow } from '@/components/lists/GroupedList';
import type { Sample } from '@/lib/samples/sample';

import { SampleSummary } from './SampleSummary';

interface Props {
  sample: Sample;
  first: boolean;
  last: boolean;
}

export const SampleRow = memo(function SampleRow({ sample, ...place }: Props) {
  return (
    <CardRow {...place}>
      <SampleSummary sample={sample} onPress={() => router.push(`/sample/${sample.id}`)} />
    </CardRow>
  );
});
