import { basename, join } from 'node:path';

import { MAX_MESSAGE_BYTES } from '@/lib/feed/protocol';

import type { Context } from '../context';
import type { FolderSettings } from '../settings/settings';
import type { Spool } from '../spool';

import { hashOf, hasPdfEnding, isSameWriting, readAsSeen, type Look } from './files';
import type { Ledger } from './ledger';

/** Spools a file that has stopped changing, if it is whole and its content is new. */
export async function takeFile(
  look: Look,
  stillForMs: number,
  { folder, ledger, spool }: { folder: FolderSettings; ledger: Ledger; spool: Spool },
  { log, timings }: Context
) {
  const earlier = ledger.earlier(look);
  const note = (hash: string | null) => ledger.note([{ ...look, hash }]);
  if (earlier?.hash === null && isSameWriting(earlier, look)) return note(null);

  if (look.size > MAX_MESSAGE_BYTES) {
    const path = join(folder.path, look.name);
    const notice = `too-large-${hashOf(path)}.txt`;
    await spool.keepRefused(notice, `${path}\n`);
    log(`A PDF of over ${MAX_MESSAGE_BYTES / 1e6} MB is not sent. See refused/${notice}.`);
    return note(null);
  }

  const bytes = await readAsSeen(folder.path, look);
  if (!bytes) return;
  const hash = hashOf(bytes);
  if (hash !== earlier?.hash) {
    if (!hasPdfEnding(bytes)) {
      if (stillForMs < timings.abandoned) return;
      log('A PDF was never finished. It goes to the server as it is, so that staff hear of it.');
    }
    // A share's clock can run ahead, but no file was written after it was seen.
    const originAt = Math.min(look.mtimeMs, Date.now() - stillForMs);
    await spool.add({ kind: folder.kind, fileName: basename(look.name), originAt, bytes });
  }
  await note(hash);
}
