import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { AppError } from '@/lib/errors';
import type { menuCalls } from '@/lib/menu/contract';
import { describeChanges } from '@/lib/menu/describe';
import { formerNamesAfter, labTestSchema, type LabTest } from '@/lib/menu/lab-test';
import { formatPrice } from '@/lib/money';
import { readStored } from '@/lib/stored';

import { testRef, writeTests } from './write-tests';

function checkWasSeen(stored: LabTest, seen: LabTest | null) {
  if (!seen) throw new AppError('conflict', `${stored.name} already has this code.`, 'code');
  const missed = describeChanges(seen, stored).join('; ');
  if (!missed) return;
  throw new AppError('conflict', `Someone has just changed this test (${missed}). Open it again.`);
}

export const saveTest: Handler<typeof menuCalls.saveTest> = ({ test, seen }, caller) =>
  db.runTransaction(async tx => {
    const record = await tx.get(testRef(test.code));
    const label = `${test.name} (${test.code})`;
    let summary = `Added ${label} at ${formatPrice(test.mrp)}`;
    const stored = record.exists ? readStored(labTestSchema, record) : null;
    if (stored) {
      const changes = describeChanges(stored, test).join('; ');
      // A retry finds its work done.
      if (!changes) return;
      checkWasSeen(stored, seen);
      summary = `Changed ${label}. ${changes}`;
    }
    await writeTests(tx, [{ ...test, ...(stored && formerNamesAfter(stored, test.name)) }]);
    audit(tx, { actorId: caller.id, subject: 'menu', targetId: record.id, summary });
  });
