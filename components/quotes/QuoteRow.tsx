import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { WithPrice } from '@/components/menu/WithPrice';
import { Text } from '@/components/ui/Text';
import { useByline } from '@/hooks/quotes/useByline';
import { formatMoney } from '@/lib/money';
import { describeScope, quoteTotals } from '@/lib/quotes/totals';
import type { ShownQuote } from '@/lib/quotes/unsent';
import { dotted } from '@/lib/text';

import { SaveState } from './SaveState';

export const QuoteRow = memo(function QuoteRow({ quote }: { quote: ShownQuote }) {
  const { id, recipientName, items, discountPct, unsent } = quote;
  return (
    <Pressable
      role="button"
      className="gap-0.5 py-1.5 active:opacity-60"
      onPress={() => router.push(`/client/quote/${id}`)}
    >
      <WithPrice price={formatMoney(quoteTotals(items, discountPct).total)}>
        <Text variant="heading" color={recipientName ? 'ink' : 'muted'}>
          {recipientName ?? 'No recipient'}
        </Text>
      </WithPrice>
      <Text variant="caption" numberOfLines={1}>
        {dotted(...items.map(item => item.name))}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" color="action">
          {describeScope(items, discountPct)}
        </Text>
        <Text variant="caption">{useByline(quote)}</Text>
      </View>
      {unsent && (
        <View className="mt-1 items-start">
          <SaveState unsent={unsent} />
        </View>
      )}
    </Pressable>
  );
});
