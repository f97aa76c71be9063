import { buf as crc32 } from 'crc-32';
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

/** How each entry begins in the archive's list of files, and where it keeps its checksum. */
const ENTRY = { mark: 0x02014b50, size: 46, checksumAt: 16 };

/** fflate neither checks nor gives these, and one changed bit can unpack as another price. */
function checksumsOf(bytes: Uint8Array) {
  const names: string[] = [];
  // This unpacks nothing. It throws if the list, which comes last, is cut off.
  unzipSync(bytes, { filter: ({ name }) => !names.push(name) });
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = new Map<string | undefined, number>();
  for (let at = bytes.length - ENTRY.size; names.length > 0; at--) {
    if (view.getUint32(at, true) !== ENTRY.mark) continue;
    checksums.set(names.pop(), view.getInt32(at + ENTRY.checksumAt, true));
  }
  return checksums;
}

/** A workbook's XML by path. It counts what really comes out, since stated sizes may be wrong. */
export function* unpack(bytes: Uint8Array): Work<Map<string, Part>> {
  const unchecked = new Map([...checksumsOf(bytes)].filter(([name = '']) => isNeeded(name)));
  const parts = new Map<string, Part>();
  let [size, sheets] = [0, 0];
  const archive = new Unzip(file => {
    if (!isNeeded(file.name)) return;
    // In an archive that gives no sizes ahead, fflate also finds the parts of an embedded workbook.
    if (parts.has(file.name)) throw damagedWorkbook();
    if (file.name.includes('sheet')) checkSheetCount(++sheets);
    const part: Part = [];
    parts.set(file.name, part);
    let checksum = 0;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkUnpackedSize((size += chunk.length));
      if (chunk.length > 0) part.push(chunk);
      checksum = crc32(chunk, checksum);
      if (isLast && checksum === unchecked.get(file.name)) unchecked.delete(file.name);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    yield at / bytes.length;
  }
  if (unchecked.size > 0) throw damagedWorkbook();
  return parts;
}
