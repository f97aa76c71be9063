import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Listing } from '@/lib/menu/lines';
import { tubeOfTest } from '@/lib/menu/tube';
import { formatPrice } from '@/lib/money';

import { Highlighted } from './Highlighted';
import { TestFacts } from './TestFacts';
import { TubeIcon } from './TubeIcon';
import { WithPrice } from './WithPrice';

interface Props {
  listing: Listing;
  onPress(): void;
  /** A control of its own, at the right. */
  end?: ReactNode;
}

export function TestRow({ listing: { test, nameRanges, codeMatched, via }, onPress, end }: Props) {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-1.5 active:opacity-60"
      >
        <TubeIcon cap={tubeOfTest(test).cap} />
        <View className="flex-1">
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
            <View className="mt-1 self-start">
              <Chip label="Inactive" icon="eye-off" />
            </View>
          )}
        </View>
      </Pressable>
      {end}
    </View>
  );
}
