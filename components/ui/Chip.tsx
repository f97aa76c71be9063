import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted pill. When its tone changes live, it eases to the new colour. */
export function Chip({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const still = useReducedMotion();
  return (
    <Animated.View
      style={{
        borderRadius: 999,
        borderWidth: 1,
        backgroundColor: colors[`${tone}-fill`],
        borderColor: colors[`${tone}-edge`],
        transitionProperty: ['backgroundColor', 'borderColor'],
        transitionDuration: still ? 0 : 300,
      }}
    >
      <View className="flex-row items-center gap-1 px-2.5 py-[3px]">
        {icon && <Icon name={icon} color={tone} size={14} />}
        <Text variant="label" color={tone} capped>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}
