import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { serverNow } from '@/lib/clock';
import { time } from '@/lib/fields';
import { createSignal } from '@/lib/signal';
import type { Network } from '@/ports/network';
import type { Mirror } from '@/services/storage/mirror';

import { startHeartbeat } from './heartbeat';

const TIMINGS = {
  /** Firestore says nothing when the server is unreachable: it keeps answering from its cache. */
  patience: 4000,
  /** With the next, this is how long a stalled link can pass for a live one. */
  quiet: 20_000,
  heartbeatPatience: 8000,
  firstRestart: 15_000,
};
export type ConnectionTimings = Partial<typeof TIMINGS>;

const NOTE_EVERY = 30_000;

/** Firestore waits up to a minute between its own tries; a restart makes it try now. */
export const restartNetwork = (db: Firestore) => disableNetwork(db).then(() => enableNetwork(db));

/** Whether the laboratory can be reached, judged by the network, the listeners and a heartbeat. */
export function createConnection(
  network: Network,
  db: Firestore,
  mirror: Mirror,
  timings: ConnectionTimings = {}
) {
  const { patience, quiet, heartbeatPatience, firstRestart } = { ...TIMINGS, ...timings };
  const offline = createSignal(false);
  /** When everything on the phone was last known to be current. It is exact while offline. */
  const lastOnlineAt = createSignal<number | null>(null);
  const waiting = new Map<object, ReturnType<typeof setTimeout>>();
  const failing = new Set<object>();
  let connected = true;
  let heardAt: number | null = null;
  let currentAt: number | null = null;

  function noteOnline(leastChange: number) {
    if (currentAt === null || Math.abs(currentAt - (lastOnlineAt.get() ?? 0)) < leastChange) return;
    lastOnlineAt.set(currentAt);
    mirror.write('cache/last-online', currentAt).catch(() => {});
  }

  function update() {
    const isOffline = !connected || failing.size > 0;
    if (!isOffline && waiting.size === 0) currentAt = heardAt;
    noteOnline(isOffline ? 1 : NOTE_EVERY);
    offline.set(isOffline);
  }

  function awaitingServer(listener: object, wait = patience) {
    if (waiting.has(listener)) return;
    const giveUp = () => {
      failing.add(listener);
      update();
    };
    waiting.set(listener, setTimeout(giveUp, wait));
  }

  function forget(listener: object) {
    clearTimeout(waiting.get(listener));
    waiting.delete(listener);
    failing.delete(listener);
    update();
  }

  function heardFromServer(listener: object) {
    heardAt = serverNow();
    heartbeat.postpone();
    forget(listener);
  }

  const reconnect = () => restartNetwork(db);

  // A connection can stall without failing. The wait doubles, so that a slow answer gets through.
  let restart: ReturnType<typeof setTimeout> | undefined;
  function restartAfter(wait: number) {
    clearTimeout(restart);
    if (!offline.get()) return;
    restart = setTimeout(() => {
      reconnect();
      restartAfter(wait * 2);
    }, wait);
  }

  mirror.read('cache/last-online', time).then(
    at => lastOnlineAt.set(lastOnlineAt.get() ?? at),
    () => {}
  );
  const beat = {};
  const heartbeat = startHeartbeat(network, db, {
    quiet,
    onAsked: () => awaitingServer(beat, heartbeatPatience),
    onAnswered: () => heardFromServer(beat),
  });
  const stops = [
    heartbeat.stop,
    offline.subscribe(() => restartAfter(firstRestart)),
    network.onWake(reconnect),
    network.watch(now => {
      if (now && !connected) reconnect();
      connected = now;
      update();
    }),
  ];

  return {
    offline,
    lastOnlineAt,
    reconnect,
    awaitingServer,
    /** Ends a listener's wait with proof that the server has just spoken. */
    heardFromServer,
    /** Ends it with no such proof. */
    forget,

    stop() {
      stops.forEach(stop => stop());
      clearTimeout(restart);
      waiting.forEach(timer => clearTimeout(timer));
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
