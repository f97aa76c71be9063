import { mapValues } from 'es-toolkit/object/mapValues';
import { useMemo } from 'react';
import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { FONTS } from '@/constants/fonts';
import type { Tone } from '@/lib/tone';

import { themedStyles } from './plain-styles';

const VARIANTS = StyleSheet.create({
  display: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 36 },
  lead: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 30 },
  title: { fontFamily: FONTS.heavy, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONTS.heavy, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONTS.body, fontSize: 12, lineHeight: 17 },
});

/** A text colour for each role. */
export const useInks = themedStyles(colors => mapValues(colors, color => ({ color })));

export type TextColor = Tone | 'ink' | 'muted' | 'action' | 'on-action' | 'on-deep';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** For what stays on screen or has a fixed shape: it follows the phone's text size only so far. */
  capped?: boolean;
}

/** The test id lets screenshots in a browser keep to the same limit. */
export const growsTo = (limit: number) => ({
  maxFontSizeMultiplier: limit,
  testID: `grows-to-${limit}`,
});

export const CAPPED = growsTo(1.4);

/** `className` is for its place and alignment. Without one, it is spared NativeWind's wrapper. */
export function Text({ variant = 'body', color, capped, style, ...props }: TextProps) {
  const ink = useInks()[color ?? (variant === 'caption' ? 'muted' : 'ink')];
  // NativeWind resolves the classes again whenever the style is a new object.
  const styles = useMemo(() => [VARIANTS[variant], ink, style], [variant, ink, style]);
  return (
    <NativeText
      {...(capped && CAPPED)}
      {...(props.className === undefined && { cssInterop: false })}
      // In a browser it adds the classes to the array itself, where earlier ones would stay.
      style={Platform.OS === 'web' ? [styles] : styles}
      {...props}
    />
  );
}
