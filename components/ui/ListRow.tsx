/** @jsxImportSource react */
import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { dimsWhenPressed, themedStyles } from './plain-styles';
import { Text } from './Text';
import { WithAside } from './WithAside';

interface Props {
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail?: string | null;
  /** A status or a small button: at the right, or under the words where it would squeeze them. */
  chip?: ReactNode;
  /** What sits at the right. A row that opens something has an arrow by default. */
  end?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

const useStyles = themedStyles(({ hairline }) => ({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  disabled: { opacity: 0.4 },
  words: { flex: 1 },
  rows: { marginVertical: -8 },
  parted: { borderTopWidth: 1, borderColor: hairline },
}));

/** An icon takes some of the words' room, so that a short chip still fits a width of 320. */
const BESIDE_ICON = 124;

export function ListRow({ icon, tone, title, detail, chip, end, onPress, disabled }: Props) {
  const styles = useStyles();
  const words = (
    <>
      <Text variant="strong">{title}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        {chip ? (
          <WithAside aside={chip} leastWidth={icon && BESIDE_ICON}>
            {words}
          </WithAside>
        ) : (
          words
        )}
      </View>
      {end ?? (onPress && !chip && <Icon name="chevron-forward" color="muted" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={dimsWhenPressed([styles.row, disabled && styles.disabled])}
    >
      {content}
    </Pressable>
  );
}

/** Rows inside a card, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.parted}>{row}</View>
      ))}
    </View>
  );
}
