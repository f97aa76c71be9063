import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Rows } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { collectionPlan } from '@/lib/quotes/collection';
import type { QuoteItem } from '@/lib/quotes/quote';
import { dotted } from '@/lib/text';

export function CollectionPlan({ items }: { items: QuoteItem[] }) {
  const { menu, loading, error } = useMenu();
  if (loading && !error) return <Skeleton cards={1} />;
  const { samples, ready } = collectionPlan(items, menu);
  return (
    <>
      <Card title="What to collect">
        <Rows>
          {samples.map(({ sampleType, tube, tests, preparations }) => (
            <View key={dotted(sampleType, tube)} className="gap-1 py-2">
              <Text variant="strong">{dotted(sampleType, tube)}</Text>
              <Text variant="caption">{tests}</Text>
              {preparations.map(line => (
                <View key={line} className="flex-row gap-1.5">
                  <Icon name="information-circle" color="warning" size={17} />
                  <Text variant="caption" color="ink" className="flex-1">
                    {line}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </Rows>
      </Card>
      <Card title="Results" className="gap-1">
        <Text>{ready}</Text>
      </Card>
    </>
  );
}
