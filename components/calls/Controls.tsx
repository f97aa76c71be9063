import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const LOOKS = {
  off: { disc: 'bg-on-deep/15', color: 'on-deep', turn: '0deg' },
  on: { disc: 'bg-on-deep', color: 'deep', turn: '0deg' },
  pickUp: { disc: 'bg-answer', color: 'on-deep', turn: '0deg' },
  putDown: { disc: 'bg-alert', color: 'on-deep', turn: '135deg' },
} as const;

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface RoundProps extends Props {
  look: keyof typeof LOOKS;
  disabled?: boolean;
}

export function RoundButton({ label, icon, look, disabled, onPress }: RoundProps) {
  const { disc, color, turn } = LOOKS[look];
  const isSwitch = look === 'on' || look === 'off';
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isSwitch ? look === 'on' : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-2 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-[68px] w-[68px] items-center justify-center rounded-full ${disc}`}
        style={{ transform: [{ rotate: turn }] }}
      >
        <Icon name={icon} color={color} size={28} />
      </View>
      <Text variant="strong" color="on-deep" capped>
        {label}
      </Text>
    </Pressable>
  );
}

export function RoundButtons({ children }: { children: ReactNode }) {
  return <View className="flex-row px-2 pb-10 pt-2">{children}</View>;
}

export function CornerButton({ label, icon, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-xl bg-on-deep/15 active:opacity-60"
    >
      <Icon name={icon} color="on-deep" size={22} />
    </Pressable>
  );
}
