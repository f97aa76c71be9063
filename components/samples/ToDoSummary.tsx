import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToDoCounts } from '@/hooks/samples/useToDoCounts';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

/** The client's two jobs: reports to send, and problems to put right. */
export function ToDoSummary() {
  const { toSend, needsYou } = useToDoCounts();
  if (toSend + needsYou === 0) return null;
  return (
    <View className="mb-3 flex-row flex-wrap gap-2">
      {toSend > 0 && (
        <Button
          label={`Send ${countOf(toSend, 'report')}`}
          icon="paper-plane"
          className="grow-[6]"
          onPress={() => router.push('/client/send-reports')}
        />
      )}
      {needsYou > 0 && (
        <Button
          label={`${countOf(needsYou, 'needs', 'need')} you`}
          icon="alert-circle"
          variant="warning"
          className="grow"
          onPress={() => router.push('/client/to-do/needsYou')}
        />
      )}
    </View>
  );
}

/** A delay is worth knowing of, but it is not the client's job, so it is counted apart. */
export function LateLink() {
  const { late } = useToDoCounts();
  if (late === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/client/to-do/late')}
      className="min-h-11 flex-row items-center gap-0.5 active:opacity-60"
    >
      <Text capped variant="label" color="action">
        {formatCount(late)} running late
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Pressable>
  );
}
