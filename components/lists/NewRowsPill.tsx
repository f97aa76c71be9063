import { useIsFocused } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { useAnnounce } from '@/hooks/useAnnounce';
import { formatCount } from '@/lib/money';

/** It has a strip of its own under the list, so that it covers no control and moves no row. */
export function NewRowsPill({ count, onPress }: { count: number; onPress(): void }) {
  const words = `${formatCount(count)} new`;
  useAnnounce(useIsFocused() && count > 0 ? `${words} above` : '');
  if (count === 0) return null;
  return (
    <Pressable
      role="button"
      aria-label={`${words}, go to the top`}
      onPress={onPress}
      className="min-h-11 items-center justify-center border-t border-hairline py-1.5 active:opacity-60"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full border px-4 py-1.5 ${TONE_BOX.info}`}
      >
        <Icon name="arrow-up" color="info" size={16} />
        <Text capped variant="label" color="info">
          {words}
        </Text>
      </View>
    </Pressable>
  );
}
