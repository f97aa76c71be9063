import type { Sharing } from '@/ports/device';

import { downloadLink } from './dom';
import { showShareSheet } from './share-sheet';

export const sharing: Sharing = {
  share: showShareSheet,

  async save(files) {
    for (const file of files) downloadLink(file).click();
    return 'Downloads';
  },

  // A browser hands a document to another program by downloading it.
  open: async file => downloadLink(file).click(),
};
