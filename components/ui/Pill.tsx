import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props {
  role: 'tab' | 'radio';
  label: string;
  chosen: boolean;
  onPress(): void;
}

/** It looks 36 high, and takes a tap over 44. */
export function Pill({ role, label, chosen, onPress }: Props) {
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Pressable
      role={role}
      {...state}
      onPress={onPress}
      className="max-w-full py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 items-center justify-center rounded-[18px] border px-3 py-1 ${chosen ? 'border-action bg-action' : 'border-edge bg-surface'}`}
      >
        <Text capped={role === 'tab'} variant="label" color={chosen ? 'on-action' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
