import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { images } from '@/adapters/device/images';

import { put, startEachTestEmpty } from './file-system';

jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///IMG_1.HEIC', name: 'IMG_1.HEIC', mime: 'image/heic', size: 3e6 };
const FOR_CHAT = { longEdge: 2048, format: 'jpeg', quality: 0.8 };

/** Plays a picture of this upright size, and notes what is held in memory at each decoding. */
function decodeAs(size) {
  const seen = { held: 0, heldAtDecoding: [], saved: [] };
  const hold = object => {
    seen.held++;
    return { ...object, release: () => seen.held-- };
  };
  Image.loadAsync.mockImplementation(async () => {
    seen.heldAtDecoding.push(seen.held);
    if (!size) throw new Error('Failed to load an image');
    return hold({ size });
  });
  ImageManipulator.manipulate.mockImplementation(() => {
    let current = size;
    const saveAsync = async options => {
      seen.saved.push(options);
      return { uri: put('cache/ImageManipulator/1', 'small'), ...current };
    };
    return hold({
      resize(next) {
        current = next;
        return this;
      },
      renderAsync: async () => hold({ ...current, saveAsync }),
    });
  });
  return seen;
}

startEachTestEmpty();
const apiLevel = jest.spyOn(Platform, 'Version', 'get');
beforeEach(() => apiLevel.mockReturnValue(26));

test.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [640, 480, 640, 480],
  [9000, 1, 2048, 1],
])('a HEIC of %i by %i is saved afresh as a JPEG of %i by %i', async (w, h, width, height) => {
  const seen = decodeAs({ width: w, height: h });

  const small = await images.shrink(PHOTO, FOR_CHAT);

  expect(small).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', size: 5, width, height });
  expect(seen.saved).toEqual([{ format: 'jpeg', compress: 0.8 }]);
});

test('a letterhead can stay a PNG', async () => {
  const seen = decodeAs({ width: 2480, height: 300 });
  const small = await images.shrink(PHOTO, { longEdge: 2480, format: 'png', quality: 1 });
  expect(small).toMatchObject({ name: 'IMG_1.png', mime: 'image/png' });
  expect(seen.saved).toEqual([{ format: 'png', compress: 1 }]);
});

test('photos are never in memory together, or at their full size', async () => {
  const seen = decodeAs({ width: 4000, height: 3000 });
  await Promise.all([PHOTO, PHOTO, PHOTO].map(photo => images.shrink(photo, FOR_CHAT)));
  expect(seen).toMatchObject({ heldAtDecoding: [0, 0, 0], held: 0 });
  expect(Image.loadAsync).toHaveBeenLastCalledWith(PHOTO.uri, { maxWidth: 2048, maxHeight: 2048 });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(PHOTO.uri);
});

test('on Android 7, which expo-image cannot load for, the file is read directly', async () => {
  apiLevel.mockReturnValue(25);
  decodeAs({ width: 4000, height: 3000 });
  expect(await images.shrink(PHOTO, FOR_CHAT)).toMatchObject({ width: 2048 });
  expect(ImageManipulator.manipulate.mock.lastCall[0] === PHOTO.uri).toBe(
    Platform.OS === 'android'
  );
});

test('a picture that cannot be decoded is refused by name', async () => {
  const seen = decodeAs(null);
  await expect(images.shrink(PHOTO, FOR_CHAT)).rejects.toMatchObject({
    kind: 'invalid',
    message: expect.stringContaining('IMG_1.HEIC'),
  });
  expect(seen.held).toBe(0);
});
