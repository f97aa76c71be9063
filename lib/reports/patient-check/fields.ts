import { labelsIn, type Label } from './labels';
import type { Cell, Line, PrintedPage } from './printed-page';

/** A label with whatever follows it in its cell, or text that has no label. */
export interface Field extends Cell {
  label: Label | null;
  /** The field whose label this text belongs to, where the two were printed apart. */
  owner?: Field;
  /** Where its label's value may be. Layout alone cannot always tell beside from under. */
  values: Field[];
  /** It shares a cell with the field before it. */
  joined: boolean;
  before?: Field;
  after?: Field;
  above?: Field;
  below?: Field;
}

/** In line heights: how far under a label its value can be. */
const REACH = 2.6;
/** No patient's details are in a cell or a row this long, and patterns are slow on endless text. */
const [LONGEST_CELL, MOST_NEIGHBOURS] = [1000, 40];

/** Forms line their colons up in a column of their own. */
function withColonsJoined(cells: Cell[]): Cell[] {
  const joined: Cell[] = [];
  for (const cell of cells) {
    const last = cell.text.startsWith(':') ? joined.pop() : undefined;
    joined.push(last ? { ...last, text: `${last.text} ${cell.text}`, right: cell.right } : cell);
  }
  return joined;
}

/** The words after a labelled code are not part of it: "Sample BX-5004 of Mrs Divya Iyer". */
function endedAtCode(field: Field): Field[] {
  const isCode = ['sample', 'reference', 'other'].includes(field.label?.kind ?? '');
  const [, code, rest] = (isCode && /^(\S*\d\S*) (.*\p{L}{2}.*)/u.exec(field.text)) || [];
  if (!code || !rest) return [field];
  return [
    { ...field, text: code },
    { ...field, label: null, text: rest, joined: true },
  ];
}

function fieldsIn(cell: Cell): Field[] {
  const whole = cell.text.slice(0, LONGEST_CELL).normalize('NFKC').replace(/\s+/g, ' ');
  const xAt = (index: number) => cell.left + ((cell.right - cell.left) * index) / whole.length;
  return [...whole.matchAll(/[^|•·; ][^|•·;]*/g)].flatMap(({ 0: part, index }) => {
    const labels = labelsIn(part.trimEnd());
    return [null, ...labels].flatMap((label, at) => {
      const [start, end] = [index + (label?.start ?? 0), labels[at]?.start ?? part.length];
      const text = part
        .slice(label?.end ?? 0, end)
        .replace(/_{2,}|\.{3,}/g, ' ')
        .trim();
      const [left, right, joined] = [xAt(start), xAt(index + end), start > 0];
      return label || text ? endedAtCode({ label, text, values: [], left, right, joined }) : [];
    });
  });
}

function linkNeighbours(rows: (Line & { fields: Field[] })[]) {
  rows.forEach(({ y, height, fields }, index) => {
    const under = rows
      .slice(index + 1, index + 5)
      .filter(row => row.y - y < REACH * Math.max(height, row.height))
      .flatMap(row => row.fields.slice(0, MOST_NEIGHBOURS));
    fields.forEach((field, at) => {
      const overlapping = under.filter(it => it.left < field.right && field.left < it.right);
      [field.before, field.after, field.below] = [fields[at - 1], fields[at + 1], overlapping[0]];
      const nearest = overlapping.filter(it => !it.above || !fields.includes(it.above));
      for (const lower of nearest) lower.above = field;
    });
  });
}

const isFree = (field?: Field): field is Field => Boolean(field && !field.label && !field.owner);

function placesOfValue(field: Field): (Field | undefined)[] {
  const { label, text, before, after, above, below } = field;
  if (label?.kind === 'role' && !label.colon) return field.joined ? [before] : [above, below];
  if (text) return [];
  // In a row of headings, a heading that is not known here is still not its neighbour's value.
  const heads = isFree(below) && (!isFree(after) || (!label?.colon && isFree(after.below)));
  const amongHeadings =
    heads && [before, after?.after].some(it => it?.label && !it.text && isFree(it.below));
  return amongHeadings ? [below] : [after, heads ? below : undefined];
}

/** A page's text as labels and their values, whether a value follows its label or is under it. */
export function fieldsOn({ lines }: PrintedPage): Field[] {
  const rows = lines.map(line => ({
    ...line,
    fields: withColonsJoined(line.cells).flatMap(fieldsIn),
  }));
  linkNeighbours(rows);
  const fields = rows.flatMap(row => row.fields);
  const labelled = fields.filter(field => field.label);
  for (const field of labelled) field.values = placesOfValue(field).filter(isFree);
  for (const field of labelled) {
    // A label beside a value has a better claim to it than one above, or than a signatory's role.
    for (const value of field.values)
      if (!value.owner || value === field.after) value.owner = field;
  }
  for (const field of labelled) {
    field.values = field.text ? [field] : field.values.filter(value => value.owner === field);
  }
  return fields;
}

/** The label that says what a field's text is, if any does. */
export const labelOf = (field: Field): Label | null => field.label ?? field.owner?.label ?? null;
