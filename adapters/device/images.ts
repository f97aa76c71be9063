import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import type { Images } from '@/ports/device';

import { storageError, unreadableImage } from './errors';
import { fitWithin, renamedFor } from './image-rules';
import { localFile } from './local-file';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

// A decoded photo takes 50 MB or more, and a cheap phone has no room for several.
const oneAtATime = pLimit(1);

/** Decoding turns the picture upright, and saving writes its pixels alone. */
const shrink: Images['shrink'] = async (image, { longEdge, format, quality }) => {
  const context = ImageManipulator.manipulate(image.uri);
  let upright: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    upright = await context.renderAsync();
    resized = await context.resize(fitWithin(upright, longEdge)).renderAsync();
    const { uri, width, height } = await resized.saveAsync({
      format: FORMATS[format],
      compress: quality,
    });
    return { ...localFile(uri, renamedFor(format, image.name), `image/${format}`), width, height };
  } catch (error) {
    throw upright ? storageError(error, 'unexpected') : unreadableImage(image.name);
  } finally {
    for (const held of [resized, upright, context]) held?.release();
  }
};

export const images: Images = {
  shrink: (image, options) => oneAtATime(shrink, image, options),
};
