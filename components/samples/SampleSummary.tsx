import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useHeadline } from '@/hooks/samples/useHeadline';
import { useColors } from '@/hooks/useColors';
import { useNow } from '@/hooks/useNow';
import { stepsDone, testSummary } from '@/lib/samples/describe';
import { ageAndSex } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatAgo } from '@/lib/time';

import { lookOf } from './status-look';
import { StatusChip } from './StatusChip';

function Progress({ sample }: { sample: Sample }) {
  const colors = useColors();
  const done = colors[lookOf(sample).tone];
  return (
    <View aria-hidden className="my-1 flex-row gap-1">
      {[1, 2, 3].map(step => (
        <View
          key={step}
          className="h-1 flex-1 rounded-full"
          style={{ backgroundColor: step <= stepsDone(sample) ? done : colors.hairline }}
        />
      ))}
    </View>
  );
}

interface Props {
  sample: Sample;
  accountName?: string;
  /** Before the code, such as a tick box. */
  start?: ReactNode;
}

/** The inside of a sample's card, the same for clients and staff. */
export function SampleSummary({ sample, accountName, start }: Props) {
  const now = useNow();
  const line = useHeadline(sample);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {start}
        <Text variant="label" color="action" className="grow">
          {sample.code}
        </Text>
        {sample.urgent && <Chip label="Urgent" tone="warning" icon="flash" />}
        <StatusChip sample={sample} />
      </View>
      <Text variant="heading">
        {sample.patientName}{' '}
        <Text variant="label" color="muted">
          {ageAndSex(sample)}
        </Text>
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {dotted(accountName, testSummary(sample))}
      </Text>
      <Progress sample={sample} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color={line.tone} className="shrink">
          {line.text}
        </Text>
        <Text variant="caption">{formatAgo(sample.updatedAt, now)}</Text>
      </View>
    </View>
  );
}
