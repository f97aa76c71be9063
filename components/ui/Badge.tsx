import { View } from 'react-native';

import { growsTo, Text } from './Text';

/** An unread count. The control that carries it says the number in its own label. */
export function Badge({ count, className = '' }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`min-w-5 items-center rounded-full bg-alert px-1.5 py-px ${className}`}
    >
      <Text variant="label" color="on-deep" {...growsTo(1.2)}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
