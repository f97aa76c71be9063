import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import type { Work } from '@/lib/slices';

import { checkSheetCount, checkUnpackedSize } from '../limits';
import { damagedWorkbook } from '../refusals';

/** A file in the archive, in the chunks in which it was unpacked. */
export type Part = Uint8Array[];

/** Deflate expands about a thousandfold at most, so one step yields no more than 1 MB. */
const STEP_BYTES = 1024;

const isNeeded = (path: string) =>
  /^xl\/(?:worksheets\/|_rels\/)?[^/]+\.xml(?:\.rels)?$/.test(path);

export const sizeOf = (part: Part) => part.reduce((sum, chunk) => sum + chunk.length, 0);

/** A workbook's XML by path. It counts what really comes out, since stated sizes may be wrong. */
export function* unpack(bytes: Uint8Array): Work<Map<string, Part>> {
  // This unpacks nothing. It throws if the archive's list of files, which comes last, is cut off.
  unzipSync(bytes, { filter: () => false });

  const parts = new Map<string, Part>();
  let [size, sheets] = [0, 0];
  const archive = new Unzip(file => {
    if (!isNeeded(file.name)) return;
    // In an archive that gives no sizes ahead, fflate also finds the parts of an embedded workbook.
    if (parts.has(file.name)) throw damagedWorkbook();
    if (file.name.includes('sheet')) checkSheetCount(++sheets);
    const part: Part = [];
    parts.set(file.name, part);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      checkUnpackedSize((size += chunk.length));
      if (chunk.length > 0) part.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    yield at / bytes.length;
  }
  return parts;
}
