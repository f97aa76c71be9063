import * as Notifications from 'expo-notifications';

import type { Tray } from '@/ports/push-service';

const { MAX, HIGH, LOW } = Notifications.AndroidImportance;

export function createPhoneTray(): Tray {
  const shown = new Set<string>();
  let asked = false;

  // On screen the app shows its own banner, so the system only lists the notification.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async permission() {
      // Android asks only once a channel exists.
      await Notifications.setNotificationChannelAsync('news', {
        name: 'Samples and messages',
        importance: HIGH,
      });
      await Notifications.setNotificationChannelAsync('critical', {
        name: 'Critical results',
        importance: MAX,
      });
      await Notifications.setNotificationChannelAsync('counts', {
        name: 'Running counts',
        importance: LOW,
      });
      let answer = await Notifications.getPermissionsAsync();
      // Android reports "denied" before it has ever asked, so the status cannot decide this.
      if (!answer.granted && answer.canAskAgain && !asked) {
        asked = true;
        answer = await Notifications.requestPermissionsAsync();
      }
      return answer.granted ? 'granted' : 'denied';
    },

    async show({ id, title, body, link, critical }, userId) {
      // A box of samples rings once, and then counts up quietly.
      const update = shown.has(id);
      shown.add(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { link, userId }, sound: !update },
        trigger: { channelId: update ? 'counts' : critical ? 'critical' : 'news' },
      });
    },

    async listed() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      return presented.map(({ request }) => ({
        id: request.identifier,
        title: request.content.title ?? '',
      }));
    },

    clear: Notifications.dismissAllNotificationsAsync,

    onTap(handler) {
      const open = (response: Notifications.NotificationResponse | null) => {
        const { link, userId } = response?.notification.request.content.data ?? {};
        if (typeof link !== 'string' || typeof userId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        handler({ link, userId });
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
