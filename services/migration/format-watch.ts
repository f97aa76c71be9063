import { doc, onSnapshot } from 'firebase/firestore';
import pLimit from 'p-limit';

import { backoff } from '@/lib/backoff';
import { AppError } from '@/lib/errors';
import {
  formatGap,
  STORED_FORMAT_PATH,
  storedFormatSchema,
  type FormatGap,
  type StoredFormat,
} from '@/lib/format';
import { parseJson } from '@/lib/json';
import { createSignal } from '@/lib/signal';
import { MINUTE } from '@/lib/time';
import { restartNetwork } from '@/services/session/connection';
import { fetchStoredFormat, isRefusal } from '@/services/session/format';
import type { Ports } from '@/services/session/ports';

import { forgetFetched } from './forget-fetched';

// Outside any format's keys: these are about the laboratory, and outlast sign-outs.
const NEWER_FORMAT_KEY = 'vialine/newer-format';
const LAST_RESTORE_KEY = 'vialine/last-restore';

/** It changes when a restore begins and when it ends, so a phone that missed both still sees it. */
const restoreMarkOf = ({ restoreId, restoring }: StoredFormat) =>
  restoreId ? `${restoreId} ${restoring ? 'begun' : 'ended'}` : '';

/** Whether this release can work on the laboratory's data. It outlives sessions. */
export function createFormatWatch(ports: Ports) {
  const { storage, network } = ports;
  const { db } = ports.firebase;
  const gap = createSignal<FormatGap | null>(null);
  const inTurn = pLimit(1);
  /** The mark under which this phone fetched what it holds. */
  let restoreMark = '';
  /** The id of the restore that keeps the laboratory closed, or 0. */
  let closedFor = 0;

  async function take(stored: StoredFormat, inSession: boolean) {
    const { restoreId = 0 } = stored;
    // A backup brings back the open laboratory of its own day, until the restore closes that too.
    if (restoreId < closedFor) return;
    const found = formatGap(stored);
    closedFor = found === 'restoring' ? restoreId : 0;

    const mark = restoreMarkOf(stored);
    if (mark !== restoreMark) {
      // This ends the session, which would otherwise save its rows again.
      if (inSession) gap.set(found ?? 'restoring');
      await forgetFetched(ports);
      restoreMark = mark;
      await storage.multiSet([[LAST_RESTORE_KEY, mark]]).catch(() => {});
    }

    // Only this gap is kept for an offline start. The others may have closed by then.
    if (found === 'app_behind') {
      storage.multiSet([[NEWER_FORMAT_KEY, JSON.stringify(stored)]]).catch(() => {});
    } else if (gap.get() === 'app_behind') {
      storage.multiRemove([NEWER_FORMAT_KEY]).catch(() => {});
    }
    gap.set(found);
  }
  // If storage fails, the gap stays, and the next reconnection brings the document again.
  const note = (stored: StoredFormat) => void inTurn(take, stored, true).catch(() => {});

  /** Keeps `gap` true until the returned function is called. */
  function follow() {
    let failures = 0;
    let cancel: () => void;
    function subscribe() {
      cancel = onSnapshot(
        doc(db, STORED_FORMAT_PATH),
        { includeMetadataChanges: true },
        record => record.metadata.fromCache || note(storedFormatSchema.parse(record.data())),
        error => {
          // Firestore itself has been shut down.
          if (error.code === 'aborted') return;
          const retry = setTimeout(subscribe, backoff(++failures));
          cancel = () => clearTimeout(retry);
          if (isRefusal(error)) note(storedFormatSchema.parse(undefined));
        }
      );
    }
    subscribe();
    return () => cancel();
  }

  /** During a gap there is no session to follow the format, or to notice a stalled connection. */
  function followAlone() {
    const restart = async () => restartNetwork(db);
    const reconnect = () => void restart().catch(() => {});
    const timer = setInterval(reconnect, MINUTE);
    return [follow(), network.onWake(reconnect), () => clearInterval(timer)];
  }
  let stops: (() => void)[] = [];
  gap.subscribe(() => {
    if (!gap.get()) stops.splice(0).forEach(stop => stop());
    else if (stops.length === 0) stops = followAlone();
  });

  return {
    gap,
    follow,

    restored: storage.multiGet([NEWER_FORMAT_KEY, LAST_RESTORE_KEY]).then(
      rows => {
        const saved = new Map(rows);
        restoreMark = saved.get(LAST_RESTORE_KEY) ?? '';
        const seen = parseJson(storedFormatSchema, saved.get(NEWER_FORMAT_KEY));
        if (seen && formatGap(seen) === 'app_behind') gap.set('app_behind');
      },
      () => {}
    ),

    /** Asks the server, and rejects if there is a gap. */
    async check() {
      await inTurn(take, await fetchStoredFormat(db), false);
      if (gap.get()) throw new AppError('wrong_format');
    },
  };
}
