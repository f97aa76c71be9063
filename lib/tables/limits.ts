import { AppError } from '@/lib/errors';
import { formatCount } from '@/lib/money';

const MB = 1024 * 1024;

export const MAX_TABLE_BYTES = 10 * MB;
export const MAX_TABLE_ROWS = 20_000;
/** Room for a full table of 20 columns; a workbook of 10 MB can unpack to gigabytes. */
export const MAX_UNPACKED_BYTES = 40 * MB;
/** More than any field takes, and few enough that no parser is slow on it. */
export const MAX_CELL_LENGTH = 4000;
/** How many filled rows are searched for the headings. */
export const HEADER_SEARCH_ROWS = 50;

/** Screens call this with a picked file's size, before they load it. */
export function checkTableSize(bytes: number): void {
  if (bytes <= MAX_TABLE_BYTES) return;
  throw new AppError(
    'too_large',
    `This file is larger than ${MAX_TABLE_BYTES / MB} MB. Split it, or save only the table as CSV.`
  );
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes <= MAX_UNPACKED_BYTES) return;
  throw new AppError(
    'too_large',
    `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / MB} MB. Save only the table as CSV.`
  );
}

export function checkRowCount(rows: number): void {
  if (rows <= MAX_TABLE_ROWS) return;
  throw new AppError(
    'too_large',
    `This file has more than ${formatCount(MAX_TABLE_ROWS)} rows. Split it into smaller files.`
  );
}
