import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { LocalImage, Picker } from '@/ports/device';

import { denied } from './errors';
import { localFile } from './local-file';

const UNNAMED_PHOTO = 'Photo.jpg';

function localImage({ uri, mimeType, width, height }: ImagePickerAsset, name: string): LocalImage {
  return { ...localFile(uri, name, mimeType), width, height };
}

export const pick: Picker = {
  async documents({ mimes, multiple }) {
    // The copy turns Android's content:// address into a file that every library can read.
    const { assets } = await getDocumentAsync({
      type: mimes,
      multiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => localFile(uri, name, mimeType));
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
