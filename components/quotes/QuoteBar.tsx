import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { readDiscount, type QuoteDraft } from '@/lib/quotes/draft';
import { repriced } from '@/lib/quotes/items';
import { describeScope, describeTotals, NO_TOTAL } from '@/lib/quotes/totals';
import { dotted } from '@/lib/text';

export const openBuilder = () => router.push('/client/quote');

/** The way back to the quote in progress. It says whose that is, and what they would pay. */
export function QuoteBar({ draft }: { draft: QuoteDraft }) {
  const items = repriced(draft.items, useMenu().menu);
  const discountPct = readDiscount(draft.discountPct, useOwnAccount()?.maxDiscountPct ?? 0);

  return (
    <Pressable
      role="button"
      onPress={openBuilder}
      className="min-h-12 flex-row items-center gap-1 rounded-2xl bg-action py-1.5 pl-4 pr-3 active:opacity-70"
    >
      <View className="flex-1 pr-2">
        <Text capped variant="caption" color="on-action" numberOfLines={2}>
          {dotted(describeScope(items, discountPct), draft.recipientName.trim())}
        </Text>
        <Text capped variant="strong" color="on-action">
          {discountPct === null ? NO_TOTAL : `Total ${describeTotals(items, discountPct).total}`}
        </Text>
      </View>
      <Text capped variant="strong" color="on-action">
        View quote
      </Text>
      <Icon name="chevron-forward" color="on-action" size={18} />
    </Pressable>
  );
}
