import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { db, leaveTombstone, serverTime } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import type { sampleCalls } from '@/lib/samples/contract';
import { transferSample } from '@/lib/samples/transfer';

import { changeSample } from './change-samples';
import { readAccounts } from './order';
import { sampleRef } from './records';
import { updateReportAccess } from './report-access';

export const transfer: Work<typeof sampleCalls.transfer> = async (input, actor) => {
  const { requestId, sampleId, clientAccountId } = input;
  const checkAccount = await readAccounts([clientAccountId], actor);
  checkAccount(clientAccountId);
  const ofSample = (collection: string) =>
    db.collection(collection).where('sampleId', '==', sampleId);
  let reports: QueryDocumentSnapshot[] = [];
  let notifications: QueryDocumentSnapshot[] = [];

  await changeSample(sampleId, {
    requestId,
    actor,
    async decide(sample, _now, tx) {
      reports = (await tx.get(ofSample('reports'))).docs;
      notifications = (await tx.get(ofSample('notifications'))).docs;
      return transferSample(sample, clientAccountId);
    },
    alsoWrite(tx, before, after) {
      leaveTombstone(tx, sampleRef(sampleId), before.clientAccountId);
      updateReportAccess(tx, before, after);
      for (const [link, backLink] of [
        [before.replaces, 'replacedBy'],
        [before.replacedBy, 'replaces'],
      ] as const) {
        if (link) tx.update(sampleRef(link.id), { [backLink]: null, updatedAt: serverTime() });
      }
      for (const report of reports) tx.update(report.ref, { clientAccountId });
      for (const notification of notifications) {
        tx.delete(notification.ref);
        leaveTombstone(tx, notification.ref, before.clientAccountId);
      }
    },
  });
};
