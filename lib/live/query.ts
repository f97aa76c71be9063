import { z } from 'zod';

const scalar = z.union([z.string(), z.number(), z.boolean()]);
const valueSchema = scalar.nullable();
type Value = z.infer<typeof valueSchema>;

/** A field, an operator and a value. As data, the server and the phone can both answer it. */
export const filterSchema = z.union([
  z.tuple([z.string(), z.enum(['==', 'array-contains']), valueSchema]),
  z.tuple([z.string(), z.enum(['<', '<=', '>', '>=']), z.number()]),
  z.tuple([z.string(), z.enum(['in', 'array-contains-any']), z.array(valueSchema)]),
]);
export type Filter = z.infer<typeof filterSchema>;

export const orderSchema = z.tuple([z.string(), z.enum(['asc', 'desc'])]);
export type Order = z.infer<typeof orderSchema>;

/** A row's place in an order: its value for each ordered field, then its id. */
export const positionSchema = z.array(scalar);
export type Position = z.infer<typeof positionSchema>;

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
