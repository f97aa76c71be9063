import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { memoControl } from './memo-control';
import { Text } from './Text';

interface Props {
  role: 'tab' | 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  chosen: boolean;
  onPress(): void;
}

/** It looks 36 high, and takes a tap over 44. */
export const Pill = memoControl(function Pill({ role, label, icon, chosen, onPress }: Props) {
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Pressable
      role={role}
      {...state}
      onPress={onPress}
      className="max-w-full py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 flex-row gap-1 items-center justify-center rounded-[18px] border px-3 py-1 ${chosen ? 'border-action bg-action' : 'border-edge bg-surface'}`}
      >
        {icon && <Icon name={icon} color={chosen ? 'on-action' : 'neutral'} size={14} />}
        <Text
          className="shrink"
          capped={role === 'tab'}
          variant="label"
          color={chosen ? 'on-action' : 'neutral'}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
});
