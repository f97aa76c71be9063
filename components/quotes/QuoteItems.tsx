import { View } from 'react-native';

import { WithPrice } from '@/components/menu/WithPrice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';
import type { QuoteItem } from '@/lib/quotes/items';

interface Props {
  items: QuoteItem[];
  onRemove(testCode: string): void;
}

export function QuoteItems({ items, onRemove }: Props) {
  return (
    <Card>
      <Rows>
        {items.map(({ testCode, name, mrp }) => (
          <View key={testCode} className="-mr-3 flex-row items-center py-2">
            <View className="flex-1">
              <WithPrice price={formatMoney(mrp)}>
                <Text variant="strong">{name}</Text>
                <Text variant="caption">{testCode}</Text>
              </WithPrice>
            </View>
            <IconButton
              icon="close-circle-outline"
              variant="bare"
              label={`Remove ${name}`}
              onPress={() => onRemove(testCode)}
            />
          </View>
        ))}
      </Rows>
    </Card>
  );
}
