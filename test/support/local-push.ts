import { db, toStored } from '@/functions/core/firestore';
import { createSampleNotices } from '@/lib/notifications/sample-notices';
import { STATUS_LABELS } from '@/lib/samples/sample-event';
import { createEmitter } from '@/lib/signal';

/** A PushService for apps in one process: it stores the notification and fires the banner. */
export function createLocalPush() {
  const sent = createEmitter();
  return ({ user, ports }) => ({
    register: ports.tray.permission,

    onReceive: handler => sent.subscribe((userId, notice) => userId === user.id && handler(notice)),

    async send(userId, kind, sampleId) {
      const ref = db.collection('notifications').doc();
      const sampleCode = (await db.doc(`samples/${sampleId}`).get()).get('code');
      const notification = {
        id: ref.id,
        userId,
        kind,
        sampleId,
        sampleCode,
        title: STATUS_LABELS[kind],
        readAt: null,
        createdAt: Date.now(),
      };
      await ref.create(toStored(notification));
      sent.emit(userId, ...createSampleNotices()([notification]));
      return 1;
    },
  });
}
