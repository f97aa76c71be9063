import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { useColors } from '@/hooks/useColors';

export function Mark() {
  const colors = useColors();
  return (
    <View aria-hidden className="h-20 w-20 items-center justify-center rounded-3xl bg-on-deep">
      <Svg
        width={54}
        height={54}
        viewBox={MARK.viewBox}
        fill="none"
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={MARK.vial} stroke={colors['deep-mid']} />
        <Path d={MARK.pulse} stroke={colors['deep-end']} />
      </Svg>
    </View>
  );
}
