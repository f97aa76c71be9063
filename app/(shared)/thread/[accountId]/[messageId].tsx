import { useLocalSearchParams } from 'expo-router';

import { AttachmentPane } from '@/components/chat/AttachmentPane';
import { IconButton } from '@/components/ui/IconButton';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { usePorts } from '@/contexts/AppContext';
import { useMessage, useSentBy, useThreadId } from '@/hooks/chat/useThreads';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useAction } from '@/hooks/useAction';
import type { Attachment, Message } from '@/lib/chat/message';

function Viewer({ message, attachment }: { message: Message; attachment: Attachment }) {
  const { sharing } = usePorts().device;
  const file = useMediaFile(message.attachmentPath);
  const { uri } = file;
  const share = useAction(async () => uri && sharing.share([{ ...attachment, uri }]));
  return (
    <Screen
      fill
      wide
      title={attachment.name}
      titleLines={2}
      subtitle={useSentBy(message)}
      end={
        <IconButton icon="share-social-outline" label="Share" disabled={!uri} onPress={share.run} />
      }
    >
      <AttachmentPane message={message} attachment={attachment} file={file} />
    </Screen>
  );
}

/** It follows the message, so that an unsend takes the file off the screen too. */
export default function AttachmentViewer() {
  const { messageId } = useLocalSearchParams<{ messageId: string }>();
  const message = useMessage(useThreadId(), messageId);
  const { row } = message;
  if (row?.attachment) return <Viewer message={row} attachment={row.attachment} />;
  if (message.loading && !message.error) {
    return (
      <Screen fill wide title="Attachment">
        <PdfPane uri={null} />
      </Screen>
    );
  }
  return (
    <Screen title="Attachment">
      <Missing
        state={message}
        icon="ban-outline"
        title="This file was removed"
        message="Ask in the chat if you still need it."
      />
    </Screen>
  );
}
