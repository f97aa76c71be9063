import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { NamedFile } from '@/ports/device';

import { denied, storageError } from './errors';
import { pathOf } from './uris';

const ANDROID_10 = 29;
const FOLDER = 'Vialine';

/** Needs no permission, and numbers a name that is taken. */
async function addToMediaStore(files: NamedFile[]) {
  for (const { uri, name, mime } of files) {
    const entry = { name, parentFolder: FOLDER, mimeType: mime };
    await BlobUtil.MediaCollection.copyToMediaStore(entry, 'Download', pathOf(uri));
  }
}

async function askForStorage() {
  const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    READ_EXTERNAL_STORAGE,
    WRITE_EXTERNAL_STORAGE,
  ]);
  if (Object.values(answers).some(answer => answer !== 'granted')) {
    throw denied('storage access', 'save to Downloads');
  }
}

async function freeName(folder: string, name: string): Promise<string> {
  let candidate = name;
  for (let copy = 1; await BlobUtil.fs.exists(`${folder}/${candidate}`); copy++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  return candidate;
}

/** Before Android 10, `copyToMediaStore` overwrites a namesake and leaves the file unlisted. */
async function copyToSharedStorage(files: NamedFile[]) {
  await askForStorage();
  const folder = `${BlobUtil.fs.dirs.LegacyDownloadDir}/${FOLDER}`;
  if (!(await BlobUtil.fs.exists(folder))) await BlobUtil.fs.mkdir(folder);
  for (const { uri, name, mime } of files) {
    const title = await freeName(folder, name);
    const path = `${folder}/${title}`;
    await BlobUtil.fs.cp(pathOf(uri), path);
    const entry = { title, description: FOLDER, mime, path, showNotification: false };
    await BlobUtil.android.addCompleteDownload(entry);
  }
}

/** Saves into Android's public Downloads folder, and resolves to that place in words. */
export async function saveToDownloads(files: NamedFile[]): Promise<string> {
  const save = Number(Platform.Version) >= ANDROID_10 ? addToMediaStore : copyToSharedStorage;
  await save(files).catch(error => {
    throw storageError(error, 'unexpected');
  });
  return `Downloads/${FOLDER}`;
}
