import { View } from 'react-native';

import { WithPrice } from '@/components/menu/WithPrice';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Rows } from '@/components/ui/ListRow';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { formatMoney } from '@/lib/money';
import { isWithdrawn } from '@/lib/quotes/items';
import type { QuoteItem } from '@/lib/quotes/quote';
import { dotted } from '@/lib/text';

interface Props {
  items: QuoteItem[];
  onRemove?(testCode: string): void;
}

export function QuoteItems({ items, onRemove }: Props) {
  const { menu } = useMenu();
  return (
    <Card>
      <Rows>
        {items.map(item => (
          <View key={item.testCode} className="flex-row items-center py-2">
            <View className="flex-1">
              <WithPrice price={formatMoney(item.mrp)}>
                <Text variant="strong">{item.name}</Text>
                <Text variant="caption">
                  {dotted(item.testCode, menu.get(item.testCode)?.sampleType)}
                </Text>
                {isWithdrawn(item, menu) && (
                  <View className="mt-1 items-start">
                    <Chip label="No longer offered" tone="warning" icon="alert-circle" />
                  </View>
                )}
              </WithPrice>
            </View>
            {onRemove && (
              <SecondTapGuard arrangement={items.length} className="-mr-3">
                <IconButton
                  icon="trash-outline"
                  variant="bare"
                  label={`Remove ${item.name}`}
                  onPress={() => onRemove(item.testCode)}
                />
              </SecondTapGuard>
            )}
          </View>
        ))}
      </Rows>
    </Card>
  );
}
