import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '../context';
import { writeSafely } from '../disk';
import type { Order } from '../feed';
import { sendMllp } from '../mllp/send';
import { codeOf, Problem, unlessMissing } from '../problem';
import type { MllpAddress, OrdersFolder } from '../settings/settings';

type Outcome = 'taken' | 'refused' | 'later';

/** A way to the lab system. The connector notes an order on disk between these two steps. */
export interface Outlet {
  offer(order: Order): Promise<Outcome>;
  /** Safe to repeat. */
  finish?(order: Order): Promise<void>;
}

/** An order's id as a file name that stays in its folder, on Windows too. */
export const fileNameOf = ({ id }: Order) =>
  encodeURIComponent(id).replaceAll('.', '%2E').replaceAll('*', '%2A');

/** HL7 gives AR and CE for trouble that has nothing to do with the message, and may pass. */
const OUTCOMES = new Map<string | undefined, Outcome>([
  ['AA', 'taken'],
  ['CA', 'taken'],
  ['AE', 'refused'],
  ['CR', 'refused'],
  ['AR', 'later'],
  ['CE', 'later'],
]);

export const mllpOutlet = (address: MllpAddress, { timings, signal }: Context): Outlet => ({
  async offer({ id, hl7 }) {
    const answer = await sendMllp(address, hl7, timings.silence, signal);
    const segment = /^MSA.+/m.exec(answer)?.[0] ?? '';
    const [, code, about] = segment.split(segment.charAt(3));
    const outcome = OUTCOMES.get(code);
    // Older systems cut a control id to 20 characters.
    if (outcome && id.startsWith(about ?? '')) return outcome;
    throw new Problem("the lab system's answer does not acknowledge the order");
  },
});

/**
 * A file is written out of sight, and moved into the folder once it has been noted. So it appears
 * whole and once, even if the connector is killed and the lab system has taken the file meanwhile.
 */
export function folderOutlet({ folder, format }: OrdersFolder): Outlet {
  const hidden = join(folder, '.vialine');
  /** Fails while the folder itself is away, as a share can be. */
  const hiddenPathOf = async (order: Order) => {
    await mkdir(hidden).catch(error => codeOf(error) === 'EEXIST' || Promise.reject(error));
    return join(hidden, fileNameOf(order));
  };
  return {
    async offer(order) {
      const text = format === 'hl7' ? order.hl7 : JSON.stringify(order.json, null, 2);
      await writeSafely(await hiddenPathOf(order), text);
      return 'taken';
    },
    async finish(order) {
      const shown = join(folder, `${fileNameOf(order)}.${format}`);
      await rename(await hiddenPathOf(order), shown).catch(unlessMissing);
    },
  };
}
