import { getDocsFromServer } from 'firebase/firestore';

import { inOrder, timelineEventSchema } from '@/lib/samples/sample-event';
import { readKnown } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import type { Session } from '@/services/session/session';

/** All that has happened to a sample, in every account, oldest first. For staff. */
export async function allEvents({ db }: Session, sampleId: string) {
  const { docs } = await getDocsFromServer(
    buildQuery(db, { collection: `samples/${sampleId}/events` })
  );
  return inOrder(readKnown(timelineEventSchema, docs));
}
