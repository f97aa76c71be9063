import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';

import type { CheckedActor } from '@/functions/core/operation';
import { boxPath, writeBox } from '@/functions/samples/box-count';
import { boxSchema, cameTogether } from '@/lib/bookings/boxes/box';
import { readKnown } from '@/lib/stored';

interface Sighting {
  sampleId: string;
  listedIn: string | null;
  scannedIn: string | null;
}

/** A tube that came in another box must not open its own. Call this before its arrival is counted. */
export async function noteStrays(sightings: Sighting[], actor: CheckedActor) {
  const strays = sightings.filter(
    it => it.listedIn && it.scannedIn && !cameTogether(it.scannedIn, it.listedIn)
  );
  for (const [boxId, own] of Object.entries(groupBy(strays, it => it.listedIn ?? ''))) {
    const ids = own.map(it => it.sampleId);
    await actor.transact([boxPath(boxId)], async (tx, documents) => {
      const [box] = readKnown(boxSchema, documents);
      if (!box || box.openedAt !== null || !actor.reaches(box.clientAccountId)) return;
      writeBox(tx, { ...box, strayIds: union(box.strayIds, ids) });
    });
  }
}
