import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { Figures } from '@/lib/month/figures';
import { headlinesOf } from '@/lib/month/words';

import type { OpenFigure } from './links';

const TILE = 'flex-1 rounded-2xl border border-hairline bg-surface p-3';

export function Headlines({ figures, open }: { figures: Figures; open: OpenFigure }) {
  return (
    <View className={`gap-2 ${useLargeText() ? '' : 'flex-row'}`}>
      {headlinesOf(figures).map(({ label, value, note, leadsTo: figure }) => {
        const words = (
          <>
            <Text variant="caption">{label}</Text>
            <Text
              variant={value.length > 5 ? 'title' : 'lead'}
              className={value.length > 5 ? 'py-1' : 'py-px'}
            >
              {value}
            </Text>
            <Text variant="caption">{note}</Text>
          </>
        );
        return figure ? (
          <Pressable
            key={label}
            role="button"
            onPress={() => open({ figure })}
            className={`${TILE} active:bg-tint`}
          >
            {words}
          </Pressable>
        ) : (
          <View key={label} accessible className={TILE}>
            {words}
          </View>
        );
      })}
    </View>
  );
}
