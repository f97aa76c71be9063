import { AppError } from '@/lib/errors';

const SAVE_AS = 'save it as an Excel Workbook (.xlsx) or as CSV UTF-8';

const refusal = (message: string) => () => new AppError('invalid', message);

export const emptyFile = refusal('This file is empty. Check that you chose the right one.');
export const noRows = refusal('This file has no rows below its headings.');
export const notATable = refusal(
  `This is not a CSV, TSV or XLSX file that can be read. Open the table in a spreadsheet and ${SAVE_AS}.`
);
export const oldWorkbook = refusal(
  `This is an old Office file, such as .xls. Open the table in a spreadsheet and ${SAVE_AS}.`
);
export const lockedWorkbook = refusal(
  `This workbook needs a password, or is an old .xls file under a new name. Remove any password and ${SAVE_AS}.`
);
export const damagedWorkbook = refusal(
  `This workbook is damaged or incomplete. Get it again, or open it and ${SAVE_AS}.`
);
