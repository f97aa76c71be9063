import { z } from 'zod';

import { time } from '@/lib/fields';
import type { NotifyPrefs } from '@/lib/people/profile';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/lib/samples/news';

export const PREF_OF_KIND: Record<NotificationKind, keyof NotifyPrefs> = {
  received: 'received',
  report_ready: 'reportReady',
  rejected: 'rejected',
  on_hold: 'onHold',
};

/** News that is only counted when there is much of it. */
export const ROUTINE_KINDS = ['receive', 'publish'] as const;

export const routineOf = (eventKind: string | undefined) =>
  ROUTINE_KINDS.find(kind => kind === eventKind) ?? 'no';

/** It names the sample by code alone, since its words reach the lock screen. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  sampleId: z.string(),
  sampleCode: z.string().default(''),
  /** On news of a whole box. Its `sampleId` is then empty, and `sampleCode` names the box. */
  boxId: z.string().optional(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  /** Finer than `kind`: a released hold and a new one share a toggle, but are different news. */
  eventKind: z.string().optional(),
  tone: z.enum(['warning', 'bad', 'critical']).optional(),
  /** Its `eventKind` if that is routine, so that one query can ask for all the others. */
  routine: z.enum([...ROUTINE_KINDS, 'no']).default('no'),
  readAt: time.nullable(),
  createdAt: time,
  updatedAt: time.default(0),
});

export type Notification = z.infer<typeof notificationSchema>;
