import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

interface Props {
  above: string;
  title: string;
  below: string;
}

/** The answer that a screen opens with, large, on the deep gradient. One to a screen. */
export function Headline({ above, title, below }: Props) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.deep, colors['deep-mid'], colors['deep-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 16, overflow: 'hidden' }}
    >
      <View className="absolute -right-14 -top-20 h-40 w-40 rounded-full bg-on-deep/10" />
      <View accessible aria-live="polite" className="gap-1 p-4">
        <Text variant="strong" color="on-deep">
          {above}
        </Text>
        <Text variant="display" color="on-deep" capped>
          {title}
        </Text>
        <Text color="on-deep">{below}</Text>
      </View>
    </LinearGradient>
  );
}
