import { doc, onSnapshot } from 'firebase/firestore';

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

/** Outside any format's keys: it is about the laboratory, and outlasts sign-outs. */
const NEWER_FORMAT_KEY = 'vialine/newer-format';

/** Whether this release can work on the laboratory's data. It outlives sessions. */
export function createFormatWatch({ firebase: { db }, storage, network }: Ports) {
  const gap = createSignal<FormatGap | null>(null);

  function note(stored: StoredFormat) {
    const found = formatGap(stored);
    // Only this gap is kept for an offline start. The others may have closed by then.
    if (found === 'app_behind') {
      storage.multiSet([[NEWER_FORMAT_KEY, JSON.stringify(stored)]]).catch(() => {});
    } else if (gap.get() === 'app_behind') {
      storage.multiRemove([NEWER_FORMAT_KEY]).catch(() => {});
    }
    gap.set(found);
  }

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

    restored: storage.multiGet([NEWER_FORMAT_KEY]).then(
      ([entry]) => {
        const seen = entry?.[1] && parseJson(storedFormatSchema, entry[1]);
        if (seen && formatGap(seen) === 'app_behind') gap.set('app_behind');
      },
      () => {}
    ),

    /** Asks the server, and rejects if there is a gap. */
    async check() {
      note(await fetchStoredFormat(db));
      if (gap.get()) throw new AppError('wrong_format');
    },
  };
}
