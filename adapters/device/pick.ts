import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { isTooLargeToPick } from '@/lib/media/file-types';
import type { LocalFile, LocalImage, Picker } from '@/ports/device';

import { denied, unreadableDocument } from './errors';
import { localFile, UNKNOWN_TYPE } from './local-file';
import { discard, draftFile } from './temporary';
import { pathOf } from './uris';

const UNNAMED_PHOTO = 'Photo.jpg';

function localImage({ uri, mimeType, width, height }: ImagePickerAsset, name: string): LocalImage {
  return { ...localFile(uri, name, mimeType), width, height };
}

/**
 * Turns Android's content:// address into a file that every library can read. The picker would do that
 * on the UI thread, whatever the size, and expo-file-system would hold up every other Expo call.
 */
async function copyFromProvider(asset: DocumentPickerAsset): Promise<LocalFile> {
  const { uri, name, mimeType, size } = asset;
  const stated = { uri, name, mime: mimeType ?? UNKNOWN_TYPE, size: size ?? 0 };
  if (isTooLargeToPick(stated)) return stated;
  const copy = draftFile();
  await BlobUtil.fs.cp(uri, pathOf(copy.uri)).catch(error => {
    discard(copy);
    throw unreadableDocument(name, error);
  });
  return localFile(copy.uri, name, mimeType);
}

export const pick: Picker = {
  async documents({ mimes, multiple }) {
    // iOS has fetched the file by the time that its picker closes, and copies it by cloning.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ type: mimes, multiple, copyToCacheDirectory });
    const files: LocalFile[] = [];
    for (const asset of assets ?? []) {
      const { uri, name, mimeType } = asset;
      files.push(
        copyToCacheDirectory ? localFile(uri, name, mimeType) : await copyFromProvider(asset)
      );
    }
    return files;
  },

  // The system's photo picker hands over only what is chosen, and so needs no permission.
  async photos({ limit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      // iOS then converts HEIC itself, including the 10-bit kind that the manipulator cannot draw.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    // Older Android galleries ignore the limit.
    return (assets ?? [])
      .slice(0, limit)
      .map(asset => localImage(asset, asset.fileName ?? UNNAMED_PHOTO));
  },

  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw denied('the camera', 'take a photo');
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' }).catch(
      (error: { code?: string }) => {
        // Before Android 10 the library asks for storage as well.
        const refused = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
        throw refused ? denied('storage access', 'take a photo') : error;
      }
    );
    return (assets ?? []).map(asset => localImage(asset, UNNAMED_PHOTO));
  },
};
