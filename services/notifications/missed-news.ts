import { sumBy } from 'es-toolkit/math/sumBy';
import { getDocsFromServer, type Firestore, type QueryDocumentSnapshot } from 'firebase/firestore';

import type { Filter, Position } from '@/lib/live/query';
import { newestAnnounced, type Announced } from '@/lib/notifications/announced';
import type { Backlog } from '@/lib/notifications/notice';
import { buildQuery, type QuerySpec } from '@/services/live/build-query';
import { countOnServer } from '@/services/live/count-on-server';

import type { NoticeSource } from './notice-source';

const PAGE_SIZE = 250;

export interface NewsRow {
  id: string;
  at: number;
  record: QueryDocumentSnapshot;
}

type Span = [after: number, upTo: number];

const isEmpty = ([after, upTo]: Span) => upTo <= after;
const isWithin = ([after, upTo]: Span, at: number) => at > after && at <= upTo;

export const newsRows = ({ timeField }: NoticeSource, records: QueryDocumentSnapshot[]) =>
  records.map((record): NewsRow => ({
    id: record.id,
    at: record.get(timeField).toMillis(),
    record,
  }));

/**
 * Finds the news that lies behind the newest few rows, which are `inHand`. Every write stamped up
 * to `settled` has committed, so only that part can be counted in place of being read.
 */
export async function findMissedNews(
  db: Firestore,
  source: NoticeSource,
  announced: Announced,
  inHand: NewsRow[],
  settled: number
): Promise<{ rows: NewsRow[]; backlog: Backlog[] }> {
  const { collection, where, timeField, backlog: kinds } = source;

  const over = ([after, upTo]: Span, filters: Filter[]): QuerySpec => ({
    collection,
    where: [...filters, [timeField, '>', after], [timeField, '<=', upTo]],
    orderBy: [[timeField, 'desc']],
  });

  const count = async (span: Span, filters: Filter[]) =>
    isEmpty(span) ? 0 : countOnServer(db, over(span, filters));

  async function read(span: Span, filters: Filter[], after?: Position): Promise<NewsRow[]> {
    if (isEmpty(span)) return [];
    const page = buildQuery(db, { ...over(span, filters), after, limit: PAGE_SIZE });
    const rows = newsRows(source, (await getDocsFromServer(page)).docs);
    const last = rows[PAGE_SIZE - 1];
    return last ? [...rows, ...(await read(span, filters, [last.at, last.id]))] : rows;
  }

  const heardUpTo = newestAnnounced(announced);
  const heard: Span = [announced.since, Math.min(heardUpTo, settled)];
  const away: Span = [heardUpTo, settled];
  // Rows of one transaction share a time, so the last row in hand can have twins behind it.
  const justNow: Span = [Math.max(heardUpTo, settled), inHand[inHand.length - 1]?.at ?? 0];

  // Rows that have been read count too, or one that the user just opened could hide a latecomer.
  async function latecomers() {
    const known = sumBy(Object.values(announced.recent), at => Number(isWithin(heard, at)));
    const readOrNot = where.filter(([field]) => field !== 'readAt');
    return (await count(heard, readOrNot)) === known ? [] : read(heard, where);
  }

  async function backlogOf(field: string, kind: string): Promise<Backlog> {
    const had = inHand.filter(it => isWithin(away, it.at) && it.record.get(field) === kind);
    const all = await count(away, [...where, [field, '==', kind]]);
    return { kind, count: all - had.length, upTo: settled };
  }

  const [backlog, ...found] = await Promise.all([
    Promise.all(kinds?.counted.map(kind => backlogOf(kinds.field, kind)) ?? []),
    latecomers(),
    read(away, kinds ? [...where, [kinds.field, 'in', kinds.read]] : where),
    read(justNow, where),
  ]);
  return { rows: found.flat(), backlog: backlog.filter(it => it.count > 0) };
}
