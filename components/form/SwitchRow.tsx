import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  detail?: string;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ label, detail, on, disabled, onChange }: Props) {
  const still = useReducedMotion();
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={`min-h-12 flex-row items-center gap-3 py-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <View className={`w-12 flex-row rounded-full p-1 ${on ? 'bg-action' : 'bg-field'}`}>
        <Animated.View
          style={{
            transform: [{ translateX: on ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: still ? 0 : 150,
          }}
        >
          <View className="h-5 w-5 rounded-full bg-on-action" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
