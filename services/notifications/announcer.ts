import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getDocsFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import { backoff } from '@/lib/backoff';
import { serverNow } from '@/lib/clock';
import {
  announcedSchema,
  announcedUpTo,
  isNews,
  newestAnnounced,
  withAnnounced,
  type Announced,
} from '@/lib/notifications/announced';
import type { Notice } from '@/lib/notifications/notice';
import { readKnown } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';
import { endOfSignIn } from '@/services/session/sign-in';

import { findMissedNews, newsRows, type NewsRow } from './missed-news';
import type { NoticeSource } from './notice-source';

/** Writes do not commit in the exact order of their times. */
const OVERLAP = 10_000;
/** A listener's rows are read again at each wake, so it holds few. A burst is fetched apart. */
const WINDOW = 4;

/** Reads a source of notices, live or once, and remembers across restarts what it has announced. */
export function openAnnouncer(
  session: Session,
  source: NoticeSource,
  announce: (notice: Notice) => Promise<void>
) {
  const { db, mirror } = session;
  const { collection, where, timeField } = source;
  const entry = `kept/announced/${collection}` as const;
  const inTurn = pLimit(1);
  let announced: Announced | null = null;
  let latest: NewsRow[] = [];
  let failures = 0;
  let lookAgain: ReturnType<typeof setTimeout> | undefined;
  let stopListening = () => {};

  function save(next: Announced) {
    announced = next;
    return mirror.write(entry, next).catch(() => {});
  }

  async function show(state: Announced, notices: Notice[]) {
    await save({ ...state, unshown: notices });
    if (notices.length === 0 || session.ended) return;
    await Promise.allSettled(notices.map(announce));
    await save({ ...state, unshown: [] });
  }

  const loaded = inTurn(async () => {
    const found = await mirror.readAll(entry, announcedSchema).catch(() => null);
    // With the record lost, all that is unread is news: a problem is better told twice than never.
    const lost = !found || found.damaged.length > 0;
    announced =
      found?.entries.get(entry) ?? (lost || source.fromTheStart ? announcedUpTo(0) : null);
    if (!announced?.unshown.length) return;
    const listed = await session.ports.tray.listed().catch(() => []);
    const isMissing = ({ id, title }: Notice) =>
      !listed.some(it => it.id === id && it.title === title);
    await show(announced, announced.unshown.filter(isMissing));
  });

  // With nothing remembered, only the newest row is read: it marks where news begins.
  const newestFew = () =>
    buildQuery(db, {
      collection,
      where: announced ? [...where, [timeField, '>', announced.since]] : where,
      orderBy: [[timeField, 'desc']],
      limit: announced ? WINDOW : 1,
    });

  /** What came after the sign-in is news, however long the first answer took. */
  function markStart([newest]: NewsRow[]) {
    const signedInBy = endOfSignIn(session.ports.firebase);
    if (!announced && !session.ended) save(announcedUpTo(Math.min(newest?.at ?? 0, signedInBy)));
  }

  /** `waitedOut` is a time whose writes are all known to have committed by now. */
  async function take(rows: NewsRow[], waitedOut = 0) {
    const before = announced;
    if (session.ended || !before) return;

    const newest = rows[0]?.at ?? 0;
    const hiddenUpTo = rows[WINDOW - 1]?.at ?? 0;
    const mayHideMore = hiddenUpTo > before.since;
    let since = Math.max(before.since, newest - OVERLAP);
    if (mayHideMore) {
      since = Math.max(since, waitedOut, Math.min(newest, serverNow() - OVERLAP));
      // Each step past hidden rows costs a query, so a steady flow takes long steps.
      if (since < Math.min(newest, before.since + OVERLAP)) since = before.since;
    }
    const missed = mayHideMore
      ? await findMissedNews(db, source, before, rows, since)
      : { rows: [], backlog: [] };
    if (session.ended) return;

    const fresh = uniqBy([...rows, ...missed.rows], row => row.id)
      .filter(row => isNews(before, row))
      .sort((a, b) => a.at - b.at);
    const after = withAnnounced(before, fresh, since);
    if (hiddenUpTo > since) lookAgainIn(OVERLAP, newestAnnounced(after));
    if (fresh.length === 0 && since === before.since) return;
    const records = fresh.map(row => row.record);
    await show(after, source.toNotices(readKnown(source.schema, records), missed.backlog));
  }

  const look = (waitedOut?: number) =>
    inTurn(() => take(latest, waitedOut)).then(
      () => void (failures = 0),
      () => lookAgainIn(backoff(++failures), waitedOut)
    );

  function lookAgainIn(wait: number, waitedOut?: number) {
    if (session.ended) return;
    clearTimeout(lookAgain);
    lookAgain = setTimeout(() => look(waitedOut), wait);
  }

  function follow() {
    if (session.ended) return;
    const findingStart = !announced;
    stopListening();
    stopListening = listen(session, newestFew(), ({ docs }) => {
      const rows = newsRows(source, docs);
      if (findingStart) {
        markStart(rows);
        return follow();
      }
      latest = rows;
      look();
    });
  }

  return {
    follow: () => loaded.then(follow),

    catchUp: () =>
      inTurn(async () => {
        const fetchRows = async () => newsRows(source, (await getDocsFromServer(newestFew())).docs);
        if (!announced) markStart(await fetchRows());
        await take(await fetchRows());
      }),

    stop() {
      stopListening();
      clearTimeout(lookAgain);
    },
  };
}
