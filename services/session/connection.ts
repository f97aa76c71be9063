import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { time } from '@/lib/fields';
import { createSignal } from '@/lib/signal';
import type { Network } from '@/ports/network';
import type { Mirror } from '@/services/storage/mirror';

/** Firestore says nothing when the server is unreachable: it just keeps answering from its cache. */
const PATIENCE = 4000;
const FIRST_RESTART = 15_000;
const NOTE_EVERY = 60_000;

/** Whether the laboratory can be reached, judged by the phone's network and by every listener. */
export function createConnection(network: Network, db: Firestore, mirror: Mirror) {
  const offline = createSignal(false);
  const lastOnlineAt = createSignal<number | null>(null);
  const waiting = new Map<object, ReturnType<typeof setTimeout>>();
  const failing = new Set<object>();
  let connected = true;

  function noteOnline() {
    if (!connected || waiting.size > 0) return;
    if (Date.now() - (lastOnlineAt.get() ?? 0) < NOTE_EVERY / 2) return;
    lastOnlineAt.set(Date.now());
    mirror.write('cache/last-online', Date.now()).catch(() => {});
  }

  const update = () => offline.set(!connected || failing.size > 0);

  // Firestore waits up to a minute between its own tries; a restart makes it try now.
  const reconnect = () => disableNetwork(db).then(() => enableNetwork(db));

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
  const stopRestarting = offline.subscribe(() => restartAfter(FIRST_RESTART));

  mirror.read('cache/last-online', time).then(
    at => lastOnlineAt.set(lastOnlineAt.get() ?? at),
    () => {}
  );
  const ticker = setInterval(noteOnline, NOTE_EVERY);
  const stopWaking = network.onWake(reconnect);
  const stopWatching = network.watch(now => {
    if (now && !connected) reconnect();
    connected = now;
    update();
  });

  function forget(listener: object) {
    clearTimeout(waiting.get(listener));
    waiting.delete(listener);
    failing.delete(listener);
    update();
  }

  return {
    offline,
    lastOnlineAt,
    reconnect,
    forget,

    heardFromServer(listener: object) {
      forget(listener);
      noteOnline();
    },

    awaitingServer(listener: object) {
      if (waiting.has(listener)) return;
      const giveUp = () => {
        failing.add(listener);
        update();
      };
      waiting.set(listener, setTimeout(giveUp, PATIENCE));
    },

    stop() {
      stopWatching();
      stopWaking();
      stopRestarting();
      clearTimeout(restart);
      clearInterval(ticker);
      waiting.forEach(timer => clearTimeout(timer));
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
