import type { DocumentReference } from 'firebase-admin/firestore';

import { withHandover } from '@/lib/samples/handovers';
import { isHandover, type Handover } from '@/lib/samples/report-part';
import { inOrder, timelineEventSchema, type TimelineEvent } from '@/lib/samples/sample-event';
import { readStored } from '@/lib/stored';

/** Format 1 called a send a share. */
export const isShare = (event: { kind?: unknown }) => event.kind === 'share';

export const withNewKind = <Event extends object>(event: Event): Event =>
  isShare(event) ? { ...event, kind: 'send' } : event;

/** A sample's full record, oldest first. Its timeline may have lost the start. */
export async function readEvents(sample: DocumentReference): Promise<TimelineEvent[]> {
  const { docs } = await sample.collection('events').get();
  return inOrder(docs.map(event => readStored(timelineEventSchema, event)));
}

/** The number on record at that event, which is what the next correction of it started from. */
function mobileAt(event: TimelineEvent, all: TimelineEvent[], today: string | null) {
  const later = all.slice(all.indexOf(event)).flatMap(it => it.edits ?? []);
  const next = later.find(edit => edit.label === 'Mobile');
  return next ? next.from.replace(/[^+\d]/g, '') || null : today;
}

/** The handovers of one account: the present one's, unless a former one is named. */
export const handoversIn = (
  all: TimelineEvent[],
  mobile: string | null,
  formerAccountId?: string
) =>
  all.reduce<Handover[]>((handovers, event) => {
    const { kind, version = 1, actorId, at } = withNewKind(event);
    if (!isHandover(kind) || event.formerAccountId !== formerAccountId) return handovers;
    const shown = kind === 'send' ? mobileAt(event, all, mobile) : null;
    return withHandover(handovers, { kind, version, actorId, at, mobile: shown });
  }, []);
