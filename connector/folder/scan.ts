import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import pLimit from 'p-limit';

import type { Context } from '../context';
import { causeOf, Problem } from '../problem';
import type { FolderSettings } from '../settings/settings';
import type { Spool } from '../spool';

import { isUntouched, listPdfs, lookAt, type Look } from './files';
import { openLedger, type Ledger } from './ledger';
import { archiveAmong, learnOldFiles } from './old-files';
import { takeFile } from './take';

/** Known files are looked at in rotation, so that a large folder does not slow its new files. */
const KNOWN_A_SCAN = 500;
const LOOKS_AT_ONCE = 2;

/**
 * The job that looks through a folder of PDFs once. It asks, and does not wait to be told, since
 * network shares lose the system's notices of change. It never writes to the folder.
 */
export function scanning(
  folder: FolderSettings,
  { dataFolder, spool }: { dataFolder: string; spool: Spool },
  context: Context
) {
  const { log, timings, signal } = context;
  /** The files that are new or changed, and since when each has looked as it does. */
  let changed = new Map<string, { look: Look; since: number }>();
  let opened: Ledger | undefined;
  let turn = 0;
  // Node has four threads for files, and the spool must not wait behind a slow share.
  const limit = pLimit(LOOKS_AT_ONCE);

  async function lookAtAll(names: string[], onError: (error: unknown) => void) {
    const looks = names.map(name => limit(() => lookAt(folder.path, name).catch(onError)));
    return (await Promise.all(looks)).flatMap(look => look ?? []);
  }

  async function begin(names: string[], leftOut: number, onError: (error: unknown) => void) {
    const ledger = await openLedger(dataFolder, folder.path, async () => {
      const looks = await lookAtAll(names, onError);
      log(`PDFs already in ${folder.setting}, which are not sent: ${looks.length}.`);
      return looks;
    });
    log(`Watching ${folder.setting} for new and changed PDFs.`);
    if (leftOut > 0) log(`${folder.setting} has subfolders. Only SUBFOLDERS=yes reads them.`);
    return ledger;
  }

  function dueForLook(names: string[], ledger: Ledger): string[] {
    const [known, fresh] = partition(names, name => !!ledger.get(name) && !changed.has(name));
    if (turn >= known.length) turn = 0;
    return [...fresh, ...known.slice(turn, (turn += KNOWN_A_SCAN))];
  }

  return async () => {
    const { names, leftOut, unreadable: failures } = await listPdfs(folder);
    const fail = (error: unknown) => void failures.push(error);
    const ledger = (opened ??= await begin(names, leftOut, fail));
    const looks = await lookAtAll(dueForLook(names, ledger), fail);

    const archive = archiveAmong(looks, ledger);
    if (archive.length > 0) {
      await ledger.note(archive.map(look => ({ ...look, hash: null })));
      log(
        `Old PDFs that came into ${folder.setting} at once, and are not sent: ${archive.length}.`
      );
    }

    const [before, now] = [changed, performance.now()];
    const touched = looks.filter(look => !isUntouched(ledger.get(look.name), look));
    changed = new Map();
    for (const look of sortBy(touched, ['mtimeMs', 'name'])) {
      const last = before.get(look.name);
      const isStill = last && isUntouched(last.look, look);
      changed.set(look.name, isStill ? last : { look, since: now });
      if (isStill && now - last.since >= timings.settle && !signal.aborted) {
        await takeFile(look, now - last.since, { folder, ledger, spool }, context).catch(fail);
      }
    }

    await learnOldFiles(folder.path, looks, ledger);
    await ledger.tidy(names);
    if (failures.length === 0) return;
    // One file that cannot be read must not slow the others.
    throw new Problem(`for some files, ${causeOf(failures[0])}`, timings.scan);
  };
}
