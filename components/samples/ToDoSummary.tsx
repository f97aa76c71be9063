import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useSampleCount } from '@/hooks/useSamples';
import { formatCount } from '@/lib/money';

import { TO_DO_LISTS, TO_DO_NAMES, type ToDoName } from './to-do-lists';

/** What needs the client today. It takes no room when nothing does. */
export function ToDoSummary() {
  const counts: Record<ToDoName, number> = {
    resend: useSampleCount('resend'),
    onHold: useSampleCount('onHold'),
    rejected: useSampleCount('rejected'),
    overdue: useSampleCount('overdue'),
    notArrived: useSampleCount('notArrived'),
    unshared: useSampleCount('unshared'),
  };
  const open = TO_DO_NAMES.filter(name => counts[name] > 0);
  if (open.length === 0) return null;
  return (
    <View className="mb-3 rounded-2xl border border-hairline bg-surface px-3 pb-1 pt-3">
      <Text variant="label" color="muted" role="heading">
        Needs your attention
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {open.map(name => {
          const { short, tone, icon } = TO_DO_LISTS[name];
          return (
            <Pressable
              key={name}
              role="button"
              onPress={() => router.push(`/client/to-do/${name}`)}
              className="min-h-11 justify-center active:opacity-60"
            >
              <Chip label={`${formatCount(counts[name])} ${short}`} tone={tone} icon={icon} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
