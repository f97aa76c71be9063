import { readPaths, db } from '@/functions/core/firestore';
import { wrongFileRef } from '@/functions/samples/report-files';
import { countOf } from '@/lib/text';

import { lastActs } from './record';
import type { Run } from './run';

/** Lost reports are published again from the same files, and the wrong ones are among them. */
export async function markWrongFiles({ record, step }: Run) {
  const paths = lastActs(record.acts, 'file').map(it => wrongFileRef(it.id).path);
  const unmarked = (await readPaths(db, paths)).filter(it => !it.exists);
  if (unmarked.length === 0) return;
  await step(`Hold back ${countOf(unmarked.length, 'wrong PDF')} from being published again`, () =>
    Promise.all(unmarked.map(it => it.ref.set({})))
  );
}
