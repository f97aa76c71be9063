import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ageAndSex } from '@/lib/patient';
import { dotted } from '@/lib/text';
import type { Tone } from '@/lib/tone';
import type { BatchFile } from '@/services/report-batch';

function standing({ stage, error, verdict }: BatchFile): {
  label: string;
  tone: Tone;
  icon: IconName;
} {
  if (stage === 'matching') return { label: 'Matching', tone: 'neutral', icon: 'time' };
  if (stage === 'publishing') return { label: 'Publishing', tone: 'neutral', icon: 'time' };
  if (stage === 'published') return { label: 'Published', tone: 'good', icon: 'checkmark-circle' };
  if (error) return { label: 'Failed', tone: 'bad', icon: 'close-circle' };
  if (verdict?.sample) return { label: 'Matched', tone: 'info', icon: 'link' };
  return { label: 'Needs a look', tone: 'warning', icon: 'eye' };
}

export function BatchFileCard({ entry, onPress }: { entry: BatchFile; onPress(): void }) {
  const { file, stage, verdict, error } = entry;
  const chip = standing(entry);
  const problem = error?.message ?? verdict?.held;
  return (
    <Card className="gap-1" onPress={stage === 'waiting' ? onPress : undefined}>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1" numberOfLines={2}>
          {file.name}
        </Text>
        <Chip {...chip} />
      </View>
      {verdict?.sample && (
        <Text variant="heading">
          {verdict.sample.patientName}{' '}
          <Text variant="label" color="muted">
            {dotted(ageAndSex(verdict.sample), verdict.sample.code)}
          </Text>
        </Text>
      )}
      {problem ? (
        <Text variant="label" color={chip.tone}>
          {problem}
        </Text>
      ) : null}
    </Card>
  );
}
