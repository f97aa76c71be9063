/** @jsxImportSource react */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/components/ui/plain-styles';

const useStyles = themedStyles(({ hairline, surface }) => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: hairline,
    backgroundColor: surface,
    paddingHorizontal: 16,
  },
  first: { borderTopLeftRadius: 16, borderTopRightRadius: 16, borderTopWidth: 1, paddingTop: 4 },
  last: {
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
    borderBottomWidth: 1,
    paddingBottom: 4,
  },
  inside: { borderColor: hairline, paddingVertical: 4 },
  parted: { borderTopWidth: 1 },
}));

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's slice of a card. A list draws its rows one by one, so no card can hold them all. */
export function CardRow({ first, last, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={[styles.inside, !first && styles.parted]}>{children}</View>
    </View>
  );
}
