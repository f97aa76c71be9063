import { router } from 'expo-router';
import { memo, type ComponentType } from 'react';
import { Pressable } from 'react-native';

import { SampleSummary } from '@/components/samples/SampleSummary';
import { Card } from '@/components/ui/Card';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useAccount } from '@/hooks/people/usePeople';
import type { Sample } from '@/lib/samples/sample';

interface Props {
  sample: Sample;
  index: number;
  moves: ComponentType<{ sample: Sample }>;
}

export const DeskCard = memo(function DeskCard({ sample, index, moves: Moves }: Props) {
  const account = useAccount(sample.clientAccountId).row;
  return (
    <Card className="gap-2">
      <Pressable
        role="button"
        onPress={() => router.push(`/sample/${sample.id}`)}
        className="mb-1 active:opacity-60"
      >
        <SampleSummary sample={sample} accountName={account?.name} />
      </Pressable>
      <SecondTapGuard live className="gap-2" arrangement={`${index} ${sample.id} ${sample.status}`}>
        <Moves sample={sample} />
      </SecondTapGuard>
    </Card>
  );
});
