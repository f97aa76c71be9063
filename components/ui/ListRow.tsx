import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/lib/tone';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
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

const ROW = 'min-h-11 flex-row items-center gap-3 py-2';

/** An icon takes some of the words' room, so that a short chip still fits a width of 320. */
const BESIDE_ICON = 124;

export function ListRow({ icon, tone, title, detail, chip, end, onPress, disabled }: Props) {
  const words = (
    <>
      <Text variant="strong">{title}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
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
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW} active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}

/** Rows inside a card, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View className="-my-2">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-hairline' : ''}>{row}</View>
      ))}
    </View>
  );
}
