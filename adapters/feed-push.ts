import { sampleCalls } from '@/lib/contract/samples';
import type { Notice } from '@/lib/notice';
import { createEmitter } from '@/lib/signal';
import type { PushService } from '@/ports/push-service';
import { openFeed } from '@/services/push/feed';
import { feedsFor } from '@/services/push/feeds';
import type { Session } from '@/services/session/session';

/** The shipped PushService. With no push vendor, it reads the user's own feeds in Firestore. */
export const feedPush = (session: Session) =>
  session.own<PushService & { catchUp(): Promise<unknown> }>('feed push', () => {
    const { tray, newId } = session.ports;
    const received = createEmitter<[Notice]>();
    const feeds = feedsFor(session).map(feed =>
      openFeed(session, feed, notice => {
        received.emit(notice);
        return tray.show(notice, session.user.id);
      })
    );
    let following: Promise<unknown> | undefined;

    return {
      async register() {
        await (following ??= Promise.all(feeds.map(feed => feed.follow())));
        return tray.permission();
      },
      onReceive: received.subscribe,
      send: (userId, kind, sampleId) =>
        session.call(sampleCalls.remind, { requestId: newId(), userId, kind, sampleId }),
      async catchUp() {
        // Firestore would otherwise answer from a listener whose connection died unseen.
        await session.connection.reconnect();
        await Promise.all(feeds.map(feed => feed.catchUp()));
      },
      stop: () => feeds.forEach(feed => feed.stop()),
    };
  });
