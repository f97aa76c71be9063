import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BOX, TONE_ICON } from './tones';

interface Props {
  tone: Tone;
  title: string;
  icon?: IconName;
  /** Text, or anything else that belongs under the title. */
  children?: ReactNode;
}

export function Callout({ tone, title, icon = TONE_ICON[tone], children }: Props) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className={`gap-2 rounded-2xl border p-4 ${TONE_BOX[tone]}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color={tone} />
        <Text variant={children ? 'heading' : 'strong'} color={tone} className="flex-1">
          {title}
        </Text>
      </View>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </View>
  );
}
