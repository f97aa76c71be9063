/** @jsxImportSource react */
import { Fragment, memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { dimsWhenPressed } from '@/components/ui/plain-styles';
import { Text } from '@/components/ui/Text';
import { useName } from '@/hooks/people/usePeople';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import { describeRow, doneBy, testSummary } from '@/lib/samples/describe';
import { ageAndSex } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import type { Line } from '@/lib/samples/words/line';
import { labelOf } from '@/lib/samples/words/standing';
import { unbroken } from '@/lib/text';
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

const styles = StyleSheet.create({
  padded: { paddingVertical: 4 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { gap: 4, paddingBottom: 4 },
  rest: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { maxWidth: '100%', flexGrow: 1 },
  lastLine: { flexDirection: 'row', gap: 12 },
});
const PRESSABLE = dimsWhenPressed();

interface WordsProps extends Pick<Props, 'sample' | 'accountName' | 'start'> {
  atDesk: boolean;
  hasAction: boolean;
}

const Words = memo(function Words({ sample, accountName, start, atDesk, hasAction }: WordsProps) {
  const now = useNow();
  const largeText = useLargeText();
  const label = labelOf(sample);
  const { marks, line, also } = describeRow(sample, now, atDesk);
  const text = doneBy(line.text, useName(line.actorId ?? null));
  const underWay = sample.status === 'collected' || sample.status === 'received';
  const status: Line[] =
    hasAction && !underWay && !text.startsWith(label) ? [{ text: label, tone: line.tone }] : [];
  const words = (
    <View style={start ? styles.rest : styles.padded}>
      <View style={styles.firstLine}>
        <Text variant="heading" style={styles.name}>
          {sample.patientName}{' '}
          <Text variant="label" color="muted">
            {unbroken(ageAndSex(sample))}
          </Text>
        </Text>
        {!hasAction && <StatusChip sample={sample} />}
      </View>
      <Text variant="caption" numberOfLines={largeText ? 3 : 1}>
        <Text variant="label" color="action" testID="sample-code">
          {sample.code}
        </Text>
        {` · ${accountName ?? testSummary(sample, 4)}`}
      </Text>
      <View style={styles.lastLine}>
        <Text variant="caption" style={styles.rest}>
          {[...marks, ...status, { ...line, text }, ...also].map((piece, n) => (
            <Fragment key={n}>
              {n > 0 && ' · '}
              {piece.tone === 'neutral' ? piece.text : <ToneText line={piece} />}
            </Fragment>
          ))}
        </Text>
        {!hasAction && (
          <Text variant="caption">{formatAgo(sample.updatedAt, now).replace(' ago', '')}</Text>
        )}
      </View>
    </View>
  );
  if (!start) return words;
  return (
    <View style={[styles.beside, styles.padded]}>
      {start}
      {words}
    </View>
  );
});

/** The inside of a sample's row, for clients and staff. */
export function SampleSummary(props: Props) {
  const { end, onPress, ...said } = props;
  const stacked = useLargeText();
  const plain = <Words {...said} atDesk={'accountName' in props} hasAction={Boolean(end)} />;
  const words = onPress ? (
    <Pressable role="button" onPress={() => onPress()} style={PRESSABLE}>
      {plain}
    </Pressable>
  ) : (
    plain
  );
  if (!end) return words;
  return (
    <View style={stacked ? styles.stacked : styles.beside}>
      <View style={!stacked && styles.rest}>{words}</View>
      {end}
    </View>
  );
}
