import { messageFeed } from '@/services/chat/feed';
import { notificationFeed } from '@/services/notifications';
import type { Session } from '@/services/session/session';

import type { Feed } from './feed';

/** Everything that this user is told about. */
export const feedsFor = (session: Session): Feed[] =>
  session.user.role === 'client'
    ? [notificationFeed(session), messageFeed(session)]
    : [messageFeed(session)];
