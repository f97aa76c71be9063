import type { Sharing } from '@/ports/device';

import { downloadLink } from './dom';
import { showShareSheet } from './share-sheet';

/** The share sheet and printing answer as iOS does at best, and WhatsApp as it does on Android. */
export const sharing: Sharing = {
  async share(files, text) {
    const hint = 'A phone lists its apps and contacts here.';
    return (await showShareSheet({ title: 'Share sheet', hint, files, text }))
      ? 'done'
      : 'cancelled';
  },

  chatApps: async () => ['WhatsApp'],

  async shareToChat(file, mobile, app) {
    const hint = "An Android phone opens this number's chat here.";
    await showShareSheet({ title: app, hint, files: [file], text: mobile });
    return 'unknown';
  },

  async print(file) {
    const hint = 'A phone lists its printers here.';
    return (await showShareSheet({ title: 'Print', hint, files: [file] })) ? 'done' : 'cancelled';
  },

  async save(files) {
    for (const file of files) downloadLink(file).click();
    return 'Downloads';
  },

  // A browser hands a document to another program by downloading it.
  open: async file => downloadLink(file).click(),
};
