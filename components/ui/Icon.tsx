import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { ColorRole } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decoration: the words or label beside it carry the meaning. */
export function Icon({ name, size = 20, color = 'action' }: Props) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
