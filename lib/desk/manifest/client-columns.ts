// Accounts that are named under some other heading than Client, such as Hospital or Referred by.

import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';

import { mapInSteps, someInSteps, type Work } from '@/lib/slices';
import {
  headingWords,
  type Table,
  type TableRecord,
  unreadColumns,
  valueOrBlank,
} from '@/lib/tables';
import { searchWords } from '@/lib/text';

import { type NamedAccount, spelledOut, spelling } from './clients';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import type { Questions } from './questions';
import { type Column, type Fit, settleColumns } from './spare-columns';

const A_SENDER = /\b(hosp\w*|lab\w*|clinic|cent(re|er)|client|branch|source|from|sender|party)\b/;
const SHORTEST_WORD = 4;

/** Columns that are read as something else, and that a sheet may use for the sender. */
export const referrerColumns = ({ columns }: Table<ManifestField>) =>
  [columns.referringDoctor, columns.ward].filter(at => at !== undefined);

/** Whether reading this table needs the list of accounts. */
export function* mayNameClients(table: Table<ManifestField>): Work<boolean> {
  if (table.columns.client !== undefined) return true;
  const columns = [...unreadColumns(table, MANIFEST_LAYOUT), ...referrerColumns(table)];
  return yield* someInSteps(table.rows, ({ cells }) =>
    columns.some(at => /\p{L}{2}/u.test(cells[at] ?? ''))
  );
}

/** Returns the accounts whose name a cell starts with, and those that it shortens, as "City Hosp." */
function* createAccountFinder(accounts: NamedAccount[]) {
  const named = yield* mapInSteps(accounts, spelledOut);
  const byStart = groupBy(named, ({ name }) => name.slice(0, 2));
  return memoize((cell: string) => {
    const typed = spelling(cell);
    const near = byStart[typed.slice(0, 2)];
    if (!near) return [];
    const words = searchWords(cell);
    const starts = words.map((_, last) => spelling(words.slice(0, last + 1).join(' ')));
    return near.flatMap(({ id, name, own }) => {
      const inFull = starts.includes(name);
      const shortened =
        typed.length >= SHORTEST_WORD &&
        words[0] === own[0] &&
        words.every(word => own.some(it => it.startsWith(word) || `${it}s` === word));
      return inFull || shortened ? { id, inFull, inOneWord: !inFull && words.length === 1 } : [];
    });
  });
}

/** A hospital may be the sender or only where the patient lies, so the agent is asked. */
export function* settleClientColumns(
  table: Table<ManifestField>,
  columns: Column[],
  { accounts, clientAccountId: boxId }: { accounts: NamedAccount[]; clientAccountId: string },
  questions: Questions
) {
  const find = yield* createAccountFinder(accounts);

  function changesNothing(cell: string, client: string) {
    if (!valueOrBlank(cell)) return true;
    if (client) return spelling(cell) === spelling(client);
    const [only, rival] = find(cell);
    return only?.id === boxId && !rival;
  }

  function* fits({ at, heading, filled, cells }: Column): Work<Fit> {
    const naming = (yield* mapInSteps(cells, cell => find(cell))).filter(it => it.length > 0);
    if (naming.length === 0) return 'no';
    const changes = yield* someInSteps(
      filled,
      it => !changesNothing(it.cells[at] ?? '', it.values.client)
    );
    if (!changes) return 'surely';
    if (referrerColumns(table).includes(at))
      return naming.flat().some(({ id, inFull }) => inFull && id !== boxId) ? 'maybe' : 'no';
    // One word of an account's name is often a place, and so turns up among addresses.
    const isLikely =
      naming.flat().some(({ inOneWord }) => !inOneWord) ||
      naming.length > cells.length / 3 ||
      A_SENDER.test(headingWords(heading));
    return isLikely ? 'maybe' : 'no';
  }

  const wording = { does: 'name each sample’s client', yes: 'Yes, use those accounts', no: 'No' };
  return yield* settleColumns(columns, { key: 'client column', ...wording, fits }, questions);
}

/** The row, with the client that the first of these columns to be filled names. */
export function withClientFrom(columns: number[], record: TableRecord<ManifestField>) {
  const client = columns.map(at => valueOrBlank(record.cells[at] ?? '')).find(Boolean);
  const { code, patientName } = record.values;
  // A row of further tests belongs to the sample above, whose client it may repeat.
  return client && (code || patientName)
    ? { ...record, values: { ...record.values, client } }
    : record;
}
