import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Images } from '@/ports/device';

import { storageError, unreadableImage } from './errors';
import { fitWithin, renamedFor } from './image-rules';
import { localFile } from './local-file';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

// A cheap phone has no room for several decoded photos.
const oneAtATime = pLimit(1);

/** At full size, a photo of 50 megapixels takes 200 MB. expo-image can avoid that from Android 8. */
const decodesSmall = () => Platform.OS !== 'android' || Platform.Version >= 26;

/** Decoding turns the picture upright, and saving writes its pixels alone. */
const shrink: Images['shrink'] = async (image, { longEdge, format, quality }) => {
  const held: { release(): void }[] = [];
  const hold = <T extends { release(): void }>(native: T) => {
    held.unshift(native);
    return native;
  };
  let decoded = false;
  try {
    const bounds = { maxWidth: longEdge, maxHeight: longEdge };
    const source = decodesSmall() ? hold(await Image.loadAsync(image.uri, bounds)) : image.uri;
    const context = hold(ImageManipulator.manipulate(source));
    const upright = hold(await context.renderAsync());
    decoded = true;
    const resized = hold(await context.resize(fitWithin(upright, longEdge)).renderAsync());
    const { uri, width, height } = await resized.saveAsync({
      format: FORMATS[format],
      compress: quality,
    });
    return { ...localFile(uri, renamedFor(format, image.name), `image/${format}`), width, height };
  } catch (error) {
    throw decoded ? storageError(error, 'unexpected') : unreadableImage(image.name);
  } finally {
    held.forEach(native => native.release());
  }
};

export const images: Images = {
  shrink: (image, options) => oneAtATime(shrink, image, options),
};
