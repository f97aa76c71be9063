/** @jsxImportSource react */
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { dimsWhenPressed } from '@/components/ui/plain-styles';
import { Text } from '@/components/ui/Text';
import type { Listing } from '@/lib/menu/lines';
import { tubeOfTest } from '@/lib/menu/tube';
import { formatPrice } from '@/lib/money';

import { Highlighted } from './Highlighted';
import { TestFacts } from './TestFacts';
import { TubeIcon } from './TubeIcon';
import { WithPrice } from './WithPrice';

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rest: { flex: 1 },
  padded: { paddingVertical: 6 },
  chip: { marginTop: 4, alignSelf: 'flex-start' },
});
const PRESSABLE = dimsWhenPressed([styles.beside, styles.rest, styles.padded]);

interface Props {
  listing: Listing;
  onPress(): void;
  /** A control of its own, at the right. */
  end?: ReactNode;
}

export function TestRow({ listing: { test, nameRanges, codeMatched, via }, onPress, end }: Props) {
  return (
    <View style={styles.beside}>
      <Pressable role="button" onPress={onPress} style={PRESSABLE}>
        <TubeIcon cap={tubeOfTest(test).cap} />
        <View style={styles.rest}>
          <WithPrice price={formatPrice(test.mrp)}>
            <Text variant="strong">
              <Highlighted text={test.name} ranges={nameRanges} />
            </Text>
          </WithPrice>
          {via && (
            <Text variant="caption">
              {via.kind === 'alias' ? 'Also called ' : 'Matches '}
              <Highlighted text={via.text} ranges={via.ranges} />
            </Text>
          )}
          <TestFacts test={test} codeMatched={codeMatched} />
          {!test.active && (
            <View style={styles.chip}>
              <Chip label="Inactive" icon="eye-off" />
            </View>
          )}
        </View>
      </Pressable>
      {end}
    </View>
  );
}
