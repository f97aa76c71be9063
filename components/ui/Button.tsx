import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useLargeText } from '@/hooks/useLargeText';

import { Icon, type IconName } from './Icon';
import { memoControl } from './memo-control';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'border-action bg-action', color: 'on-action' },
  secondary: { box: 'border-edge bg-surface', color: 'action' },
  warning: { box: 'border-warning-edge bg-warning-fill', color: 'warning' },
  caution: { box: 'border-bad-edge bg-surface', color: 'bad' },
  danger: { box: 'border-bad bg-bad-fill', color: 'bad' },
  quiet: { box: 'border-transparent', color: 'action' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a row's action. */
  small?: boolean;
  /** In a header, or where it shares the screen with a document. */
  capped?: boolean;
  /** For screen readers, where the label alone would not say which row is meant. */
  spoken?: string;
  className?: string;
}

export const Button = memoControl(function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy, disabled, className = '' } = props;
  const { box, color } = VARIANTS[variant];
  const colors = useColors();
  // With no outline and no icon, a button would read as a heading.
  const showsIcon = !useLargeText() || variant === 'quiet';
  return (
    <Pressable
      role="button"
      aria-label={props.spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`${props.small ? 'min-h-11 rounded-xl px-3.5' : 'min-h-12 rounded-2xl px-3'} max-w-full flex-row items-center justify-center gap-2 border py-2 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && showsIcon && <Icon name={icon} color={color} size={18} />
      )}
      <Text capped={props.capped} variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
});

/** Buttons side by side, each with `grow`. They stack where the words would not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
