import { clamp } from 'es-toolkit/math/clamp';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { openAttachment, useQueuedMessage } from '@/hooks/chat/useMessageActions';
import type { Attachment, Message } from '@/lib/chat/message';
import { formatBytes } from '@/lib/text';

import { FileLabel, Thumbnail } from './FileParts';

interface FileProps {
  message: Message;
  attachment: Attachment;
}

function Upload({ message, attachment: { name, size } }: FileProps) {
  const { sentBytes, discard } = useQueuedMessage(message);
  return (
    <View className="flex-row items-center pl-1.5">
      <View className="flex-1 gap-1">
        <ProgressBar label={`Sending ${name}`} fraction={sentBytes / size} />
        <Text variant="caption">
          {formatBytes(sentBytes)} of {formatBytes(size)}
        </Text>
      </View>
      <IconButton icon="close" label={`Cancel ${name}`} variant="bare" onPress={discard} />
    </View>
  );
}

/** A very tall or wide picture is cropped in the thread, and whole in the viewer. */
const boundedRatio = (width: number, height: number) => clamp(width / height, 0.8, 2);

interface Props extends FileProps {
  queued: boolean;
  sending: boolean;
  onLongPress(): void;
}

export function BubbleFile({ message, attachment, queued, sending, onLongPress }: Props) {
  const { thumbnail, name } = attachment;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        disabled={queued}
        onPress={() => openAttachment(message)}
        onLongPress={onLongPress}
        className={`flex-row active:opacity-70 ${thumbnail ? '' : 'p-1.5'}`}
      >
        {thumbnail ? (
          <Thumbnail
            path={thumbnail.path}
            aspectRatio={boundedRatio(thumbnail.width, thumbnail.height)}
            className="w-full"
          />
        ) : (
          <FileLabel file={attachment} />
        )}
      </Pressable>
      {sending && <Upload message={message} attachment={attachment} />}
    </>
  );
}
