import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { Chip } from '@/components/ui/Chip';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { Attachment } from '@/lib/chat/message';

import { Picture } from './FileParts';

/** A zoomable photo that fills its parent. Its thumbnail stands in until `uri` is there. */
export function PhotoPane({ uri, attachment }: { uri: string | null; attachment: Attachment }) {
  const { thumbnail, name } = attachment;
  const small = useMediaFile(thumbnail?.path ?? null);
  const [space, setSpace] = useState<{ width: number; height: number } | null>(null);
  const shown = uri ?? small.uri;
  return (
    <View
      className="flex-1 overflow-hidden bg-scrim"
      onLayout={({ nativeEvent: { layout } }) =>
        setSpace({ width: layout.width, height: layout.height })
      }
    >
      {shown && space ? (
        <ResumableZoom maxScale={6} extendGestures>
          <View style={thumbnail ? fitContainer(thumbnail.width / thumbnail.height, space) : space}>
            <Picture uri={shown} contentFit="contain" accessible accessibilityLabel={name} />
          </View>
        </ResumableZoom>
      ) : null}
      {!uri && (
        <View className="absolute bottom-3 self-center">
          <Chip label="Loading the full photo" />
        </View>
      )}
    </View>
  );
}
