import { printToFileAsync } from 'expo-print';

import type { Device } from '@/ports/device';

import { localFile } from './local-file';

/** In points. */
const A4 = { width: 595, height: 842 };
const MARGIN = 40;

export const printToPdf: Device['printToPdf'] = async (html, name) => {
  const { uri } = await printToFileAsync({
    html,
    ...A4,
    // For iOS. Android takes its margins from the page's own @page rule.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would otherwise print in the phone's own text size.
    textZoom: 100,
  });
  return localFile(uri, name, 'application/pdf');
};
