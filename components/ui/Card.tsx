import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props {
  title?: string;
  onPress?(): void;
  className?: string;
  children: ReactNode;
}

const CARD = 'rounded-2xl border border-hairline bg-surface p-4';

export function Card({ title, onPress, className = 'gap-3', children }: Props) {
  const content = (
    <>
      {title ? (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View className={`${CARD} ${className}`}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${CARD} active:bg-tint ${className}`}
    >
      {content}
    </Pressable>
  );
}
