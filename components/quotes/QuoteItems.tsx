import { View } from 'react-native';

import { TestFacts } from '@/components/menu/TestFacts';
import { TubeIcon } from '@/components/menu/TubeIcon';
import { WithPrice } from '@/components/menu/WithPrice';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Rows } from '@/components/ui/ListRow';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import type { LabTest } from '@/lib/menu/lab-test';
import { tubeOfTest } from '@/lib/menu/tube';
import { formatMoney } from '@/lib/money';
import type { QuoteItem } from '@/lib/quotes/quote';

interface Props {
  items: QuoteItem[];
  onRemove?(testCode: string): void;
}

function Item({ item, test }: { item: QuoteItem; test?: LabTest }) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <TubeIcon cap={test ? tubeOfTest(test).cap : null} />
      <View className="flex-1">
        <WithPrice price={formatMoney(item.mrp)}>
          <Text variant="strong">{item.name}</Text>
        </WithPrice>
        {test?.active && <TestFacts test={test} />}
        {test?.active === false && (
          <View className="mt-1 items-start">
            <Chip label="No longer offered" tone="warning" icon="alert-circle" />
          </View>
        )}
      </View>
    </View>
  );
}

export function QuoteItems({ items, onRemove }: Props) {
  const { menu } = useMenu();
  return (
    <Card>
      <Rows>
        {items.map(item => (
          <View key={item.testCode} className="flex-row items-center py-2.5">
            <Item item={item} test={menu.get(item.testCode)} />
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
