import { readdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';

import { privateFolder } from './disk';
import { codeOf, Problem, unlessMissing } from './problem';

const TOUCH_MS = 5000;
const STALE_MS = 60_000;

function isRunning(pid: number): boolean {
  try {
    // Signal 0 sends nothing.
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'EPERM';
  }
}

/** Process ids are used again, so a claim also has to have been touched lately, and since boot. */
async function isHeld(claim: string, pid: number): Promise<boolean> {
  const touched = (await stat(claim).catch(unlessMissing))?.mtimeMs ?? 0;
  return Date.now() - touched < Math.min(STALE_MS, uptime() * 1000) && isRunning(pid);
}

/**
 * Keeps a second connector out of a data folder, and resolves to the way to let go. Each one leaves
 * its claim before it looks for others, so two that start together cannot both win.
 */
export async function lockFolder(dataFolder: string) {
  const folder = await privateFolder(join(dataFolder, 'lock'));
  const mine = join(folder, String(process.pid));
  await writeFile(mine, '');
  const others = (await readdir(folder)).map(Number).filter(pid => pid > 0 && pid !== process.pid);
  for (const pid of others) {
    const claim = join(folder, String(pid));
    if (await isHeld(claim, pid)) {
      await rm(mine);
      throw new Problem(`Another connector (process ${pid}) is using ${dataFolder}.`);
    }
    await rm(claim, { force: true });
  }
  const touch = () => utimes(mine, new Date(), new Date()).catch(() => {});
  const timer = setInterval(touch, TOUCH_MS);
  return () => {
    clearInterval(timer);
    return rm(mine, { force: true });
  };
}
