import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { requiredText, time } from '@/lib/fields';

/** There is one notice, so that it cannot crowd the samples out. */
export const LAB_NOTICE_ID = 'current';
export const MOST_NOTICE_DAYS = 60;

/** What the laboratory has to tell every client. One that was taken down has no text. */
export const labNoticeSchema = z.object({
  id: z.string(),
  text: z.string(),
  endsAt: time,
  updatedAt: time,
});

export type LabNotice = z.infer<typeof labNoticeSchema>;

export const labNoticeFields = z.object({
  text: requiredText(240, 'Write the notice.'),
  endsAt: time,
});

export const noticeAt = (notice: LabNotice | null, now: number) =>
  notice?.text && now < notice.endsAt ? notice : null;

export const labNoticeCalls = defineCalls('labNotice', {
  /** Takes the place of any earlier notice. */
  postNotice: action('postNotices', labNoticeFields).returns(),
  removeNotice: action('postNotices', z.object({})).returns(),
});
