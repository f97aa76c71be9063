/** @jsxImportSource react */
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Palette } from '@/constants/colors';
import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { themedStyles } from './plain-styles';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The id of what it describes. In a reused row, it does not ease from another one's colour. */
  about?: string;
}

const tint = (colors: Palette, tone: Tone) => ({
  backgroundColor: colors[`${tone}-fill`],
  borderColor: colors[`${tone}-edge`],
});

const useTints = themedStyles(colors => ({
  neutral: tint(colors, 'neutral'),
  info: tint(colors, 'info'),
  good: tint(colors, 'good'),
  warning: tint(colors, 'warning'),
  bad: tint(colors, 'bad'),
}));

const styles = StyleSheet.create({
  pill: { borderRadius: 999, borderWidth: 1 },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  cover: { position: 'absolute', top: -1, right: -1, bottom: -1, left: -1, opacity: 0 },
});

const FADES = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: 300,
};

/** An animated view is costly, so a chip has one only after its tone has changed. */
function FormerTint({ tone }: { tone: Tone }) {
  const former = useTints()[tone];
  if (useReducedMotion()) return null;
  return <Animated.View style={[styles.pill, styles.cover, former, FADES]} />;
}

/** A tinted pill. When its tone changes live, it eases to the new colour. */
export const Chip = memo(function Chip({ label, tone = 'neutral', icon, about }: Props) {
  const [seen, setSeen] = useState<{ about?: string; tone: Tone; former?: Tone }>({ about, tone });
  if (seen.about !== about) setSeen({ about, tone });
  else if (seen.tone !== tone) setSeen({ about, tone, former: seen.tone });
  return (
    <View style={[styles.pill, styles.words, useTints()[tone]]}>
      {seen.former && <FormerTint key={seen.former} tone={seen.former} />}
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="label" color={tone} capped>
        {label}
      </Text>
    </View>
  );
});
