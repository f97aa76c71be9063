import { uniq } from 'es-toolkit/array/uniq';

import { asPart, flatMapInSteps, mapInSteps, type Work } from '@/lib/slices';
import { listProblems, type Problem, readRecords, type Table } from '@/lib/tables';

import { withClientFrom } from './client-columns';
import { type NamedAccount, NO_ACCOUNT, settleAccounts } from './clients';
import { type DatedEntry, withDates } from './dated-entries';
import { type Entry, gatherEntries, storedCode } from './entries';
import { settleFurtherColumns } from './further-columns';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import type { MenuLookup } from './menu-lookup';
import { type ManifestAnswers, type ManifestQuestion, Questions } from './questions';
import { createEntryReader, type ManifestSample } from './read-entry';

export interface ManifestContext {
  /** The account that the agent chose for the box. It may be empty if the file names its clients. */
  clientAccountId: string;
  /** The accounts that the file may name. */
  accounts: NamedAccount[];
  /** The agent's date and time for the box. A row takes from it whichever it leaves out. */
  collectedAt: number;
  menu: MenuLookup;
}

export interface Manifest {
  /** Read in full. A sample with a problem or an open question is not among them. */
  samples: ManifestSample[];
  problems: Problem[];
  questions: ManifestQuestion[];
  /** Every sample code in the file, whatever is answered or put back. */
  codes: string[];
  unreadColumns: number[];
}

/** A problem withholds its whole sample, so the first one names the sample's other rows. */
function withOtherRows({ rows }: Entry, problems: Problem[]): Problem[] {
  const [first, ...rest] = problems;
  if (!first) return problems;
  const reported = new Set(problems.map(({ row }) => row));
  const others = rows.map(({ row }) => row).filter(row => !reported.has(row));
  if (others.length === 0) return problems;
  const subject = others.length === 1 ? `Row ${others[0]} is` : `Rows ${others.join(', ')} are`;
  return [{ ...first, message: `${first.message} ${subject} left out with it.` }, ...rest];
}

/**
 * Reads a table opened with `MANIFEST_LAYOUT`, again with each answer. Throws an AppError if the
 * sample code, the patient's name or the tests have no column.
 */
export function* readManifest(
  table: Table<ManifestField>,
  context: ManifestContext,
  answers: ManifestAnswers = {}
): Work<Manifest> {
  const questions = new Questions(answers);
  const records = yield* readRecords(table, MANIFEST_LAYOUT);
  yield 0.1;
  const columns = yield* settleFurtherColumns(table, records, context, questions);
  const withClients = yield* mapInSteps(records, record => withClientFrom(columns.clients, record));
  const gathered = yield* asPart(0.15, 0.3, gatherEntries(table, withClients, columns));
  const entries = yield* withDates(gathered, context.collectedAt);
  yield 0.4;
  const accountIds = yield* settleAccounts(entries, context, questions);
  const sound = entries.filter(({ faults }) => faults.length === 0);
  const file = { ...context, table, columns, entries: sound };
  const readEntry = yield* createEntryReader(file, questions);

  const samples: ManifestSample[] = [];
  function* problemsOf(entry: DatedEntry, accountId: string | undefined): Work<Problem[]> {
    const { row, rows, faults } = entry;
    if (faults.length > 0) return faults;
    if (accountId === NO_ACCOUNT) return [{ row, message: 'You chose no account for this row.' }];
    const { sample, problems } = yield* readEntry(entry, accountId);
    if (rows.some(({ cells }) => columns.undecided.some(at => cells[at]))) return [];
    if (sample) samples.push(sample);
    return problems.map(message => ({ row, message }));
  }
  const problems: Problem[][] = [];
  for (const [at, entry] of entries.entries()) {
    problems.push(withOtherRows(entry, yield* problemsOf(entry, accountIds[at])));
    yield 0.5 + (0.5 * at) / entries.length;
  }

  return {
    samples,
    problems: listProblems(table, problems.flat()),
    questions: questions.list(),
    codes: uniq(yield* flatMapInSteps(records, ({ values }) => storedCode(values.code) ?? [])),
    unreadColumns: columns.unread,
  };
}
