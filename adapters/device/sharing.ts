import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { NamedFile, Sharing } from '@/ports/device';

import { saveToDownloads } from './downloads';
import { namedCopy } from './named-copy';
import { pathOf } from './uris';
import { chatApps, shareToChat } from './whatsapp';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * Android reports success once an app is chosen, and iOS once any action ends, Copy and Save to
 * Files among them. Only these two are known to mean that a message went.
 */
const SENDING_ACTIONS = ['com.apple.UIKit.activity.Message', 'com.apple.UIKit.activity.Mail'];

/** On Android `urls` offers only the apps that take several files, even when it holds one. */
function attachmentsOf(files: NamedFile[]) {
  const [first, second] = files;
  if (second) return { urls: files.map(file => file.uri) };
  return first && { url: first.uri, type: first.mime };
}

async function saveToFiles(files: NamedFile[]): Promise<string | null> {
  try {
    await Share.open({ ...attachmentsOf(files), saveToFiles: true });
    return 'Files';
  } catch (error) {
    if ((error as { code?: string }).code === 'CANCELLED') return null;
    throw error;
  }
}

function view({ uri, mime }: NamedFile): Promise<unknown> {
  if (Platform.OS === 'ios') return BlobUtil.ios.openDocument(pathOf(uri));
  return startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const sharing: Sharing = {
  async share(files, text) {
    const attachments = attachmentsOf(files.map(namedCopy));
    const result = await Share.open({ ...attachments, message: text, failOnCancel: false });
    if (!result.success) return 'cancelled';
    return SENDING_ACTIONS.includes(result.message) ? 'done' : 'unknown';
  },

  chatApps,
  shareToChat,
  print: async file => (await import('./print')).printFile(namedCopy(file)),

  async save(files) {
    const copies = files.map(namedCopy);
    return Platform.OS === 'ios' ? saveToFiles(copies) : saveToDownloads(copies);
  },

  async open(file) {
    const copy = namedCopy(file);
    // With no viewer for it, the user can still send it somewhere that has one.
    await view(copy).catch(() => shareAsync(copy.uri, { mimeType: copy.mime }));
  },
};
