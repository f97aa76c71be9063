import { use } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useMessageActions, useQueuedMessage } from '@/hooks/chat/useMessageActions';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { previewOf } from '@/lib/chat/preview';
import { isQueued, type Line } from '@/lib/chat/transcript';
import { dotted } from '@/lib/text';
import { formatMoment, formatWhen } from '@/lib/time';

import { IsClosed } from './ClosedThread';
import { ManifestButton } from './ManifestButton';

export function MessageMenu({ line, onClose }: { line: Line; onClose(): void }) {
  const { message } = line;
  const { body, sentAt, readAt } = message;
  const own = message.senderId === useSession().user.id;
  const { reply, copy, unsend } = useMessageActions(message, onClose);
  const { discard } = useQueuedMessage(message);
  const takesReply = !use(IsClosed) && !isQueued(line) && message.removed !== 'message';
  const now = useNow();
  const offline = useOffline();
  return (
    <Sheet
      title="Message options"
      subtitle={dotted(
        formatMoment(sentAt, now),
        readAt !== null && `Read ${formatWhen(readAt, now)}`
      )}
      onClose={onClose}
    >
      <View className="rounded-xl bg-page px-3 py-2.5">
        <Text numberOfLines={2}>{previewOf(message)}</Text>
      </View>
      {takesReply && (
        <Button label="Reply" icon="arrow-undo-outline" variant="secondary" onPress={reply.run} />
      )}
      <ManifestButton message={message} variant="secondary" onOpen={onClose} />
      {body ? (
        <Button
          label="Copy text"
          icon="copy-outline"
          variant="secondary"
          onPress={() => copy.run(body)}
        />
      ) : null}
      {isQueued(line) && (
        <Button label="Discard" icon="trash-outline" variant="caution" onPress={discard} />
      )}
      {own && !isQueued(line) && (
        <Button
          label="Unsend message"
          icon="trash-outline"
          variant="caution"
          disabled={offline}
          busy={unsend.busy}
          onPress={unsend.run}
        />
      )}
    </Sheet>
  );
}
