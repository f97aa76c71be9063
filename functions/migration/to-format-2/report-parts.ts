import { range } from 'es-toolkit/math/range';
import type { DocumentData } from 'firebase-admin/firestore';

import { toStored } from '@/functions/core/firestore';
import type { Pass } from '@/functions/migration/pass';
import { deliveryOf, weightiest } from '@/lib/samples/handovers';
import type { ReportPart } from '@/lib/samples/report-part';
import type { TimelineEvent } from '@/lib/samples/sample-event';

import { readHistory } from './former-accounts';
import { handoversIn, isShare, withNewKind } from './old-events';

function partOf(old: DocumentData, events: TimelineEvent[], mobile: string | null): ReportPart {
  const { sharedVersion, publishedAt, ...report } = old.report;
  const { version } = report;
  const correction = events.find(it => it.kind === 'correct_report' && it.version === version);
  const part: ReportPart = {
    ...report,
    preliminary: false,
    earlier: range(1, version).map(it => ({ version: it, testCodes: old.testCodes, wrong: true })),
    testCodes: old.testCodes,
    publishedAt: publishedAt.toMillis(),
    correctedReason: correction?.reason ?? null,
    handovers: handoversIn(events, mobile),
  };
  if (sharedVersion !== version || part.withdrawnReason) return part;
  if (deliveryOf(part, mobile).state === 'done') return part;
  // In format 1 a download, or a send to a number since corrected, took a report off the list.
  const enough = weightiest(part.handovers.filter(it => it.version === version));
  const handovers = part.handovers.map(it => (it === enough ? { ...it, settled: true } : it));
  return { ...part, handovers };
}

/** In format 1 a sample had one `report`, which knew only the newest version that had left. */
export const reportParts: Pass = {
  summary: 'Store each report as one part, with its sends and downloads',
  collection: 'samples',
  async update(old, { ref, alsoUpdate }) {
    if (old.parts) return null;
    if (!old.report) return { report: undefined, parts: [] };

    const { events } = await readHistory(ref, old.clientAccountId);
    for (const { id } of events.filter(isShare)) {
      alsoUpdate(ref.collection('events').doc(id), { kind: 'send' });
    }
    const { patientMobile = null, timeline = [] } = old;
    const parts = [partOf(old, events, patientMobile)];
    return {
      ...toStored({ id: ref.id, parts }),
      report: undefined,
      timeline: timeline.map(withNewKind),
      // Its old values are not read by today's schema. A later pass works it out again.
      attention: null,
    };
  },
};
