/** @jsxImportSource react */
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePresence } from '@/hooks/chat/usePresence';
import { useNow } from '@/hooks/useNow';
import type { Presence } from '@/lib/chat/handler';
import type { Thread } from '@/lib/chat/thread';
import { formatSpan, MINUTE } from '@/lib/time';
import type { Tone } from '@/lib/tone';

const LONG_WAIT = 30 * MINUTE;

const ICONS: Record<Presence['doing'], IconName> = {
  replying: 'chatbubble-ellipses',
  calling: 'call',
  handling: 'person',
};

const styles = StyleSheet.create({
  beside: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinks: { flexShrink: 1 },
});

export function Standing({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }) {
  return (
    <View style={styles.beside}>
      <Icon name={icon} color={tone} size={13} />
      <Text capped variant="label" color={tone} style={styles.shrinks}>
        {label}
      </Text>
    </View>
  );
}

export function WaitingFor({ thread: { awaitingReply, askedAt } }: { thread: Thread }) {
  const now = useNow();
  if (!awaitingReply || askedAt === null) return null;
  const tone = now - askedAt >= LONG_WAIT ? 'warning' : 'info';
  return <Standing icon="time" tone={tone} label={`Waiting ${formatSpan(now - askedAt)}`} />;
}

export function WhoHasIt({ thread }: { thread: Thread }) {
  const presence = usePresence(thread);
  return (
    presence && <Standing icon={ICONS[presence.doing]} tone="neutral" label={presence.words} />
  );
}
