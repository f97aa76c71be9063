import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Device, Sharing } from '@/ports/device';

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

export const printFile: Sharing['print'] = async ({ uri }) => {
  try {
    await printAsync({ uri });
    // Android answers as soon as its dialog opens.
    return Platform.OS === 'ios' ? 'done' : 'unknown';
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
    throw error;
  }
};
