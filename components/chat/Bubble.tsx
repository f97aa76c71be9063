/** @jsxImportSource react */
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useName } from '@/hooks/people/usePeople';
import type { Message } from '@/lib/chat/message';
import { REMOVAL_LABELS } from '@/lib/chat/preview';
import { isQueued, type Line } from '@/lib/chat/transcript';
import { dotted } from '@/lib/text';

import { useBubbleLooks } from './bubble-look';
import { BubbleFile } from './BubbleFile';
import { SendFailure, TimeAndDelivery } from './DeliveryState';
import { HoldButtons } from './HoldButtons';
import { LinkedText } from './LinkedText';
import { Quote } from './Quote';
import { SampleLink } from './SampleTag';

const styles = StyleSheet.create({
  bubble: { gap: 4, padding: 6 },
  wide: { width: 288 },
  pressed: { opacity: 0.8 },
  words: { paddingHorizontal: 6, paddingTop: 2 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
});

function Sender({ senderId, side }: Message) {
  const name = useName(senderId);
  // Never empty, so that the bubble keeps its height while the name loads.
  return (
    <Text variant="label" color="action" numberOfLines={1} style={styles.words}>
      {dotted(name, side === 'support' && 'Support') || ' '}
    </Text>
  );
}

export function Bubble({ line, onMenu }: { line: Line; onMenu(): void }) {
  const { message, failure, startsRun } = line;
  const { sampleCode, attachment, body, removed, replyToId } = message;
  const own = message.senderId === useSession().user.id;
  const unsent = removed === 'message';
  const look = useBubbleLooks()[failure ? 'failed' : own ? 'own' : 'others'];
  const width = attachment || sampleCode || replyToId ? styles.wide : null;
  return (
    // The whole bubble opens the menu: the stamp, which screen readers use, is small for a thumb.
    <Pressable
      testID="bubble"
      accessible={false}
      tabIndex={-1}
      disabled={unsent}
      onPress={onMenu}
      onLongPress={onMenu}
      style={({ pressed }) => [styles.bubble, look, width, pressed && styles.pressed]}
    >
      {!own && startsRun && <Sender {...message} />}
      {replyToId ? <Quote id={replyToId} onLongPress={onMenu} /> : null}
      {sampleCode ? <SampleLink about={message} onLongPress={onMenu} /> : null}
      {attachment && (
        <BubbleFile
          message={message}
          attachment={attachment}
          queued={isQueued(line)}
          sending={line.delivery === 'pending'}
          onLongPress={onMenu}
        />
      )}
      {removed && (
        <View style={[styles.beside, styles.words]}>
          <Icon name="ban-outline" color="muted" size={15} />
          <Text color="muted" style={styles.shrinks}>
            {REMOVAL_LABELS[removed]}
          </Text>
        </View>
      )}
      {body ? <LinkedText text={body} style={styles.words} /> : null}
      <TimeAndDelivery
        at={message.sentAt}
        delivery={own && !unsent ? line.delivery : null}
        onPress={unsent ? undefined : onMenu}
      />
      {line.lastAboutSample && <HoldButtons message={message} />}
      {failure ? <SendFailure message={message} reason={failure} /> : null}
    </Pressable>
  );
}
