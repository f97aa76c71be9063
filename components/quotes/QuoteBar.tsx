import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { useQuoteInProgress } from '@/hooks/quotes/useQuoteInProgress';
import { useAnnounce } from '@/hooks/useAnnounce';
import { formatMoney } from '@/lib/money';
import { repriced } from '@/lib/quotes/items';
import { quoteTotals } from '@/lib/quotes/totals';
import { countOf, dotted } from '@/lib/text';

/** The way back to the quote in progress. */
export function QuoteBar() {
  const [{ items }] = useQuoteInProgress();
  const { subtotal } = quoteTotals(repriced(items, useMenu().menu), 0);
  const summary = dotted(countOf(items.length, 'test'), formatMoney(subtotal));
  useAnnounce(`Quote: ${summary}`);
  if (items.length === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/client/quote')}
      className="mx-4 mb-3 mt-2 min-h-12 flex-row items-center gap-2 rounded-2xl bg-action px-4 py-2 active:opacity-70"
    >
      <Icon name="receipt" color="on-action" size={18} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="strong" color="on-action">
          {summary}
        </Text>
        <Text variant="strong" color="on-action">
          View quote
        </Text>
      </View>
      <Icon name="chevron-forward" color="on-action" size={18} />
    </Pressable>
  );
}
