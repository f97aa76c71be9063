type Value = string | number | boolean | null;

/** A query as data, so that the server and the phone's mirror can both answer it. */
export type Filter =
  | [field: string, operator: '==' | 'array-contains', value: Value]
  | [field: string, operator: '<' | '<=' | '>' | '>=', value: number]
  | [field: string, operator: 'in' | 'array-contains-any', values: Value[]];

export type Order = [field: string, direction: 'asc' | 'desc'];

/** A row's place in an order: its value for each ordered field, then its id. */
export type Position = (string | number | boolean)[];

const fieldOf = (row: object, field: string) => (row as Record<string, Value | Value[]>)[field];

function passes(row: object, [field, operator, wanted]: Filter): boolean {
  const value = fieldOf(row, field);
  const number = typeof value === 'number' ? value : NaN;
  switch (operator) {
    case '==':
      return value === wanted;
    case 'in':
      return wanted.some(option => option === value);
    case 'array-contains':
    case 'array-contains-any':
      return Array.isArray(value) && [wanted].flat().some(option => value.includes(option));
    case '<':
      return number < wanted;
    case '<=':
      return number <= wanted;
    case '>':
      return number > wanted;
    case '>=':
      return number >= wanted;
  }
}

export const passesAll = (row: object, filters: Filter[] = []): boolean =>
  filters.every(filter => passes(row, filter));

export const positionOf = (row: { id: string }, orderBy: Order[]) =>
  [...orderBy.map(([field]) => fieldOf(row, field)), row.id] as Position;

/** Negative if `a` comes first. Ties go by id, in the last direction, as in Firestore. */
export function comparePositions(a: Position, b: Position, orderBy: Order[]): number {
  for (let index = 0; index < a.length; index++) {
    const [left = '', right = ''] = [a[index], b[index]];
    if (left === right) continue;
    const direction = orderBy[Math.min(index, orderBy.length - 1)]?.[1];
    return left < right === (direction === 'asc') ? -1 : 1;
  }
  return 0;
}
