import { once } from 'es-toolkit/function/once';
import { Directory, File, Paths } from 'expo-file-system';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { requestFor } from '@/lib/media/links';
import { unlessAborted } from '@/lib/promises';
import type { DownloadWatch, Files } from '@/ports/device';

import { downloadError, storageError } from './errors';
import { clearTemporary, copiesOf, discard, draftFile } from './temporary';
import { pathOf, uriIn } from './uris';

const uriAt = (path: string) => uriIn(Paths.document, `vialine/${path}`);
const fileAt = (path: string) => new File(uriAt(path));
const folderAt = (path: string) => new Directory(uriAt(path));

async function makeHome() {
  const home = folderAt('');
  home.create({ idempotent: true });
  // Android's manifest turns backups off. iOS has only this flag, which covers all that is inside.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(pathOf(home.uri));
}

/** Fills a draft and moves it into place, so that a crash or a full disk leaves no half file. */
async function keep(path: string, fill: (draft: File) => void | Promise<void>): Promise<string> {
  await makeHome();
  const draft = draftFile();
  try {
    await fill(draft);
    const file = fileAt(path);
    folderAt(`${path}/..`).create({ intermediates: true, idempotent: true });
    discard(file);
    draft.move(file);
    return file.uri;
  } catch (error) {
    discard(draft);
    throw storageError(error, 'unexpected');
  }
}

/**
 * Not `File.downloadFileAsync`: on Android it gives up after ten silent seconds, and holds up every
 * other Expo call until it ends. Not a background session: on iOS that waits for a network forever.
 */
async function downloadTo(draft: File, link: string, { signal, onProgress }: DownloadWatch) {
  const { url, headers: ticket } = requestFor(link);
  const sessionType = FileSystemSessionType.FOREGROUND;
  // Android's client would keep a cancelled download's dead connection, and send Retry down it.
  const headers = { ...ticket, ...Platform.select({ android: { Connection: 'close' } }) };
  // That header counts only once an answer has begun. Until then only the library's own timeout makes
  // Android doubt the connection, so the request is left to run until one or the other.
  let mayCancel = Platform.OS !== 'android';
  const task = createDownloadResumable(url, draft.uri, { sessionType, headers }, () => {
    mayCancel = true;
    if (signal.aborted) cancel();
    else onProgress();
  });
  const cancel = once(() => void task.cancelAsync().catch(() => {}));
  const download = task.downloadAsync().finally(() => {
    // Also for one that has finished: the library keeps its progress listener until then.
    cancel();
    if (signal.aborted) discard(draft);
  });
  const result = await unlessAborted(signal, download).catch(error => {
    if (mayCancel) cancel();
    throw storageError(error, 'offline');
  });
  if (result?.status !== 200) throw downloadError(result?.status);
}

export const files: Files = {
  read: async uri => new File(uri).bytes(),

  write: (path, bytes) => keep(path, draft => draft.write(bytes)),

  async find(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  download: (link, path, watch) => keep(path, draft => downloadTo(draft, link, watch)),

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(entry => entry.name) : [];
  },

  async remove(path) {
    const folder = folderAt(path);
    if (folder.exists) return folder.delete();
    const file = fileAt(path);
    discard(copiesOf(file));
    discard(file);
  },

  clearTemporary,
};
