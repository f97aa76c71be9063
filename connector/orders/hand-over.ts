import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '../context';
import { privateFolder, writeSafely } from '../disk';
import type { Feed, Order } from '../feed';
import { Problem } from '../problem';
import type { Spool } from '../spool';

import { fileNameOf, type Outlet } from './outlets';

/**
 * The job that hands the server's orders to the lab system. The server offers an order until it
 * hears that it was taken, so until then a note on disk keeps it from being handed over again.
 */
export function handingOver(
  outlet: Outlet,
  { dataFolder, feed, spool }: { dataFolder: string; feed: Feed; spool: Spool },
  { log }: Context
) {
  const notes = join(dataFolder, 'orders');

  /** False if the lab system wants it later. */
  async function offer(order: Order): Promise<boolean> {
    const name = fileNameOf(order);
    const outcome = await outlet.offer(order);
    if (outcome === 'later') return false;
    if (outcome === 'refused') {
      await spool.keepRefused(`order-${name}.hl7`, order.hl7);
      log(`order-${name}.hl7 is kept in the refused folder: the lab system refused it.`);
    } else {
      log(`Handed over order ${name}.`);
    }
    return true;
  }

  /** The notes, in memory too, so that a disk too full for one does not repeat its order. */
  const offered = new Set<string>();

  async function handOverPage(): Promise<number> {
    for (const name of await readdir(await privateFolder(notes))) offered.add(name);
    const orders = await feed.orders();
    const done: Order[] = [];
    try {
      for (const order of orders) {
        const name = fileNameOf(order);
        if (!offered.has(name) && !(await offer(order))) continue;
        offered.add(name);
        await writeSafely(join(notes, name));
        await outlet.finish?.(order);
        done.push(order);
      }
    } finally {
      if (done.length > 0) await feed.ordersTaken(done.map(({ id }) => id));
      for (const name of done.map(fileNameOf)) {
        await rm(join(notes, name), { force: true });
        offered.delete(name);
      }
    }
    if (done.length < orders.length) throw new Problem('the lab system put an order off');
    return done.length;
  }

  return async () => {
    while ((await handOverPage()) > 0);
  };
}
