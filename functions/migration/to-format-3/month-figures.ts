import { db } from '@/functions/core/firestore';
import { readLabSettings } from '@/functions/laboratory/settings';
import type { Pass } from '@/functions/migration/pass';
import { countSample } from '@/functions/samples/month-counts';
import { dateAt } from '@/lib/laboratory/time-zone';
import { monthKeysOf } from '@/lib/month/tally';
import { reportHistory } from '@/lib/samples/change';
import { sampleSchema } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';

/** A sample is counted in the commit that gives it its day, so a second run counts nothing twice. */
export const monthFigures: Pass = {
  summary: "Count each sample in its month's figures",
  collection: 'samples',
  async update(old, { ref, alsoCount }) {
    if (old.collectedOn) return null;
    const stored = readStored(sampleSchema, { id: ref.id, data: () => old });
    // A timeline loses only its start.
    const events = stored.timeline.some(it => it.kind === 'register')
      ? stored.timeline
      : (await ref.collection('events').get()).docs.map(it => ({ kind: it.get('kind') }));
    const { timeZone } = await readLabSettings(db);
    const added = {
      collectedOn: dateAt(stored.collectedAt, timeZone),
      ...reportHistory(stored, events),
    };
    const sample = { ...stored, ...added };
    countSample({ add: alsoCount }, sample);
    return { ...added, monthKeys: monthKeysOf(sample) };
  },
};
