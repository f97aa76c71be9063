import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import { CHAT_PACKAGES } from '@/constants/chat-apps';
import { AppError } from '@/lib/errors';
import type { ChatApp, Sharing } from '@/ports/device';

import { namedCopy } from './named-copy';

const APPS: ChatApp[] = ['WhatsApp', 'WhatsApp Business'];

/** iOS can open a number's chat or share a file, but not both at once. */
const canOpen = async (app: ChatApp) =>
  Platform.OS === 'android' && (await Share.isPackageInstalled(CHAT_PACKAGES[app])).isInstalled;

export const chatApps: Sharing['chatApps'] = async () => {
  const found = await Promise.all(APPS.map(canOpen));
  return APPS.filter((_, at) => found[at]);
};

export const shareToChat: Sharing['shareToChat'] = async (file, mobile, app) => {
  // The library would open the Play Store and report success.
  if (!(await canOpen(app))) throw new AppError('not_found', `${app} is not on this phone.`);
  const options = {
    social: app === 'WhatsApp' ? Social.Whatsapp : Social.Whatsappbusiness,
    url: namedCopy(file).uri,
    type: file.mime,
    // Documented and read by the library, but missing from its types.
    whatsAppNumber: mobile.replace(/\D/g, ''),
  } as const;
  await Share.shareSingle(options);
  // It answers as soon as WhatsApp has been asked to open.
  return 'unknown';
};
