import { MAX_MESSAGE_BYTES } from '@/lib/feed/protocol';
import { DAY } from '@/lib/time';

import { hashOf, isUntouched, readAsSeen, type Look } from './files';
import type { Ledger } from './ledger';

/** More old files than this at once are an archive, such as a share that was mounted late. */
const MOST_BY_HAND = 20;
const READS_A_SCAN = 20;

/** The new arrivals that were written well before the folder was first watched, if they are many. */
export function archiveAmong(looks: Look[], ledger: Ledger): Look[] {
  const old = looks.filter(look => !ledger.get(look.name) && look.mtimeMs < ledger.since - DAY);
  return old.length > MOST_BY_HAND ? old : [];
}

/** Reads a few of the old files, so that a later change to their times alone does not send them. */
export async function learnOldFiles(folder: string, looks: Look[], ledger: Ledger) {
  const unread = looks.filter(look => {
    const entry = ledger.get(look.name);
    return entry?.hash === null && isUntouched(entry, look) && look.size <= MAX_MESSAGE_BYTES;
  });
  for (const look of unread.slice(0, READS_A_SCAN)) {
    const bytes = await readAsSeen(folder, look).catch(() => null);
    if (bytes) await ledger.note([{ ...look, hash: hashOf(bytes) }]);
  }
}
