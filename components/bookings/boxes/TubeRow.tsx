import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import { tubesToExpect, type BoxTube } from '@/lib/bookings/boxes/answer';
import { dotted, unbroken } from '@/lib/text';

const MOST_ICONS = 4;

export const tubeNames = (tube: BoxTube) => dotted(...tubesToExpect(tube).map(it => it.name));

export function TubeIcons({ tube }: { tube: BoxTube }) {
  return (
    <View className="flex-row gap-2">
      {tubesToExpect(tube)
        .slice(0, MOST_ICONS)
        .map(({ name, cap }) => (
          <TubeIcon key={name} cap={cap} />
        ))}
    </View>
  );
}

export function CodeLine({
  tube,
  detail,
  plain,
}: {
  tube: BoxTube;
  detail: string;
  plain?: boolean;
}) {
  return (
    <Text variant="caption" color="neutral">
      {tube.urgent && (
        <Text variant="label" color="bad">
          Urgent ·{' '}
        </Text>
      )}
      <Text variant="label" color={plain ? 'neutral' : 'action'}>
        {tube.code}
      </Text>
      {detail ? ` · ${detail}` : ''}
    </Text>
  );
}

interface Props {
  tube: BoxTube;
  /** In place of its tests. */
  detail?: string;
  /** Beside the words, and part of what is tapped. */
  aside?: ReactNode;
  /** A control of its own at the right. */
  action?: ReactNode;
  onPress?(): void;
}

/** A patient on a box's list. */
export function TubeRow({ tube, detail = tube.tests, aside, action, onPress }: Props) {
  const words = (
    <WithAside aside={aside}>
      <Text variant="strong">
        {tube.patientName} <Text variant="caption">{unbroken(tube.ageAndSex)}</Text>
      </Text>
      <CodeLine tube={tube} detail={detail} />
    </WithAside>
  );
  const row = onPress ? (
    <Pressable role="button" onPress={onPress} className="min-h-11 py-1.5 active:opacity-60">
      {words}
    </Pressable>
  ) : (
    <View className="min-h-11 py-1.5">{words}</View>
  );
  return <View testID="tube">{action ? <WithAside aside={action}>{row}</WithAside> : row}</View>;
}
