import { toRupees } from '@/lib/money';
import type { Work } from '@/lib/slices';

import {
  aboutStatement,
  aboutUnpriced,
  ALL_CLIENTS,
  formatTotal,
  PRICE_NOT_KEPT,
  statementTitle,
  type Heading,
  type StatementRow,
  type Totals,
} from './statement';
import { openWorkbook, type Cell } from './workbook';

const ROWS_A_STEP = 25;

const time = (shown: number | null) => (shown === null ? null : { time: shown });

const COLUMNS: [name: string, width: number, cell: (row: StatementRow) => Cell][] = [
  ['Sample', 18, ({ sample }) => sample.code],
  ['Client', 28, ({ sample }) => sample.client],
  ['Patient', 26, ({ sample }) => sample.patient],
  ['Age and sex', 12, ({ sample }) => sample.ageAndSex],
  ['Doctor', 20, ({ sample }) => sample.doctor],
  ['Test code', 11, ({ test }) => test.code],
  ['Test', 32, ({ test }) => test.name],
  ['Collected', 18, ({ sample }) => time(sample.collected)],
  ['Received', 18, ({ sample }) => time(sample.received)],
  ['Added later', 18, ({ test }) => time(test.added)],
  ['Reported', 18, ({ test }) => time(test.reported)],
  ['Outcome', 26, ({ test }) => test.outcome],
  ['MRP (₹)', 14, ({ test }) => (test.mrp === null ? PRICE_NOT_KEPT : { money: test.mrp })],
  // A column of its own, so that whoever adds it up gets the total.
  [
    'Totalled (₹)',
    14,
    ({ test }) => (test.counts && test.mrp !== null ? { money: test.mrp } : null),
  ],
];

/** A statement as a spreadsheet. Its totals stand above its rows, where a phone shows them first. */
export function* statementSheet(
  labName: string,
  heading: Heading,
  totals: Totals,
  rows: StatementRow[]
): Work<Uint8Array> {
  const columns = COLUMNS.filter(([name]) => name !== 'Client' || heading.client === null);
  const workbook = openWorkbook(
    'Statement',
    columns.map(([, width]) => width)
  );
  const isPriced = totals.tests === 0 || totals.tests > totals.unpriced;
  workbook.add([
    [{ bold: `${labName}: ${statementTitle(heading)}` }],
    [heading.client ?? ALL_CLIENTS],
    ...aboutStatement(heading).map(line => [line]),
    [],
    [{ bold: 'Samples' }, totals.samples],
    [{ bold: 'Tests' }, totals.tests],
    [
      { bold: 'Total at MRP (₹)' },
      isPriced ? { money: toRupees(totals.paise) } : formatTotal(totals),
      aboutUnpriced(totals),
    ],
    [],
    columns.map(([name]) => ({ bold: name })),
  ]);
  for (let done = 0; done < rows.length; done += ROWS_A_STEP) {
    const some = rows.slice(done, done + ROWS_A_STEP);
    workbook.add(some.map(row => columns.map(([, , cell]) => cell(row))));
    yield done / rows.length;
  }
  return workbook.finish();
}
