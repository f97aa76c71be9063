import type { Firestore } from 'firebase/firestore';

import type { Call } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { Profile, User } from '@/lib/people/profile';
import { createSignal } from '@/lib/signal';
import type { MediaStore } from '@/ports/media-store';
import { createMirror, type Mirror } from '@/services/storage/mirror';

import { createCall } from './call-function';
import { createConnection, type Connection } from './connection';
import type { Ports } from './ports';
import { whileAwake } from './while-awake';

/** What a service may do when its session ends, or before the user chooses to end it. */
interface Service {
  stop?(): void;
  /** How many of the user's items have not reached the laboratory yet. */
  unsentCount?(): number;
  /** Whether something that the user discarded may still be at the laboratory. */
  isTakingBack?(): boolean;
}

/** One user's time in the app. Every service hangs off it, so that none outlives a sign-out. */
export interface Session {
  user: User;
  profile: ReturnType<typeof createSignal<Profile>>;
  ports: Ports;
  db: Firestore;
  call: Call;
  mirror: Mirror;
  connection: Connection;
  /** The session's one service of this name, made on first use and stopped with the session. */
  own<T extends object>(name: string, create: () => T & Service): T;
  unsentCount(): number;
  isTakingBack(): boolean;
  ended: boolean;
  end(): void;
}

export function createSession(ports: Ports, profile: Profile): Session {
  const { id, role, clientAccountId } = profile;
  const { auth, db, functions } = ports.firebase;
  const call = createCall(functions);
  const mirror = createMirror(ports.storage, id);
  const services = new Map<string, Service>();

  const session: Session = {
    user: { id, role, clientAccountId },
    profile: createSignal(profile),
    ports,
    db,
    mirror,
    async call(action, input) {
      // What is left of a batch must not go on in the name of whoever signs in next.
      if (session.ended && auth.currentUser?.uid !== id) throw new AppError('signed_out');
      return call(action, input);
    },
    connection: createConnection(ports.network, db, mirror, ports.connectionTimings),
    own<T extends object>(name: string, create: () => T) {
      if (!services.has(name)) services.set(name, create());
      return services.get(name) as T;
    },
    unsentCount: () =>
      [...services.values()].reduce((sum, it) => sum + (it.unsentCount?.() ?? 0), 0),
    isTakingBack: () => [...services.values()].some(it => it.isTakingBack?.()),
    ended: false,
    end() {
      session.ended = true;
      services.forEach(service => service.stop?.());
      session.connection.stop();
    },
  };
  return session;
}

export const mediaOf = (session: Session) =>
  session.own<MediaStore>('media', () => {
    const store = session.ports.media(session);
    return { ...store, put: (...upload) => whileAwake(session.ports, store.put(...upload)) };
  });
export const pushOf = (session: Session) => session.own('push', () => session.ports.push(session));
