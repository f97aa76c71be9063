import { createEmitter } from '@/lib/signal';
import type { Tray } from '@/ports/push-service';

/** The system's notifications, played by the browser's. */
export function createBrowserTray(): Tray {
  const shown = new Map<string, Notification>();
  const taps = createEmitter<[{ link: string; userId: string }]>();
  return {
    permission: async () =>
      (await Notification.requestPermission()) === 'denied' ? 'denied' : 'granted',

    async show({ id, title, body, link }, userId) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => taps.emit({ link, userId });
      shown.set(id, notification);
    },

    listed: async () => [...shown].map(([id, { title }]) => ({ id, title })),

    async clear() {
      shown.forEach(notification => notification.close());
      shown.clear();
    },

    onTap: taps.subscribe,
  };
}
