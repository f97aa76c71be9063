export interface Row {
  /** The number that a spreadsheet shows beside this row, counting titles and empty rows. */
  number: number;
  cells: string[];
  /** Why the cells may not be under their headings. */
  fault?: string;
  /** The headings above it, where they are not the table's, and the columns that they change. */
  otherHeadings?: { row: number; changed: number[] };
  /** The cells that are empty only because their formulas failed. */
  failedColumns?: number[];
  /** In a workbook: by hand, or by a filter. */
  hidden?: boolean;
  /** The cells that have a line through all or part of them. */
  struckColumns?: number[];
}

export interface Sheet {
  name: string;
  hidden?: boolean;
  /** Only the rows that hold something. */
  rows: Row[];
}

export interface ColumnRule {
  /** The heading in files that the app writes, and the column's name in messages. */
  label: string;
  required?: boolean;
  /** What people call it, likeliest first. Tried on a heading's lower-case words. */
  headings: RegExp[];
  /** Look-alike headings that mean something else. */
  except?: RegExp;
  /** Whether a column's first values can be this field's. If not, its heading is passed over. */
  suits?(cells: string[]): boolean;
  /** Further columns that hold more of the same, such as "Test 2". Each adds a line. */
  continuedIn?: RegExp;
  /** Columns straight after it that have no heading continue it too. */
  spillsOver?: boolean;
}

/** The columns that an importer wants. Earlier fields choose their column first. */
export type Layout<Field extends string> = Record<Field, ColumnRule>;

/** Where each field is, as an index into a table's headings. */
export type Columns<Field extends string> = Partial<Record<Field, number>>;

export interface Table<Field extends string> {
  /** The sheet that was read, and every sheet that could be. A text file is one unnamed sheet. */
  sheet: string;
  sheets: string[];
  /** The other sheets that have the required columns too. */
  unreadSheets: string[];
  /** What the table is called: the rows above its headings, then its sheet's and file's names. */
  titles: string[];
  headings: string[];
  /** The first value in each column, or nothing if the column is empty. */
  firstValues: string[];
  /** It is a text file that may read better in another encoding. */
  garbled: boolean;
  /** The guess. To correct it, pass on a copy of the table with other columns. */
  columns: Columns<Field>;
  /** The rows below the headings. */
  rows: Row[];
  /** The numbers of the hidden or struck-out rows that the user wants read after all. */
  putBack?: ReadonlySet<number>;
}

export interface TableOptions {
  sheet?: string;
  /** For text with no byte-order mark. Excel's plain "CSV" is Windows-1252. */
  encoding?: 'utf-8' | 'windows-1252';
}

export interface Problem {
  /** Null when it is about the whole file. */
  row: number | null;
  message: string;
}
