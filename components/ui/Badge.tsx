import { View } from 'react-native';

import { growsTo, Text } from './Text';

const TONES = {
  alert: { box: 'bg-alert', color: 'on-deep', mark: '' },
  calm: { box: 'bg-action', color: 'on-action', mark: '' },
  warning: { box: 'bg-warning', color: 'on-action', mark: '!' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface Props {
  count: number;
  tone?: BadgeTone;
  className?: string;
}

/** An unread count. The control that carries it says the number in its own label. */
export function Badge({ count, tone = 'alert', className = '' }: Props) {
  if (count <= 0) return null;
  const { box, color, mark } = TONES[tone];
  return (
    <View
      aria-hidden
      className={`min-w-5 items-center rounded-full px-1.5 py-px ${box} ${className}`}
    >
      <Text variant="label" color={color} {...growsTo(1.2)}>
        {`${count > 99 ? '99+' : count}${mark}`}
      </Text>
    </View>
  );
}
