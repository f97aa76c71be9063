import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { withWholeTimes } from '@/lib/text';

import { Text } from './Text';

interface Props {
  above: string;
  title: string;
  below?: string;
  /** For words that change with the clock, which a screen reader should not keep repeating. */
  silent?: boolean;
  children?: ReactNode;
}

const LONG_TITLE = 21;

/** The answer that a screen opens with, large, on the deep gradient. One to a screen. */
export function Headline({ above, title, below, silent, children }: Props) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.deep, colors['deep-mid'], colors['deep-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 16, overflow: 'hidden' }}
    >
      <View className="absolute -right-14 -top-20 h-40 w-40 rounded-full bg-on-deep/10" />
      <View accessible aria-live={silent ? 'off' : 'polite'} className="gap-1 p-4">
        <Text variant="strong" color="on-deep">
          {above}
        </Text>
        <Text variant={title.length > LONG_TITLE ? 'lead' : 'display'} color="on-deep" capped>
          {withWholeTimes(title)}
        </Text>
        {below ? <Text color="on-deep">{withWholeTimes(below)}</Text> : null}
      </View>
      {children ? <View className="-mt-1 gap-3 px-4 pb-4">{children}</View> : null}
    </LinearGradient>
  );
}
