import { View } from 'react-native';

import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { TONE_BOX } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'info', large }: Props) {
  const size = large ? 'h-14 w-14 rounded-2xl' : 'h-11 w-11 rounded-xl';
  return (
    <View className={`items-center justify-center border ${size} ${TONE_BOX[tone]}`}>
      <Icon name={icon} color={tone} size={large ? 26 : 20} />
    </View>
  );
}
