import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { formatCount } from '@/lib/money';
import type { Figures } from '@/lib/month/figures';
import { adviceOf } from '@/lib/month/words';
import { countOf } from '@/lib/text';

import type { OpenFigure } from './links';

export function Rejections({ figures, open }: { figures: Figures; open: OpenFigure }) {
  const { reasons } = figures;
  const largeText = useLargeText();
  const advice = adviceOf(figures);
  const most = reasons[0]?.count ?? 1;
  return (
    <Card title="Why samples were rejected" className="gap-1">
      {reasons.length === 0 && <Text variant="caption">No sample was rejected.</Text>}
      <View>
        {reasons.map(({ id, name, count }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`${name}, ${countOf(count, 'sample')}`}
            onPress={() => open({ figure: 'reason', detail: id })}
            className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 active:opacity-60"
          >
            <Text className={largeText ? 'w-full' : 'w-2/5'}>{name}</Text>
            <View className="flex-1">
              <View
                className="h-2.5 min-w-2.5 rounded-full bg-action"
                style={{ width: `${(100 * count) / most}%` }}
              />
            </View>
            <Text variant="strong" className={`text-right ${most < 100 ? 'min-w-5' : 'min-w-10'}`}>
              {formatCount(count)}
            </Text>
          </Pressable>
        ))}
      </View>
      {advice && (
        <View className="mt-1 gap-0.5 rounded-xl bg-page p-3">
          <Text variant="label" color="action">
            {advice.reason}: what helps
          </Text>
          <Text>{advice.advice}</Text>
        </View>
      )}
    </Card>
  );
}
