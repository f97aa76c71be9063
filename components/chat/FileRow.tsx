import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { openAttachment } from '@/hooks/chat/useMessageActions';
import { useSentBy } from '@/hooks/chat/useThreads';
import type { Message } from '@/lib/chat/message';

import { fileFacts, fileIcon, Thumbnail } from './FileParts';
import { SampleCode } from './SampleTag';

export function FileRow({ message }: { message: Message }) {
  const { attachment, sampleCode } = message;
  const sentBy = useSentBy(message);
  if (!attachment) return null;
  return (
    <Pressable
      role="button"
      onPress={() => openAttachment(message)}
      className="flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {attachment.thumbnail ? (
        <Thumbnail path={attachment.thumbnail.path} aspectRatio={1} className="w-14" />
      ) : (
        <IconTile icon={fileIcon(attachment.mime)} large />
      )}
      <View className="flex-1">
        <Text variant="strong">{attachment.name}</Text>
        <Text variant="caption">
          {sampleCode ? (
            <>
              <SampleCode about={message} /> ·{' '}
            </>
          ) : null}
          {fileFacts(attachment)}
        </Text>
        <Text variant="caption">{sentBy}</Text>
      </View>
    </Pressable>
  );
}
