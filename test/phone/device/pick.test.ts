import { writeFileSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { pick } from '@/adapters/device/pick';
import { prepareFile } from '@/services/chat/attachments';

import { everyFile, put, startEachTestEmpty, textAt } from './file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: { cp: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const MB = 1024 * 1024;
const CANCELLED = { canceled: true, assets: null };
const chosen = (...assets) => ({ canceled: false, assets });
const photo = fileName => ({
  uri: put(`cache/ImagePicker/${fileName}`, 'pixels'),
  fileName,
  mimeType: 'image/jpeg',
  width: 3000,
  height: 4000,
});

startEachTestEmpty();
beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a cancelled picker gives no files', async () => {
  for (const picker of [getDocumentAsync, launchImageLibraryAsync, launchCameraAsync]) {
    picker.mockResolvedValue(CANCELLED);
  }
  expect(await pick.documents({ mimes: ['application/pdf'], multiple: false })).toEqual([]);
  expect(await pick.photos({ limit: 5 })).toEqual([]);
  expect(await pick.camera()).toEqual([]);
});

const onAndroid = Platform.OS === 'android';
const pickDocuments = (...assets) => {
  getDocumentAsync.mockResolvedValue(chosen(...assets));
  return pick.documents({ mimes: ['text/csv'], multiple: true });
};

test('a document is copied and measured, even if its provider tells neither size nor type', async () => {
  const uri = onAndroid ? 'content://drive/1' : put('cache/DocumentPicker/1.csv', 'code,mrp');
  BlobUtil.fs.cp.mockImplementation(async (_, path) => writeFileSync(path, 'code,mrp'));

  const [file] = await pickDocuments({ uri, name: 'दरें.csv', size: null, mimeType: null });
  expect(file).toMatchObject({ name: 'दरें.csv', mime: 'application/octet-stream', size: 8 });
  expect(textAt(file.uri)).toBe('code,mrp');
  expect(BlobUtil.fs.cp.mock.calls.map(([from]) => from)).toEqual(onAndroid ? [uri] : []);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['text/csv'],
    multiple: true,
    copyToCacheDirectory: !onAndroid,
  });
});

if (onAndroid) {
  test.each([
    ['Tour.mp4', 'video/mp4', 'Tour.mp4 is 900 MB. Documents can be up to 20 MB.'],
    ['Slide.png', 'image/png', 'Slide.png is 900 MB. Images can be up to 50 MB.'],
  ])('%s is refused by its size, and never copied', async (name, mimeType, message) => {
    const [file] = await pickDocuments({ uri: 'content://sd/1', name, mimeType, size: 900 * MB });
    await expect(prepareFile({ ports: {} }, file)).rejects.toThrow(message);
    expect(BlobUtil.fs.cp).not.toHaveBeenCalled();
  });

  test.each([
    ['StorageFileLoadException', /^Rates.csv could not be opened/],
    ['write failed: ENOSPC', /out of storage/],
  ])('a copy that ends in "%s" is explained, and leaves nothing', async (reason, message) => {
    BlobUtil.fs.cp.mockImplementation(async (_, path) => {
      writeFileSync(path, 'code,');
      throw new Error(reason);
    });
    const asset = { uri: 'content://drive/1', name: 'Rates.csv', size: 8 };
    await expect(pickDocuments(asset)).rejects.toThrow(message);
    expect(everyFile()).toEqual([]);
  });
}

test("a camera's photo that is larger than may be sent is shrunk, and not refused", async () => {
  const uri = put('cache/ImagePicker/1.jpg', Buffer.alloc(14 * MB));
  launchCameraAsync.mockResolvedValue(chosen({ uri, mimeType: 'image/jpeg' }));
  const images = { shrink: async (image, { longEdge }) => ({ ...image, size: longEdge }) };
  const [taken] = await pick.camera();
  expect(await prepareFile({ ports: { device: { images } } }, taken)).toMatchObject({
    size: 2048,
    thumbnail: { size: 480 },
  });
});

test('photos keep to the limit when the gallery does not, and all have names', async () => {
  launchImageLibraryAsync.mockResolvedValue(chosen(photo('a.jpg'), photo(null), photo('c.jpg')));

  expect(await pick.photos({ limit: 2 })).toMatchObject([
    { name: 'a.jpg', mime: 'image/jpeg', size: 6, width: 3000, height: 4000 },
    { name: 'Photo.jpg' },
  ]);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 2,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('a new photo is not named after its random file', async () => {
  launchCameraAsync.mockResolvedValue(chosen(photo('0b9f6c1e-55d1.jpeg')));
  expect(await pick.camera()).toMatchObject([{ name: 'Photo.jpg' }]);
});

test('a refused camera is explained, and not opened', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pick.camera()).rejects.toMatchObject({
    kind: 'denied',
    message: 'Vialine needs the camera to take a photo. Allow it in Settings.',
  });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("storage refused at old Android's camera is explained", async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pick.camera()).rejects.toMatchObject({
    kind: 'denied',
    message: expect.stringContaining('storage'),
  });
});
