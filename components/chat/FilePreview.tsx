import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PdfPane } from '@/components/ui/PdfPane';
import { MIME } from '@/lib/media/file-types';
import type { PreparedFile } from '@/services/chat/attachments';

import { FileLabel, Picture } from './FileParts';

interface Props {
  file: PreparedFile;
  /** A PDF's pages are drawn only then: several viewers at once are too much for a cheap phone. */
  alone: boolean;
  /** It is then too late to remove it here. Its bubble can cancel it. */
  sending: boolean;
  onRemove(): void;
}

export function FilePreview({ file, alone, sending, onRemove }: Props) {
  return (
    <View className="overflow-hidden rounded-2xl border border-edge">
      {file.thumbnail && (
        <View className={`bg-well ${alone ? 'h-72' : 'h-44'}`}>
          <Picture uri={alone ? file.uri : file.thumbnail.uri} contentFit="contain" />
        </View>
      )}
      {alone && file.mime === MIME.pdf && (
        <View className="h-80">
          <PdfPane uri={file.uri} />
        </View>
      )}
      <View className="flex-row items-center p-2">
        <FileLabel file={file} />
        <IconButton
          icon="close"
          label={`Remove ${file.name}`}
          variant="bare"
          disabled={sending}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
