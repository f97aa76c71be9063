import { View } from 'react-native';

import { CAP_COLORS } from '@/constants/colors';
import type { Cap } from '@/lib/menu/tube';

/** A tube with its cap's colour, or a plain outline. Whoever shows one also names it in words. */
export function TubeIcon({ cap }: { cap: Cap | null }) {
  return (
    <View aria-hidden className="w-3.5 items-center">
      <View
        className="h-2.5 w-3.5 rounded-[3px] border border-field"
        style={cap && { backgroundColor: CAP_COLORS[cap] }}
      />
      <View className="h-6 w-2.5 rounded-b-full border border-t-0 border-field" />
    </View>
  );
}
