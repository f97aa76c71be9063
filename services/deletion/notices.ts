import { deletionRequestSchema, type DeletionRequest } from '@/lib/deletion/deletion-request';
import { isUnreadRefusal, refusalNotice } from '@/lib/deletion/refusals';
import type { NoticeSource } from '@/services/notifications/notice-source';
import type { Session } from '@/services/session/session';

export const refusalNotices = ({ user }: Session): NoticeSource<DeletionRequest> => ({
  collection: 'deletionRequests',
  where: [
    ['userId', '==', user.id],
    ['status', '==', 'refused'],
  ],
  schema: deletionRequestSchema,
  timeField: 'closedAt',
  fromTheStart: true,
  toNotices: fresh => fresh.filter(isUnreadRefusal).map(refusalNotice),
});
