import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BOX } from './tones';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  last?: boolean;
  /** It has not happened yet. */
  ahead?: boolean;
  children?: ReactNode;
}

/** One step of a timeline, joined by a line to the next. */
export function Step({ icon, tone, title, detail, last, ahead, children }: Props) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-8 w-8 items-center justify-center rounded-full border ${TONE_BOX[tone]} ${ahead ? 'border-dashed' : ''}`}
        >
          <Icon name={icon} color={tone} size={15} />
        </View>
        {!last && <View className="w-0.5 flex-1 bg-edge" />}
      </View>
      <View className={`flex-1 ${last ? '' : 'pb-4'}`}>
        <Text variant="strong" color={ahead ? 'muted' : 'ink'}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
        {children}
      </View>
    </View>
  );
}
