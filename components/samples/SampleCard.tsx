import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable } from 'react-native';

import { Card, CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { Sample } from '@/lib/schemas/sample';

import { SampleSummary } from './SampleSummary';

export const SampleCard = memo(function SampleCard({ sample }: { sample: Sample }) {
  return (
    <Card onPress={() => router.push(`/sample/${sample.id}`)}>
      <SampleSummary sample={sample} />
    </Card>
  );
});

interface ChoiceProps {
  sample: Sample;
  chosen: boolean;
  disabled?: boolean;
  onToggle(id: string): void;
}

export const SampleChoice = memo(function SampleChoice({
  sample,
  chosen,
  disabled,
  onToggle,
}: ChoiceProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onToggle(sample.id)}
      className={`${CARD} active:bg-tint ${disabled ? 'opacity-40' : ''}`}
    >
      <SampleSummary
        sample={sample}
        start={<Icon name={chosen ? 'checkbox' : 'square-outline'} size={24} />}
      />
    </Pressable>
  );
});
