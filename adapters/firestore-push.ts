import type { Notice } from '@/lib/notifications/notice';
import { sampleCalls } from '@/lib/samples/contract';
import { createEmitter } from '@/lib/signal';
import type { PushService } from '@/ports/push-service';
import { noticeSourcesFor } from '@/services/app/notice-sources';
import { openAnnouncer } from '@/services/notifications/announcer';
import type { Session } from '@/services/session/session';

/** The shipped PushService. With no push vendor, it reads the user's own news in Firestore. */
export const firestorePush = (session: Session) =>
  session.own<PushService & { catchUp(): Promise<unknown> }>('firestore push', () => {
    const { tray, newId } = session.ports;
    const received = createEmitter<[Notice]>();
    const announcers = noticeSourcesFor(session).map(source =>
      openAnnouncer(session, source, notice => {
        received.emit(notice);
        return tray.show(notice, session.user.id);
      })
    );
    let following: Promise<unknown> | undefined;

    return {
      async register() {
        await (following ??= Promise.all(announcers.map(announcer => announcer.follow())));
        return tray.permission();
      },
      onReceive: received.subscribe,
      send: (userId, kind, sampleId) =>
        session.call(sampleCalls.remind, { requestId: newId(), userId, kind, sampleId }),
      async catchUp() {
        // Firestore would otherwise answer from a listener whose connection died unseen.
        await session.connection.reconnect();
        await Promise.all(announcers.map(announcer => announcer.catchUp()));
      },
      stop: () => announcers.forEach(announcer => announcer.stop()),
    };
  });
