import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { AppError } from '@/lib/errors';
import { isOtherFormat } from '@/lib/media/content-type';
import { flatMapInSteps, type Work } from '@/lib/slices';

import { toRow } from './cells';
import { checkRowCount, GRID, HEADER_SEARCH_ROWS } from './limits';
import { textPieces } from './pieces';
import { notATable } from './refusals';
import type { Row, TableOptions } from './types';

const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE_BYTES = 32_768;
/** Several times what a spreadsheet's cell can hold. A row is parsed in one step. */
const LONGEST_ROW = 200_000;

/** How well some rows fit the wanted table. */
type Score = (rows: Row[]) => Work<number>;

const withPlainLineEnds = (text: string) => text.replace(/\r\r\n|\r\n?/g, '\n');

const misplacedQuote = (row: number) =>
  new AppError(
    'invalid',
    `Row ${row} has a quotation mark (") out of place. Remove it and try again.`
  );

/** The separator under which the top of the file shows the most known headings. */
function* chooseSeparator(sample: string, score: Score): Work<string> {
  const guessed = Papa.parse(sample, {
    delimitersToGuess: SEPARATORS,
    skipEmptyLines: true,
    preview: 1,
  });
  let best = { delimiter: guessed.meta.delimiter, score: 1 };
  for (const delimiter of SEPARATORS) {
    yield;
    const { data } = Papa.parse<string[]>(sample, { delimiter });
    const rows = yield* flatMapInSteps(data, cells => toRow(0, cells) ?? []);
    const tried = { delimiter, score: yield* score(rows) };
    if (tried.score > best.score) best = tried;
  }
  return best.delimiter;
}

/** People type `a, "b, c"`, but a quote only opens a cell straight after the separator. */
function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(' "')) return text;
  // Unbounded, the repeat would overflow the stack on a file full of quotes.
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*){0,2000}"?)`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** The rows in a piece of a file, and the text of the last, which the next piece may continue. */
function parsePiece(piece: string, delimiter: string) {
  const text = closeUpQuotes(piece, delimiter);
  const rows: { cells: string[]; sound: boolean }[] = [];
  let [start, end] = [0, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({ cells: data, sound: errors.length === 0 });
      start = end;
      end = meta.cursor;
    },
  });
  return { rows, lastRow: text.slice(start) };
}

/** The filled rows of a CSV or TSV file. */
export function* readDelimited(
  bytes: Uint8Array,
  encoding: TableOptions['encoding'],
  score: Score
): Work<Row[]> {
  const sample = withPlainLineEnds(legacyHookDecode(bytes.subarray(0, SAMPLE_BYTES), encoding));
  if (isOtherFormat(sample)) throw notATable();
  const delimiter = yield* chooseSeparator(sample.trimStart(), score);

  const rows: Row[] = [];
  let number = 0;
  function add({ cells, sound }: { cells: string[]; sound: boolean }) {
    number += 1;
    if (number > GRID.rows || cells.length > GRID.columns) throw notATable();
    // An open quote swallows the rows after it, so none of them can be trusted.
    if (!sound) throw misplacedQuote(number);
    const row = toRow(number, cells);
    if (row) checkRowCount(rows.push(row) - HEADER_SEARCH_ROWS);
  }

  let rest = '';
  for (const { text, fraction } of textPieces([bytes], encoding)) {
    // Papa would drop a byte-order mark from a piece's start, and then miscount its positions.
    const piece = rest + text.replaceAll('\uFEFF', '');
    // A piece may end in the middle of a line's ending.
    const cut = piece.length - (/\r*$/.exec(piece.slice(-2))?.[0].length ?? 0);
    const parsed = parsePiece(withPlainLineEnds(piece.slice(0, cut)), delimiter);
    parsed.rows.slice(0, -1).forEach(add);
    rest = parsed.lastRow + piece.slice(cut);
    if (rest.length > LONGEST_ROW) {
      throw rest.includes('"') ? misplacedQuote(number + 1) : notATable();
    }
    yield fraction;
  }
  parsePiece(rest.trimEnd(), delimiter).rows.forEach(add);
  return rows;
}
