/** @jsxImportSource react */
import { Pressable, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { dimsWhenPressed } from '@/components/ui/plain-styles';
import { Text, type TextColor } from '@/components/ui/Text';
import { useQueuedMessage } from '@/hooks/chat/useMessageActions';
import type { Message } from '@/lib/chat/message';
import type { Delivery } from '@/lib/chat/transcript';
import { dotted } from '@/lib/text';
import { formatClock } from '@/lib/time';

const LOOKS: Record<Delivery, { word: string; icon: IconName; color: TextColor }> = {
  pending: { word: 'Pending', icon: 'time-outline', color: 'muted' },
  sent: { word: 'Sent', icon: 'checkmark', color: 'muted' },
  read: { word: 'Read', icon: 'checkmark-done', color: 'action' },
  failed: { word: 'Not sent', icon: 'alert-circle', color: 'bad' },
};

const styles = StyleSheet.create({
  stamp: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    alignSelf: 'flex-end',
    paddingHorizontal: 6,
  },
  shrinks: { flexShrink: 1 },
  failure: { gap: 8 },
});
const STAMP = dimsWhenPressed(styles.stamp);

interface TimeAndDeliveryProps {
  at: number;
  /** Only a sender is told how far its message has got. */
  delivery: Delivery | null;
  onPress?(): void;
}

export function TimeAndDelivery({ at, delivery, onPress }: TimeAndDeliveryProps) {
  const look = delivery && LOOKS[delivery];
  const words = dotted(formatClock(at), look?.word);
  return (
    <Pressable
      role="button"
      aria-label={`${words}, message options`}
      disabled={!onPress}
      onPress={onPress}
      style={STAMP}
    >
      <Text variant="caption" style={styles.shrinks}>
        {words}
      </Text>
      {look && <Icon name={look.icon} color={look.color} size={15} />}
    </Pressable>
  );
}

export function SendFailure({ message, reason }: { message: Message; reason: string }) {
  const { retry, discard } = useQueuedMessage(message);
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="label" color="bad" className="px-1.5">
        {reason}
      </Text>
      <ButtonRow>
        <Button label="Discard" variant="caution" className="grow" onPress={discard} />
        <Button label="Retry" icon="refresh" variant="secondary" className="grow" onPress={retry} />
      </ButtonRow>
    </View>
  );
}
