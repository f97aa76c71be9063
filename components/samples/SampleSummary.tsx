import { Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useName } from '@/hooks/people/usePeople';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import { describeSample, doneBy, testSummary } from '@/lib/samples/describe';
import { ageAndSex } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import type { Line } from '@/lib/samples/words/line';
import { formatAgo } from '@/lib/time';

import { StatusChip } from './StatusChip';
import { ToneText } from './ToneText';

interface Props {
  sample: Sample;
  /** Makes it the Desk's row, even while the name is still undefined. */
  accountName?: string;
  /** Before the words, such as a tick box. */
  start?: ReactNode;
  /** The row's action, in place of the chip and the time. */
  end?: ReactNode;
  /** Makes the words a button. `end` stays beside it, since one button cannot hold another. */
  onPress?(): void;
}

function Words({ sample, start, end, ...props }: Props) {
  const now = useNow();
  const largeText = useLargeText();
  const atDesk = 'accountName' in props;
  const { label, row, deskRow } = describeSample(sample, now);
  const { marks, line, also } = atDesk ? deskRow : row;
  const text = doneBy(line.text, useName(line.actorId ?? null));
  const underWay = sample.status === 'collected' || sample.status === 'received';
  const status: Line[] =
    end && !underWay && !text.startsWith(label) ? [{ text: label, tone: line.tone }] : [];
  return (
    <View className="flex-row items-center gap-3 py-1">
      {start}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="max-w-full grow">
            {sample.patientName}{' '}
            <Text variant="label" color="muted">
              {ageAndSex(sample)}
            </Text>
          </Text>
          {!end && <StatusChip sample={sample} />}
        </View>
        <Text variant="caption" numberOfLines={largeText ? 3 : 1}>
          <Text variant="label" color="action" testID="sample-code">
            {sample.code}
          </Text>
          {` · ${props.accountName ?? testSummary(sample, 4)}`}
        </Text>
        <View className="flex-row gap-3">
          <Text variant="caption" className="flex-1">
            {[...marks, ...status, { ...line, text }, ...also].map((piece, n) => (
              <Fragment key={n}>
                {n > 0 && ' · '}
                <ToneText line={piece} />
              </Fragment>
            ))}
          </Text>
          {!end && (
            <Text variant="caption">{formatAgo(sample.updatedAt, now).replace(' ago', '')}</Text>
          )}
        </View>
      </View>
    </View>
  );
}

/** The inside of a sample's row, for clients and staff. */
export function SampleSummary(props: Props) {
  const { end, onPress } = props;
  const stacked = useLargeText();
  const words = onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <Words {...props} />
    </Pressable>
  ) : (
    <Words {...props} />
  );
  if (!end) return words;
  return (
    <View className={stacked ? 'gap-1 pb-1' : 'flex-row items-center gap-3'}>
      <View className={stacked ? '' : 'flex-1'}>{words}</View>
      {end}
    </View>
  );
}
