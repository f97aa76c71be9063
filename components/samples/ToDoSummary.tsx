import { router } from 'expo-router';
import { Pressable, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { useSampleCount } from '@/hooks/samples/useSamples';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

import { TO_DO_LISTS, TO_DO_NAMES, type ToDoName } from './to-do-lists';

interface TileProps {
  name: ToDoName;
  count: string;
  /** It is wide enough to say everything on one line. */
  roomy: boolean;
}

function Tile({ name, count, roomy }: TileProps) {
  const { short, tone, icon } = TO_DO_LISTS[name];
  return (
    <Pressable
      role="button"
      aria-label={`${count} ${short}`}
      onPress={() => router.push(`/client/to-do/${name}`)}
      className={`min-h-14 grow justify-center rounded-2xl border py-1.5 active:opacity-60 ${TONE_BOX[tone]} ${roomy ? 'flex-row items-center gap-1.5 px-4' : 'px-2.5'}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} color={tone} size={16} />
        <Text variant="title" color={tone}>
          {count}
        </Text>
      </View>
      <Text variant={roomy ? 'strong' : 'label'} color={tone} className="mr-auto">
        {short}
      </Text>
      {roomy && <Icon name="chevron-forward" color={tone} size={16} />}
    </Pressable>
  );
}

/** What needs the client today. It is one row high, so the list holds still as the counts change. */
export function ToDoSummary() {
  const counts: Record<ToDoName, number> = {
    resend: useSampleCount('resend'),
    onHold: useSampleCount('onHold'),
    rejected: useSampleCount('rejected'),
    overdue: useSampleCount('overdue'),
    notArrived: useSampleCount('notArrived'),
    toSend: useSampleCount('toSend'),
  };
  const open = TO_DO_NAMES.filter(name => name !== 'toSend' && counts[name] > 0);
  if (open.length + counts.toSend === 0) return null;
  const send = counts.toSend > 0 && (
    <Button
      label={`Send ${countOf(counts.toSend, 'report')}`}
      icon="paper-plane"
      className="min-h-14 grow"
      onPress={() => router.push('/client/send-reports')}
    />
  );
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Needs your attention"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 mb-3"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {send}
      {open.map(name => (
        <Tile
          key={name}
          name={name}
          count={formatCount(counts[name])}
          roomy={open.length <= (send ? 1 : 2)}
        />
      ))}
    </ScrollView>
  );
}
