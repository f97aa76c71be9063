import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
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
          <ListRow
            key={testCode}
            title={name}
            detail={testCode}
            end={
              <View className="-mr-3 flex-row items-center">
                <Text variant="strong" maxFontSizeMultiplier={1.4}>
                  {formatMoney(mrp)}
                </Text>
                <IconButton
                  icon="close-circle-outline"
                  variant="bare"
                  label={`Remove ${name}`}
                  onPress={() => onRemove(testCode)}
                />
              </View>
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
