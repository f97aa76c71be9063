import { router } from 'expo-router';
import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import type { Sample } from '@/lib/samples/sample';

import { SampleSummary } from './SampleSummary';

export const SampleCard = memo(function SampleCard({ sample }: { sample: Sample }) {
  return (
    <Card onPress={() => router.push(`/sample/${sample.id}`)}>
      <SampleSummary sample={sample} />
    </Card>
  );
});
