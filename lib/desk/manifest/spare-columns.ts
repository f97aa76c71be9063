// Columns whose headings do not say what they are, so that their cells have to.

import { filterInSteps, mapInSteps, type Work } from '@/lib/slices';
import { quoted, type Table, type TableRecord } from '@/lib/tables';

import type { ManifestField } from './layout';
import type { Questions } from './questions';

export interface Column {
  at: number;
  heading: string;
  /** The rows that have something in it. */
  filled: TableRecord<ManifestField>[];
  /** What they have, once each. */
  cells: string[];
}

export function* columnOf(
  { headings }: Table<ManifestField>,
  records: TableRecord<ManifestField>[],
  at: number
): Work<Column> {
  const cells = new Set<string>();
  const filled = yield* filterInSteps(records, record => record.cells[at] && !record.setAside);
  yield* mapInSteps(filled, record => cells.add(record.cells[at] ?? ''));
  return { at, heading: headings[at] ?? '', filled, cells: [...cells] };
}

export type Fit = 'surely' | 'maybe' | 'no';

interface Purpose {
  /** Starts the key of each question. */
  key: string;
  /** Ends "Does the column … ?" */
  does: string;
  yes: string;
  no: string;
  fits(column: Column): Work<Fit>;
}

/** Sorts columns by whether they serve a purpose, and asks the agent about each that may. */
export function* settleColumns(columns: Column[], purpose: Purpose, questions: Questions) {
  function* ask({ at, heading, filled, cells }: Column) {
    const doubt = {
      kind: 'column' as const,
      key: `${purpose.key} ${at}`,
      title: `Does the column ${quoted(heading)} ${purpose.does}?`,
      note: `It has ${cells.slice(0, 3).map(quoted).join(', ')}${cells.length > 3 ? ' and more' : ''}.`,
      options: [
        { value: 'read', label: purpose.yes },
        { value: 'skip', label: purpose.no },
      ],
    };
    return (yield* mapInSteps(filled, ({ row }) => questions.choose(row, doubt)))[0];
  }
  const verdicts: (string | undefined)[] = [];
  for (const column of columns) {
    const fit = yield* purpose.fits(column);
    verdicts.push(fit === 'maybe' ? yield* ask(column) : fit);
  }
  const those = (...wanted: (string | undefined)[]) =>
    columns.filter((_, place) => wanted.includes(verdicts[place])).map(({ at }) => at);
  return {
    read: those('surely', 'read'),
    /** Those that are read on the agent's word. */
    chosen: those('read'),
    undecided: those(undefined),
    unasked: those('no'),
  };
}
