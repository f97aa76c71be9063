import { themedStyles } from '@/components/ui/plain-styles';

const BUBBLE = { maxWidth: '85%', borderRadius: 16, borderWidth: 1 } as const;
const AT_RIGHT = { ...BUBBLE, alignSelf: 'flex-end', borderBottomRightRadius: 6 } as const;
const AT_LEFT = { ...BUBBLE, alignSelf: 'flex-start', borderBottomLeftRadius: 6 } as const;

export const useBubbleLooks = themedStyles(colors => ({
  own: { ...AT_RIGHT, borderColor: colors.edge, backgroundColor: colors.tint },
  failed: { ...AT_RIGHT, borderColor: colors['bad-edge'], backgroundColor: colors['bad-fill'] },
  others: { ...AT_LEFT, borderColor: colors.hairline, backgroundColor: colors.surface },
}));
