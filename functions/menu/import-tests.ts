import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import type { menuCalls } from '@/lib/menu/contract';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

import { writeTests } from './write-tests';

/** An import's batches share one entry in the log, which says how far it got. */
export const importTests: Handler<typeof menuCalls.importTests> = (batch, caller) =>
  db.runTransaction(async tx => {
    const { importId, fileName, sent, total, tests } = batch;
    const done = sent + tests.length;
    const part = done < total ? `${formatCount(done)} of ` : '';
    const summary = `Imported ${part}${countOf(total, 'change')} to the test menu from ${fileName}`;
    await writeTests(tx, tests);
    audit(tx, { actorId: caller.id, subject: 'menu', targetId: null, summary }, `menu-${importId}`);
  });
