import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { formatMoney } from '@/lib/money';
import { repriced } from '@/lib/quotes/items';
import type { QuoteItem } from '@/lib/quotes/quote';
import { quoteTotals } from '@/lib/quotes/totals';
import { countOf, dotted } from '@/lib/text';

export const openBuilder = () => router.push('/client/quote');

/** The way back to the quote in progress. */
export function QuoteBar({ items }: { items: QuoteItem[] }) {
  const { subtotal } = quoteTotals(repriced(items, useMenu().menu), 0);
  const summary = dotted(countOf(items.length, 'test'), formatMoney(subtotal));

  return (
    <Pressable
      role="button"
      onPress={openBuilder}
      className="min-h-12 flex-row items-center gap-1 rounded-2xl bg-action py-1 pl-4 pr-3 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text capped variant="strong" color="on-action">
          {summary}
        </Text>
        <Text capped variant="strong" color="on-action">
          View quote
        </Text>
      </View>
      <Icon name="chevron-forward" color="on-action" size={18} />
    </Pressable>
  );
}
