import type { InputOf } from '@/lib/contract';
import { labNoticeCalls, labNoticeSchema } from '@/lib/laboratory/notice';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const labNoticesOf = (session: Session) =>
  liveStore(session, {
    name: 'lab-notices',
    collection: 'labNotices',
    scope: [],
    schema: labNoticeSchema,
    keep: 1,
  });

export const postNotice = ({ call }: Session, notice: InputOf<typeof labNoticeCalls.postNotice>) =>
  call(labNoticeCalls.postNotice, notice);

export const removeNotice = ({ call }: Session) => call(labNoticeCalls.removeNotice, {});
