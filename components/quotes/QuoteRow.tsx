/** @jsxImportSource react */
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { WithPrice } from '@/components/menu/WithPrice';
import { dimsWhenPressed } from '@/components/ui/plain-styles';
import { Text } from '@/components/ui/Text';
import { useByline } from '@/hooks/quotes/useByline';
import { formatMoney } from '@/lib/money';
import { describeScope, quoteTotals } from '@/lib/quotes/totals';
import type { ShownQuote } from '@/lib/quotes/unsent';
import { dotted } from '@/lib/text';

import { SaveState } from './SaveState';

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 6 },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  saveState: { marginTop: 4, alignItems: 'flex-start' },
});
const PRESSABLE = dimsWhenPressed(styles.row);

export const QuoteRow = memo(function QuoteRow({ quote }: { quote: ShownQuote }) {
  const { id, recipientName, items, discountPct, unsent } = quote;
  return (
    <Pressable role="button" style={PRESSABLE} onPress={() => router.push(`/client/quote/${id}`)}>
      <WithPrice price={formatMoney(quoteTotals(items, discountPct).total)}>
        <Text variant="heading" color={recipientName ? 'ink' : 'muted'}>
          {recipientName ?? 'No recipient'}
        </Text>
      </WithPrice>
      <Text variant="caption" numberOfLines={1}>
        {dotted(...items.map(item => item.name))}
      </Text>
      <View style={styles.lastLine}>
        <Text variant="label" color="action">
          {describeScope(items, discountPct)}
        </Text>
        <Text variant="caption">{useByline(quote)}</Text>
      </View>
      {unsent && (
        <View style={styles.saveState}>
          <SaveState unsent={unsent} />
        </View>
      )}
    </Pressable>
  );
});
