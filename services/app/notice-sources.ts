import { can } from '@/lib/roles';
import { handedNotices, messageNotices } from '@/services/chat/notices';
import { refusalNotices } from '@/services/deletion/notices';
import type { NoticeSource } from '@/services/notifications/notice-source';
import { sampleNotices } from '@/services/notifications/store';
import type { Session } from '@/services/session/session';

/** Everything that this user is told about. */
export const noticeSourcesFor = (session: Session): NoticeSource[] =>
  can(session.user, 'readNotifications')
    ? [sampleNotices(session), messageNotices(session), refusalNotices(session)]
    : [messageNotices(session), handedNotices(session), refusalNotices(session)];
