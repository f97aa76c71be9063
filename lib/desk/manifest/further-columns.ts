import { type ResultOf, type Work } from '@/lib/slices';
import { sourcesOf, type Table, type TableRecord, unreadColumns } from '@/lib/tables';

import { settleAgeColumns } from './age-columns';
import { referrerColumns, settleClientColumns } from './client-columns';
import type { NamedAccount } from './clients';
import { MANIFEST_LAYOUT, type ManifestField } from './layout';
import type { MenuLookup } from './menu-lookup';
import type { Questions } from './questions';
import { type Column, columnOf } from './spare-columns';
import { settleTestColumns } from './test-columns';

/** What the columns that no heading claims are read as. Each has one open question at most. */
export function* settleFurtherColumns(
  table: Table<ManifestField>,
  records: TableRecord<ManifestField>[],
  context: { accounts: NamedAccount[]; clientAccountId: string; menu: MenuLookup },
  questions: Questions
) {
  function* describe(places: number[]): Work<Column[]> {
    const columns: Column[] = [];
    for (const at of places) columns.push(yield* columnOf(table, records, at));
    return columns;
  }
  let spare = yield* describe(unreadColumns(table, MANIFEST_LAYOUT));
  const read: number[] = [];
  const undecided: number[] = [];
  function claim<Settled extends { read: number[]; undecided: number[] }>(settled: Settled) {
    read.push(...settled.read);
    undecided.push(...settled.undecided);
    spare = spare.filter(({ at }) => !read.includes(at) && !undecided.includes(at));
    return settled;
  }

  const ages = claim(yield* settleAgeColumns(table, spare, questions));
  const senders = [...spare, ...(yield* describe(referrerColumns(table)))];
  const clients = claim(yield* settleClientColumns(table, senders, context, questions));
  const tests = claim(yield* settleTestColumns(spare, context.menu, questions));
  return {
    ages: ages.read,
    clients: clients.chosen,
    tests: [...sourcesOf('testCodes', table, MANIFEST_LAYOUT), ...tests.read],
    maybeTests: tests.undecided,
    /** These order no tests as a whole, though a cell may. */
    remarks: tests.unasked,
    read,
    /** The rows that fill any of these wait for the answer. */
    undecided,
    unread: unreadColumns(table, MANIFEST_LAYOUT).filter(at => !read.includes(at)),
  };
}

export type FurtherColumns = ResultOf<typeof settleFurtherColumns>;
