import { messageNotices } from '@/services/chat/notices';
import type { NoticeSource } from '@/services/notifications/notice-source';
import { sampleNotices } from '@/services/notifications/store';
import type { Session } from '@/services/session/session';

/** Everything that this user is told about. */
export const noticeSourcesFor = (session: Session): NoticeSource[] =>
  session.user.role === 'client'
    ? [sampleNotices(session), messageNotices(session)]
    : [messageNotices(session)];
