import { omit } from 'es-toolkit/object/omit';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import type { Pass } from '@/functions/migration/pass';

async function wasMoved(sample: DocumentReference, recentKinds: string[]) {
  if (recentKinds.includes('transfer')) return true;
  // A timeline that still starts at the beginning has lost no move.
  if (recentKinds.includes('register')) return false;
  return !(await sample.collection('events').where('kind', '==', 'transfer').limit(1).get()).empty;
}

/** Version 1.0.0 let a sample's new account see what its first account did, and what was corrected. */
export const movedSamples: Pass = {
  summary: "Record whether each sample was moved, and hide a moved one's earlier details",
  collection: 'samples',
  async update(old, { ref }) {
    const timeline: DocumentData[] = old.timeline ?? [];
    const kinds = timeline.map(event => event.kind);
    // What was corrected after the last move is the new account's own.
    const lastMove = kinds.lastIndexOf('transfer');
    return {
      transferred: old.transferred === true || (await wasMoved(ref, kinds)),
      timeline: timeline.map((event, at) => (at < lastMove ? omit(event, ['edits']) : event)),
    };
  },
};
