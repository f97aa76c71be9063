import { getDocsFromServer, type QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod';

import type { Filter } from '@/lib/live/query';
import type { Notice } from '@/lib/notifications/notice';
import { readKnown } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';

/** Rows that a user should hear about. A row is news again each time its time field moves. */
export interface NoticeSource<T = unknown> {
  collection: string;
  where: Filter[];
  schema: z.ZodType<T>;
  timeField: string;
  /** Gets each piece of news once, oldest first. */
  toNotices(fresh: T[]): Notice[];
}

/** Everything up to `since` was announced, and so were the rows in `recent`, which came after. */
const announcedSchema = z.object({ since: z.number(), recent: z.record(z.string(), z.number()) });
type Announced = z.infer<typeof announcedSchema>;

/** Writes do not commit in the exact order of their times. */
const OVERLAP = 10_000;
/** After a long absence, older news is left to its list. */
const MOST_READ = 500;

/** Reads a source of notices, live or once, and remembers across restarts what it has announced. */
export function openAnnouncer<T>(
  session: Session,
  source: NoticeSource<T>,
  announce: (notice: Notice) => Promise<void>
) {
  const { collection, where, timeField } = source;
  const entry = `kept/announced/${collection}` as const;
  let announced: Announced | null = null;
  let stopListening = () => {};
  const loaded = session.mirror.read(entry, announcedSchema).then(saved => (announced = saved));

  // With nothing remembered, only the newest row is read: it marks where news begins.
  const query = () =>
    buildQuery(session.db, {
      collection,
      where: announced ? [...where, [timeField, '>', announced.since]] : where,
      orderBy: [[timeField, 'desc']],
      limit: announced ? MOST_READ : 1,
    });

  async function take({ docs }: QuerySnapshot) {
    const rows = docs.map(record => ({ record, at: record.get(timeField).toMillis() as number }));
    const newest = rows[0]?.at ?? 0;
    const { since, recent } = announced ?? { since: newest, recent: {} };
    const fresh = rows.filter(({ record, at }) => at > (recent[record.id] ?? since)).reverse();
    if (announced && fresh.length === 0) return;

    const floor = Math.max(since, newest - OVERLAP);
    const known = [...Object.entries(recent), ...fresh.map(it => [it.record.id, it.at] as const)];
    announced = { since: floor, recent: Object.fromEntries(known.filter(([, at]) => at > floor)) };
    await session.mirror.write(entry, announced).catch(() => {});
    if (session.ended) return;
    const notices = source.toNotices(
      readKnown(
        source.schema,
        fresh.map(({ record }) => record)
      )
    );
    await Promise.allSettled(notices.map(announce));
  }

  function follow() {
    if (session.ended) return;
    const findingStart = !announced;
    stopListening();
    stopListening = listen(session, query(), snapshot => {
      take(snapshot);
      if (findingStart) follow();
    });
  }

  return {
    follow: () => loaded.then(follow),
    catchUp: () => loaded.then(() => getDocsFromServer(query())).then(take),
    stop: () => stopListening(),
  };
}
