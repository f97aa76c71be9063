import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { planOf } from '@/lib/reports/choice';
import { isWhole, partName } from '@/lib/reports/part-names';
import { ageAndSex } from '@/lib/samples/patient';
import type { Tone } from '@/lib/tone';
import { canRetry, type BatchFile } from '@/services/reports/batch';

function statusChipOf(entry: BatchFile): { label: string; tone: Tone; icon: IconName } {
  const { stage, error, verdict } = entry;
  if (stage === 'matching') return { label: 'Matching', tone: 'neutral', icon: 'time' };
  if (stage === 'publishing') return { label: 'Publishing', tone: 'neutral', icon: 'time' };
  if (stage === 'published') return { label: 'Published', tone: 'good', icon: 'checkmark-circle' };
  if (canRetry(entry)) return { label: 'Not sent', tone: 'bad', icon: 'cloud-offline' };
  if (error) return { label: 'Failed', tone: 'bad', icon: 'close-circle' };
  if (!verdict?.sample) return { label: 'Needs a look', tone: 'warning', icon: 'eye' };
  const { kind } = planOf(verdict.sample, verdict.request);
  if (kind === 'correction') return { label: 'Correction', tone: 'info', icon: 'create' };
  if (kind === 'preliminary') return { label: 'Preliminary', tone: 'info', icon: 'hourglass' };
  return { label: kind === 'part' ? 'Part report' : 'Matched', tone: 'info', icon: 'link' };
}

export function BatchFileCard({ entry, onPress }: { entry: BatchFile; onPress(): void }) {
  const { file, stage, verdict, error } = entry;
  const chip = statusChipOf(entry);
  const problem = error?.message ?? verdict?.held;
  return (
    <Card className="gap-1" onPress={stage === 'waiting' ? onPress : undefined}>
      <View className="flex-row flex-wrap-reverse items-center gap-x-2 gap-y-1">
        <Text variant={verdict?.sample ? 'caption' : 'strong'} className="max-w-full grow">
          {file.name}
        </Text>
        <Chip {...chip} />
      </View>
      {verdict?.sample && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" className="max-w-full">
            {verdict.sample.patientName}{' '}
            <Text variant="label" color="muted">
              {ageAndSex(verdict.sample)}
            </Text>
          </Text>
          <Text variant="label" color="action">
            {verdict.sample.code}
          </Text>
        </View>
      )}
      {verdict?.sample && !isWhole(verdict.sample, verdict.request) && (
        <Text variant="caption">{partName(verdict.sample, verdict.request)}</Text>
      )}
      {verdict?.sample && verdict.request.reason ? (
        <Text variant="caption">{verdict.request.reason}</Text>
      ) : null}
      {problem ? (
        <View className="flex-row items-center gap-2">
          <Text color={chip.tone} className="flex-1">
            {problem}
          </Text>
          <Icon name="chevron-forward" color="muted" size={18} />
        </View>
      ) : null}
    </Card>
  );
}
