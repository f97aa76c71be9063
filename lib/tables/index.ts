export { valueOrBlank, nameOrBlank, oneLine, quoted, spoiledCode } from './cells';
export {
  exampleIn,
  fieldsOf,
  headingOf,
  headingWords,
  missingColumns,
  readColumns,
  sourcesOf,
} from './columns';
export { type SetAsideRow, setAsideRows, unreadColumns } from './left-out';
export { checkTableSize, MAX_TABLE_BYTES, MAX_TABLE_ROWS } from './limits';
export { openTable } from './open-table';
export { inRowOrder, listProblems } from './problems';
export { readRecords, type TableRecord } from './records';
export type { Layout, Problem, Table, TableOptions } from './types';
export { writeTable } from './write-table';
