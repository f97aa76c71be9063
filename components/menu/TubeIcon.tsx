/** @jsxImportSource react */
import { memo } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/components/ui/plain-styles';
import { CAP_COLORS } from '@/constants/colors';
import type { Cap } from '@/lib/menu/tube';

const useStyles = themedStyles(({ field }) => ({
  tube: { width: 14, alignItems: 'center' },
  cap: { height: 10, width: 14, borderRadius: 3, borderWidth: 1, borderColor: field },
  glass: {
    height: 24,
    width: 10,
    borderBottomLeftRadius: 9999,
    borderBottomRightRadius: 9999,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: field,
  },
}));

/** A tube with its cap's colour, or a plain outline. Whoever shows one also names it in words. */
export const TubeIcon = memo(function TubeIcon({ cap }: { cap: Cap | null }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tube}>
      <View style={[styles.cap, cap && { backgroundColor: CAP_COLORS[cap] }]} />
      <View style={styles.glass} />
    </View>
  );
});
