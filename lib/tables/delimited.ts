import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { AppError } from '@/lib/errors';
import { isOtherFormat } from '@/lib/media/content-type';

import { toRow } from './cells';
import { checkRowCount, HEADER_SEARCH_ROWS } from './limits';
import { notATable } from './refusals';
import type { Row, TableOptions } from './types';

const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 32_768;
/** No spreadsheet is larger, even counting its empty cells. */
const GRID = { rows: 1_048_576, columns: 16_384 };

/** The separator under which the top of the file shows the most known headings. */
function chooseSeparator(text: string, score: (rows: Row[]) => number): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const guessed = Papa.parse(sample, { delimitersToGuess: SEPARATORS, skipEmptyLines: true });
  let best = { delimiter: guessed.meta.delimiter, score: 1 };
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(sample, { delimiter });
    const tried = { delimiter, score: score(data.flatMap(cells => toRow(0, cells) ?? [])) };
    if (tried.score > best.score) best = tried;
  }
  return best.delimiter;
}

/** People type `a, "b, c"`, but a quote only opens a cell straight after the separator. */
function closeUpQuotes(text: string, separator: string): string {
  // Unbounded, the repeat would overflow the stack on a file full of quotes.
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*){0,2000}")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** The filled rows of a CSV or TSV file. `score` says how well some rows fit the wanted table. */
export function readDelimited(
  bytes: Uint8Array,
  encoding: TableOptions['encoding'],
  score: (rows: Row[]) => number
): Row[] {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\r\n|\r\n?/g, '\n');
  if (isOtherFormat(text)) throw notATable();

  const delimiter = chooseSeparator(text, score);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text.trimEnd(), delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      if (number > GRID.rows || data.length > GRID.columns) throw notATable();
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) {
        throw new AppError(
          'invalid',
          `Row ${number} has a quotation mark (") out of place. Remove it and try again.`
        );
      }
      const row = toRow(number, data);
      if (row) checkRowCount(rows.push(row) - HEADER_SEARCH_ROWS);
    },
  });
  return rows;
}
