import { View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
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
  const samples = collectionPlan(items, menu);
  if (samples.length === 0) return null;
  return (
    <Card title="What to collect">
      <Rows>
        {samples.map(({ sampleType, instructions, tube, cap, tests, preparations }) => (
          <View key={dotted(sampleType, tube, tests)} className="flex-row items-start gap-3 py-2.5">
            <TubeIcon cap={cap} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong">{dotted(sampleType, tube)}</Text>
              <Text variant="caption">{tests}</Text>
              {[...(instructions ? [instructions] : []), ...preparations].map(line => (
                <View key={line} className="mt-0.5 flex-row gap-1.5">
                  <Icon name="information-circle" color="warning" size={17} />
                  <Text variant="caption" color="ink" className="flex-1">
                    {line}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </Rows>
    </Card>
  );
}
