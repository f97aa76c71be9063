import { TIMINGS, type Context } from './context';
import { privateFolder } from './disk';
import { openFeed } from './feed';
import { scanning } from './folder/scan';
import { forwarding } from './forward';
import { lockFolder } from './lock';
import { listen } from './mllp/listen';
import { handingOver } from './orders/hand-over';
import { folderOutlet, mllpOutlet } from './orders/outlets';
import { failedTo } from './problem';
import { repeat } from './repeat';
import type { Settings } from './settings/settings';
import { openSpool, type Spool } from './spool';

function startJobs(settings: Settings, spool: Spool, context: Context) {
  const { dataFolder, folders, orders } = settings;
  const { log, timings, signal } = context;
  const feed = openFeed(settings.feed, signal);
  const parts = { dataFolder, feed, spool };

  let isKnown = false;
  async function heartbeat() {
    const failing = [...context.failing]
      .filter(([, since]) => performance.now() - since >= timings.lasting)
      .map(([job]) => job);
    await feed.heartbeat({ ...(await spool.standing()), failing });
    if (!isKnown) log('Connected to Vialine.');
    isKnown = true;
  }

  const outlet =
    orders && ('folder' in orders ? folderOutlet(orders) : mllpOutlet(orders, context));
  return Promise.all([
    repeat('Sending', 0, forwarding(spool, feed, context), context),
    repeat('The heartbeat', timings.heartbeat, heartbeat, context),
    ...folders.map(folder =>
      repeat(`Reading ${folder.setting}`, timings.scan, scanning(folder, parts, context), context)
    ),
    outlet &&
      repeat('Handing over orders', timings.orders, handingOver(outlet, parts, context), context),
  ]);
}

/** Starts everything that the settings ask for. */
export async function startConnector(settings: Settings, log: Context['log'], timings = TIMINGS) {
  const { dataFolder, mllp } = settings;
  const stopping = new AbortController();
  const context: Context = { log, timings, signal: stopping.signal, failing: new Map() };
  const unusable = failedTo(`use DATA_FOLDER, ${dataFolder}`);

  const unlock = await privateFolder(dataFolder).then(lockFolder).catch(unusable);
  try {
    const spool = await openSpool(dataFolder, log).catch(unusable);
    const { queued, refused } = await spool.standing();
    log(`Started, with ${queued} queued and ${refused} refused in ${dataFolder}.`);
    const listener = mllp && (await listen(mllp, spool, context));
    const jobs = startJobs(settings, spool, context);
    return {
      port: listener?.port,
      async stop() {
        stopping.abort();
        await Promise.all([listener?.close(), jobs]);
        await unlock();
      },
    };
  } catch (error) {
    await unlock();
    throw error;
  }
}
