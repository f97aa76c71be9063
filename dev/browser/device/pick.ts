import type { LocalImage, Picker } from '@/ports/device';

import { element } from './dom';
import { temporaryFile } from './temporary';

function chooseFiles(options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>) {
  const input = element('input', { ...options, type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

/** Like a phone's picker, reports a picture that it cannot measure as 0 by 0. */
async function measured(file: File): Promise<LocalImage> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const size = { width: bitmap?.width ?? 0, height: bitmap?.height ?? 0 };
  bitmap?.close();
  return { ...temporaryFile(file, file.name), ...size };
}

export const pick: Picker = {
  async documents({ mimes, multiple }) {
    const files = await chooseFiles({ accept: mimes.join(','), multiple });
    return files.map(file => temporaryFile(file, file.name));
  },

  async photos({ limit }) {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(measured));
  },

  async camera() {
    const files = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    return Promise.all(files.map(measured));
  },
};
