import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { Filter, Order, Position } from '@/lib/live/query';
import { isTimeField } from '@/lib/stored';

export interface QuerySpec {
  collection: string;
  where?: Filter[];
  orderBy?: Order[];
  after?: Position | null;
  limit?: number;
}

function storedValue(field: string, value: unknown) {
  if (typeof value !== 'number' || !isTimeField(field)) return value;
  // Firestore keeps microseconds, and a cursor must land on the very same one.
  const micros = Math.round(value * 1000);
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
}

export function buildQuery(db: Firestore, spec: QuerySpec) {
  const { where: filters = [], orderBy: orders = [], after } = spec;
  const constraints: QueryConstraint[] = [
    ...filters.map(([field, operator, value]) => where(field, operator, storedValue(field, value))),
    ...orders.map(order => orderBy(...order)),
  ];
  if (after) {
    constraints.push(
      orderBy(documentId(), orders[orders.length - 1]?.[1]),
      startAfter(...after.map((value, index) => storedValue(orders[index]?.[0] ?? '', value)))
    );
  }
  if (spec.limit) constraints.push(limit(spec.limit));
  return query(collection(db, spec.collection), ...constraints);
}
