import { Image, type ImageProps } from 'expo-image';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { extensionOf, isImage } from '@/lib/media/file-types';
import { dotted, formatBytes } from '@/lib/text';
import type { LocalFile } from '@/ports/device';

type FileDetails = Omit<LocalFile, 'uri'>;

export function fileIcon(mime: string): IconName {
  if (isImage(mime)) return 'image';
  return /xls|csv/.test(extensionOf(mime) ?? '') ? 'grid' : 'document-text';
}

/** "PDF · 2.2 MB" */
export const fileFacts = ({ mime, size }: FileDetails) =>
  dotted(extensionOf(mime)?.toUpperCase(), formatBytes(size));

export function FileLabel({ file }: { file: FileDetails }) {
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <IconTile icon={fileIcon(file.mime)} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption">{fileFacts(file)}</Text>
      </View>
    </View>
  );
}

/** Fills its parent. The library keeps no copy on disk, where an unsend could not reach it. */
export function Picture({ uri, ...props }: ImageProps & { uri: string }) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: '100%', height: '100%' }}
      {...props}
    />
  );
}

interface ThumbnailProps {
  path: string;
  aspectRatio: number;
  className: string;
}

/** Takes its full space before the picture has arrived. */
export function Thumbnail({ path, aspectRatio, className }: ThumbnailProps) {
  const { uri, error } = useMediaFile(path);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-xl bg-well ${className}`}
      style={{ aspectRatio }}
    >
      {uri ? (
        <Picture uri={uri} />
      ) : (
        <Icon name={error ? 'cloud-offline-outline' : 'image-outline'} color="muted" size={24} />
      )}
    </View>
  );
}
