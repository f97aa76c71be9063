import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { SampleSummary } from '@/components/samples/SampleSummary';
import { StatusChip } from '@/components/samples/StatusChip';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/usePeople';
import type { Sample } from '@/lib/schemas/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

import { MoveButtons } from './MoveButtons';

const open = (sample: Sample) => router.push(`/sample/${sample.id}`);

/** A sample with its moves. */
export const DeskCard = memo(function DeskCard({
  sample,
  index,
}: {
  sample: Sample;
  index: number;
}) {
  // A card that has just slid under the agent's finger must not take the tap meant for another.
  const place = `${index} ${sample.id}`;
  const atRest = useDebounced(place, 700) === place;
  const account = useAccount(sample.clientAccountId).row;
  return (
    <Card className="gap-2">
      <Pressable role="button" onPress={() => open(sample)} className="mb-1 active:opacity-60">
        <SampleSummary sample={sample} accountName={account?.name} />
      </Pressable>
      <View className="gap-2" pointerEvents={atRest ? 'auto' : 'none'}>
        <MoveButtons sample={sample} />
      </View>
    </Card>
  );
});

export const HandledRow = memo(function HandledRow({ sample }: { sample: Sample }) {
  return (
    <Card className="py-1">
      <ListRow
        title={sample.code}
        detail={dotted(sample.patientName, formatWhen(sample.updatedAt, useNow()))}
        end={<StatusChip key={sample.id} status={sample.status} />}
        onPress={() => open(sample)}
      />
    </Card>
  );
});
