import { firestorePush } from '@/adapters/firestore-push';
import { functionMediaStore } from '@/adapters/function-media-store';
import { askServerTime } from '@/adapters/server-time';
import type { Settings } from '@/config/settings';

/** The ports that a browser and Node can both build from standard web APIs. */
export const webPorts = ({ lab, mediaUrl, feedUrl }: Settings) => ({
  lab,
  feedUrl,
  newId: () => crypto.randomUUID(),
  media: functionMediaStore({
    url: mediaUrl,
    fetch: (url, request) => fetch(url, request),
    sha256: bytes => crypto.subtle.digest('SHA-256', bytes),
  }),
  serverTime: askServerTime,
  // A browser goes on working behind a locked screen.
  keepAwake: () => () => {},
  push: firestorePush,
});
