import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ label, on, disabled, onChange }: Props) {
  const still = useReducedMotion();
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={`min-h-12 flex-row items-center gap-3 py-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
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
