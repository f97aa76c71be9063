import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Lab } from '@/lib/html';
import type { CallAudio, Ring } from '@/ports/call-audio';
import type { Device } from '@/ports/device';
import type { MediaStore } from '@/ports/media-store';
import type { Network } from '@/ports/network';
import type { PushService, Tray } from '@/ports/push-service';
import type { KeyValueStore } from '@/ports/storage';

import type { ConnectionTimings } from './connection';
import type { Session } from './session';

/** Everything that differs between a phone, a browser and a test. The entry hands it in. */
export interface Ports {
  lab: Lab;
  /** Where this kind of device gets the newest app, if the laboratory has said. */
  updateUrl?: string;
  /** Where the laboratory's own system sends its messages. The app only shows it. */
  feedUrl: string;
  firebase: { auth: Auth; db: Firestore; functions: Functions };
  storage: KeyValueStore;
  network: Network;
  /** How long to wait for the server, where the usual times do not suit. */
  connectionTimings?: ConnectionTimings;
  device: Device;
  tray: Tray;
  /** Keeps the screen from locking until the returned function is called. Holds may overlap. */
  keepAwake(): () => void;
  /** A random UUID. */
  newId(): string;
  serverTime(session: Session): Promise<number>;
  media(session: Session): MediaStore;
  push(session: Session): PushService;
  /** A new one for each call, so that nothing carries over from the last. */
  callAudio(): CallAudio;
  ring: Ring;
}
