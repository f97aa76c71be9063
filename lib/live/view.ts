import type { Filter, Order } from './query';

export interface Row {
  id: string;
  updatedAt: number;
}

/** One list over a set of rows: a tab, a queue or a search. */
export interface View<T> {
  where?: Filter[];
  orderBy: Order[];
  /** For a search: decides on the phone in place of `where`, which then only narrows the fetch. */
  matches?(row: T): boolean;
  /** Ends the list at this value of its first field. It can move without a new fetch. */
  upTo?: number;
  /** Known to have no rows, so the server is not asked. */
  empty?: boolean;
  pageSize?: number;
}

/** The part of a view that the server is asked. Views that agree on it share their pages. */
export type ViewQuery = Pick<View<unknown>, 'where' | 'orderBy'>;

/** Everything that decides whether a row is in a view, for counting it on the server. */
export const filtersOf = <T>({ where = [], orderBy: [first], upTo }: View<T>): Filter[] =>
  first && upTo !== undefined
    ? [...where, [first[0], first[1] === 'asc' ? '<=' : '>=', upTo]]
    : where;

/** Whether a row with this value in the view's first field lies beyond `upTo`. */
export const isPastEnd = <T>({ orderBy, upTo }: View<T>, value: unknown): boolean =>
  upTo !== undefined && (orderBy[0]?.[1] === 'asc' ? Number(value) > upTo : Number(value) < upTo);
