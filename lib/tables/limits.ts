import { AppError } from '@/lib/errors';
import { formatCount } from '@/lib/money';

const MB = 1024 * 1024;

export const MAX_TABLE_BYTES = 10 * MB;
export const MAX_TABLE_ROWS = 20_000;
/** Room for a full table of 20 columns; a workbook of 10 MB can unpack to gigabytes. */
const MAX_UNPACKED_BYTES = 40 * MB;
/** A register with a sheet for each day of the year fits. */
const MAX_SHEETS = 400;
const MAX_GRID_CELLS = 4_000_000;
const MAX_STYLE_BYTES = 10 * MB;
/** No spreadsheet is larger, even counting its empty cells. */
export const GRID = { rows: 1_048_576, columns: 16_384 };
/** More than any field takes, and few enough that no parser is slow on it. */
export const MAX_CELL_LENGTH = 4000;
/** How many filled rows are searched for the headings. */
export const HEADER_SEARCH_ROWS = 50;

const COPY_THE_TABLE = 'Copy only the table into a new workbook.';

const atMost = (limit: number, message: string) => (amount: number) => {
  if (amount > limit) throw new AppError('too_large', message);
};

/** Screens call this with a picked file's size, before they load it. */
export const checkTableSize = atMost(
  MAX_TABLE_BYTES,
  `This file is larger than ${MAX_TABLE_BYTES / MB} MB. Split it, or save only the table as CSV.`
);
export const checkRowCount = atMost(
  MAX_TABLE_ROWS,
  `This file has more than ${formatCount(MAX_TABLE_ROWS)} rows. Split it into smaller files.`
);
export const checkUnpackedSize = atMost(
  MAX_UNPACKED_BYTES,
  `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / MB} MB. Save only the table as CSV.`
);
export const checkSheetCount = atMost(
  MAX_SHEETS,
  `This workbook has more than ${MAX_SHEETS} sheets. ${COPY_THE_TABLE}`
);
export const checkGridSize = atMost(
  MAX_GRID_CELLS,
  `This workbook has values far outside its table. ${COPY_THE_TABLE}`
);
export const checkStylesSize = atMost(
  MAX_STYLE_BYTES,
  'This workbook has too many cell formats. Save only the table as CSV.'
);
