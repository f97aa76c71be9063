import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Ports } from '@/services/session/ports';

export function openFirebase(
  { region, ...options }: FirebaseOptions & { region: string },
  persistence: Persistence,
  name?: string
): Ports['firebase'] {
  const app = initializeApp(options, name);
  // Eager, so that no document stays in Firestore's own cache after a sign-out.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, region),
  };
}
