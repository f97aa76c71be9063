import { unreadableImage } from '@/adapters/device/errors';
import { fitWithin, renamedFor } from '@/adapters/device/image-rules';
import type { Images } from '@/ports/device';

import { temporaryFile } from './temporary';

export const images: Images = {
  async shrink(image, { longEdge, format, quality }) {
    const source = await (await fetch(image.uri)).blob();
    // Decoding applies the EXIF orientation, and a canvas keeps no metadata.
    const bitmap = await createImageBitmap(source).catch(() => {
      throw unreadableImage(image.name);
    });
    const size = fitWithin(bitmap, longEdge);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    if (!context) throw unreadableImage(image.name);
    if (format === 'jpeg') {
      context.fillStyle = 'white';
      context.fillRect(0, 0, size.width, size.height);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { ...temporaryFile(blob, renamedFor(format, image.name)), ...size };
  },
};
