import { createHash } from 'node:crypto';

import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Transaction } from 'firebase-admin/firestore';

import { readPaths } from '@/functions/core/firestore';
import { newBox } from '@/lib/bookings/boxes/box';
import type { Act } from '@/lib/samples/change';
import type { Registration } from '@/lib/samples/sample';

import { boxPath, writeBox, type BoxChange } from './box-count';

/** Digits, since a barcode holds them at twice the density of letters. */
const digitsOf = (text: string) =>
  String(createHash('sha256').update(text).digest().readBigUInt64BE()).padStart(16, '0').slice(-16);

/** The same for a repeat of the request, which therefore makes no second box. */
export const boxIdFor = (actorId: string, requestId: string) =>
  `BOX-${digitsOf(`${actorId} ${requestId}`)}`;

/** A manifest is a box for each of its accounts, however many calls it takes to register. */
export async function planManifestBoxes(tx: Transaction, entries: Registration[], act: Act) {
  const shared = boxIdFor(act.actorId, act.id);
  const idFor = (entry: Registration) => `${shared}-${digitsOf(entry.clientAccountId)}`;
  const firsts = uniqBy(entries, entry => entry.clientAccountId);
  const stored = await readPaths(tx, firsts.map(idFor).map(boxPath));
  return {
    idFor,

    /** Makes those of the boxes that these samples are the first in. */
    createFor(samples: BoxChange[]) {
      for (const entry of firsts.filter((_, index) => !stored[index]?.exists)) {
        const [id, { clientAccountId }] = [idFor(entry), entry];
        const count = samples.filter(sample => sample.boxId === id).length;
        const box = { id, clientAccountId, count, createdBy: act.actorId, courier: null };
        if (count > 0) writeBox(tx, newBox({ ...box, source: 'manifest' }, act.at));
      }
    },
  };
}
