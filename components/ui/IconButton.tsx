import { Pressable } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  tile: { box: 'border border-edge bg-info-fill', color: 'action' },
  filled: { box: 'bg-action', color: 'on-action' },
  bare: { box: '', color: 'muted' },
  /** The way out of a screen, which lines up with the page's margin. */
  ink: { box: '-mx-1.5', color: 'ink' },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  unread?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tile',
  disabled,
  unread = 0,
}: Props) {
  const { box, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-60 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} size={21} />
      <Badge count={unread} className="absolute -right-1.5 -top-1.5" />
    </Pressable>
  );
}
