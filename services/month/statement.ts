import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

import { backoff } from '@/lib/backoff';
import type { InputOf } from '@/lib/contract';
import { AppError, toAppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { formatCount } from '@/lib/money';
import { periodName, type Period } from '@/lib/month/calendar';
import { monthCalls, type StatementPage } from '@/lib/month/contract';
import {
  ALL_CLIENTS,
  NO_TOTALS,
  rowsOf,
  withTotals,
  type Heading,
  type StatementRow,
  type Totals,
} from '@/lib/month/statement';
import { printedRow, statementPage } from '@/lib/month/statement-page';
import { statementSheet } from '@/lib/month/statement-sheet';
import { unlessAborted } from '@/lib/promises';
import { inSlices, mapInSteps, nextTurn } from '@/lib/slices';
import { countOf, safeFileName } from '@/lib/text';
import type { NamedFile } from '@/ports/device';
import type { Session } from '@/services/session/session';

/** A phone holds a whole statement in memory. */
const MOST_SAMPLES = 25_000;
/** About 200 pages. A phone lays a PDF out in one piece, which can be neither followed nor stopped. */
const ROWS_PER_PDF = 5000;
const TRIES_PER_PAGE = 3;
/** How much of the bar is for fetching. */
const READING = 0.7;

export interface StatementRequest extends Period {
  /** Null for all clients. */
  client: { id: string; name: string } | null;
  format: 'xlsx' | 'pdf';
}

export interface Progress {
  words: string;
  fraction: number;
}

interface Watch {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

interface Statement {
  heading: Heading;
  totals: Totals;
  rows: StatementRow[];
}

/** One dropped request must not cost all the pages before it. */
async function readPage(
  session: Session,
  input: InputOf<typeof monthCalls.statement>,
  signal: AbortSignal
) {
  for (let tries = 1; ; tries++) {
    await unlessAborted(signal, delay(tries > 1 ? backoff(tries - 2) : 0));
    try {
      return await unlessAborted(signal, session.call(monthCalls.statement, input));
    } catch (error) {
      if (tries === TRIES_PER_PAGE || !toAppError(error).retryable) throw error;
    }
  }
}

async function readStatement(
  session: Session,
  request: StatementRequest,
  { signal, onProgress }: Watch
): Promise<Statement> {
  const { from, to, client } = request;
  const read = (after: StatementPage['next']) =>
    readPage(session, { from, to, clientAccountId: client?.id ?? null, after }, signal);
  let page = await read(null);
  if (!page.start) throw new AppError('unexpected');
  const { size, ...made } = page.start;
  if (size > MOST_SAMPLES) {
    const message = `These days have ${countOf(size, 'sample')}, and a statement takes up to ${formatCount(MOST_SAMPLES)}. Choose fewer days.`;
    throw new AppError('too_large', message);
  }
  const statement: Statement = {
    heading: { from, to, client: client?.name ?? null, ...made },
    totals: NO_TOTALS,
    rows: [],
  };
  for (let done = 0; ; page = await read(page.next)) {
    statement.totals = withTotals(statement.totals, page.samples);
    statement.rows = statement.rows.concat(rowsOf(page.samples));
    if (!page.next) return statement;
    done += page.samples.length;
    onProgress({
      words: `Fetched ${formatCount(done)} of ${countOf(size, 'sample')}`,
      fraction: (READING * done) / size,
    });
  }
}

const nameOf = (heading: Heading) =>
  `Statement ${safeFileName(heading.client ?? ALL_CLIENTS, 40)} ${periodName(heading)}`;

/** In twentieths, so that the sheet is not drawn again for every slice. */
const writing = (words: string, share: number): Progress => ({
  words,
  fraction: READING + ((1 - READING) * Math.floor(share * 20)) / 20,
});

async function writeSheet(
  { ports, user }: Session,
  statement: Statement,
  { signal, onProgress }: Watch
) {
  const { heading, totals, rows } = statement;
  const bytes = await inSlices(statementSheet(ports.lab.name, heading, totals, rows), {
    signal,
    onProgress: share => onProgress(writing('Writing the spreadsheet', share)),
  });
  const uri = await ports.device.files.write(`${user.id}/cache/statement.xlsx`, bytes);
  return [{ uri, name: `${nameOf(heading)}.xlsx`, mime: MIME.xlsx }];
}

async function printPdfs(
  { ports }: Session,
  { heading, totals, rows }: Statement,
  { signal, onProgress }: Watch
) {
  const volumes = chunk(rows, ROWS_PER_PDF);
  const files: NamedFile[] = [];
  for (const [n, volume] of volumes.entries()) {
    const part = volumes.length > 1 ? `${n + 1} of ${volumes.length}` : null;
    onProgress(writing(part ? `Laying out PDF ${part}` : 'Laying out the PDF', n / volumes.length));
    const printed = await inSlices(mapInSteps(volume, printedRow), { signal });
    await nextTurn();
    const page = statementPage({ lab: ports.lab, heading, totals, rows: printed, part });
    await unlessAborted(signal, nextTurn());
    const name = `${nameOf(heading)}${part ? ` part ${part}` : ''}.pdf`;
    files.push(await unlessAborted(signal, ports.device.printToPdf(page, name)));
  }
  return files;
}

/** Resolves to no files if no sample was collected in the period. It rejects once it is cancelled. */
export async function makeStatement(session: Session, request: StatementRequest, watch: Watch) {
  const statement = await readStatement(session, request, watch);
  const write = request.format === 'xlsx' ? writeSheet : printPdfs;
  const files: NamedFile[] =
    statement.rows.length > 0 ? await write(session, statement, watch) : [];
  return { totals: statement.totals, files };
}

export type MadeStatement = Awaited<ReturnType<typeof makeStatement>>;
