import Papa from 'papaparse';

import { NEEDS_APOSTROPHE } from './cells';
import { fieldsOf } from './columns';
import type { Layout } from './types';

/** Without it, Excel opens UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A CSV file under the layout's own headings, in which no cell is a formula. */
export function writeTable<Field extends string>(
  layout: Layout<Field>,
  records: Record<Field, string>[]
): Uint8Array {
  const fields = fieldsOf(layout);
  const headings = fields.map(field => layout[field].label);
  const rows = records.map(record => fields.map(field => record[field]));
  const text = Papa.unparse([headings, ...rows], {
    escapeFormulae: NEEDS_APOSTROPHE,
    quotes: true,
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
