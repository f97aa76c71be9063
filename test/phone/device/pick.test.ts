import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pick } from '@/adapters/device/pick';

import { put, startEachTestEmpty } from './file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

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

test('a document is copied and measured, even if its provider tells neither size nor type', async () => {
  const uri = put('cache/DocumentPicker/1.csv', 'code,mrp');
  getDocumentAsync.mockResolvedValue(chosen({ uri, name: 'दरें.csv', size: null, mimeType: null }));

  expect(await pick.documents({ mimes: ['text/csv'], multiple: true })).toEqual([
    { uri, name: 'दरें.csv', mime: 'application/octet-stream', size: 8 },
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['text/csv'],
    multiple: true,
    copyToCacheDirectory: true,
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
