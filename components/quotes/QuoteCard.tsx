import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { WithPrice } from '@/components/menu/WithPrice';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useByline } from '@/hooks/quotes/useByline';
import { formatMoney } from '@/lib/money';
import { quoteTotals } from '@/lib/quotes/totals';
import type { ShownQuote } from '@/lib/quotes/unsent';
import { countOf, dotted } from '@/lib/text';

import { SaveState } from './SaveState';

export const QuoteCard = memo(function QuoteCard({ quote }: { quote: ShownQuote }) {
  const { id, recipientName, items, discountPct, unsent } = quote;
  return (
    <Card className="gap-1" onPress={() => router.push(`/client/quote/${id}`)}>
      <WithPrice price={formatMoney(quoteTotals(items, discountPct).total)}>
        <Text variant="heading" color={recipientName ? 'ink' : 'muted'}>
          {recipientName ?? 'No recipient'}
        </Text>
      </WithPrice>
      <Text variant="caption" numberOfLines={2}>
        {dotted(...items.map(item => item.name))}
      </Text>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="label" color="action">
          {dotted(countOf(items.length, 'test'), discountPct > 0 && `${discountPct}% off`)}
        </Text>
        <Text variant="caption">{useByline(quote)}</Text>
      </View>
      {unsent && (
        <View className="mt-1 items-start">
          <SaveState unsent={unsent} />
        </View>
      )}
    </Card>
  );
});
