import './native-parts';

import { randomUUID } from 'node:crypto';

import { act, renderRouter } from 'expo-router/testing-library';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';

import { openFirebase } from '@/adapters/firebase';
import { firestorePush } from '@/adapters/firestore-push';
import { readSettings } from '@/config/settings';
import { AppContext } from '@/contexts/AppContext';
import { createSessionManager } from '@/services/app/session-manager';
import { createMirror } from '@/services/storage/mirror';
import { savedProfile } from '@/services/storage/saved-profile';
import { newHandset } from '@/test/support/handset';
import { RELEASE_SETTINGS } from '@/test/support/release-settings';

import { fillMirror } from './yesterday';

const SETTINGS = readSettings(RELEASE_SETTINGS);

globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

/** Firebase's own React Native persistence, over a store that holds this user's sign-in. */
function keptSignIn(user) {
  const stsTokenManager = { refreshToken: 'kept', accessToken: 'old', expirationTime: 1 };
  const kept = user && { uid: user.id, emailVerified: false, isAnonymous: false, stsTokenManager };
  return getReactNativePersistence({
    getItem: async key => (kept && key.includes('authUser') ? JSON.stringify(kept) : null),
    setItem: async () => {},
    removeItem: async () => {},
  });
}

/** Lets storage answer, and the screens draw what it said. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Starts the real routes with no network, on a phone that this user, if any, used yesterday. */
export async function launch(user, { link = '/', stored = {}, ...overrides } = {}) {
  jest.useFakeTimers();
  const handset = newHandset();
  handset.network.setConnected(false);
  await handset.storage.multiSet(Object.entries(stored));
  if (user) {
    await savedProfile(handset.storage).write(user);
    await fillMirror(createMirror(handset.storage, user.id));
  }
  const firebase = openFirebase(SETTINGS.firebase, keptSignIn(user), randomUUID());
  disableNetwork(firebase.db);

  const ports = {
    ...handset,
    lab: SETTINGS.lab,
    firebase,
    newId: randomUUID,
    push: firestorePush,
    ...overrides,
  };
  const app = { ports, sessions: createSessionManager(ports) };
  renderRouter('./app', {
    initialUrl: link,
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  await settle();
  await settle();
  return app;
}
