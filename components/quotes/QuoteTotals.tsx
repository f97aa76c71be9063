import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnounce } from '@/hooks/useAnnounce';
import type { QuoteItem } from '@/lib/quotes/quote';
import { describeTotals, NO_TOTAL } from '@/lib/quotes/totals';

const LINE = 'flex-row flex-wrap items-center gap-x-3';

interface Props {
  items: QuoteItem[];
  /** With null there is no total, so that a wrong one is never read out to a patient. */
  discountPct: number | null;
}

export function QuoteTotals({ items, discountPct }: Props) {
  const { steps, total } = describeTotals(items, discountPct ?? 0);
  const valid = discountPct !== null;
  const outcome = valid ? total : NO_TOTAL;
  useAnnounce(`Total: ${outcome}`);
  return (
    <Card className="gap-2">
      {(valid ? steps : steps.slice(0, 1)).map(({ label, amount }) => (
        <View key={label} accessible className={LINE}>
          <Text>{label}</Text>
          <Text className="ml-auto">{amount}</Text>
        </View>
      ))}
      <View accessible className={`${LINE} border-t border-hairline pt-2`}>
        <Text variant="title">Total</Text>
        <Text
          variant={valid ? 'title' : 'strong'}
          color={valid ? 'ink' : 'muted'}
          className="ml-auto"
        >
          {outcome}
        </Text>
      </View>
    </Card>
  );
}
