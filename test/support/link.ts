import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { retry } from 'es-toolkit/function/retry';
import { delay } from 'es-toolkit/promise/delay';

import { LOOPBACK } from '@/dev/addresses';
import { db } from '@/functions/core/firestore';

import { PORTS } from './lab';

/**
 * A phone's connection to the emulators, as a relay on loopback to slow, stall or cut. Its
 * ports mirror the lab's, twenty higher, so a browser that opens `ports.app` uses it throughout.
 */
export async function openLink({ roundTrip = 0, megabits = Infinity } = {}) {
  const [sockets, lingering] = [new Set(), new Set()];
  const busyUntil = new Map();
  let flowing = Promise.resolve();
  let release;
  const link = {
    ports: Object.fromEntries(Object.entries(PORTS).map(([name, port]) => [name, port + 20])),
    roundTrip,
    /** Each way, shared by all of the phone's connections. */
    megabits,
    up: true,
    /** Bytes that have crossed, by service. */
    sent: { app: 0, auth: 0, firestore: 0, functions: 0 },
    received: { app: 0, auth: 0, firestore: 0, functions: 0 },
    cut() {
      link.up = false;
      sockets.forEach(socket => socket.destroy());
    },
    /** Holds every byte and closes nothing, as a weak signal does, until the link is mended. */
    stall() {
      if (!release) flowing = new Promise(resolve => (release = resolve));
    },
    mend() {
      link.up = true;
      release?.();
      release = undefined;
    },
    async close() {
      link.cut();
      await Promise.all(relays.map(relay => new Promise(closed => relay.close(closed))));
      if (lingering.size === 0) return;
      lingering.forEach(socket => socket.destroy());
      // The write that fails for it had better be this one than the test's.
      await delay(200);
      const scratch = db.doc('scratch/link');
      await retry(() => scratch.set({}).then(() => scratch.delete()), 100);
    },
  };

  function arrival(direction, byteCount) {
    const start = Math.max(performance.now(), busyUntil.get(direction) ?? 0);
    busyUntil.set(direction, start + byteCount / (link.megabits * 125));
    return busyUntil.get(direction) + link.roundTrip / 2;
  }

  function relayFor(service) {
    // The app itself is on the phone, so its files are never slowed or cut off.
    const remote = service !== 'app';
    // As in life, Firestore does not learn of a cut. Its emulator would fail the next write.
    const lingers = socket => socket.toFirestore;
    const carry = (from, to, counter) => {
      let inOrder = Promise.resolve();
      const later = (step, byteCount = 0) => {
        const wait = remote ? arrival(counter, byteCount) - performance.now() : 0;
        inOrder = Promise.all([inOrder, wait > 0 && delay(wait)])
          .then(() => remote && flowing)
          .then(step);
      };
      (lingers(from) ? lingering : sockets).add(from);
      from.on('data', bytes => {
        counter[service] += bytes.length;
        later(() => to.write(bytes), bytes.length);
      });
      from.on('error', () => lingers(to) || to.destroy());
      from.on('close', () => {
        sockets.delete(from);
        if (!lingers(to)) later(() => to.end());
      });
    };
    return createServer({ noDelay: true }, phone => {
      if (remote && !link.up) return phone.destroy();
      const server = connect({ port: PORTS[service], host: LOOPBACK, noDelay: true });
      server.toFirestore = service === 'firestore';
      carry(phone, server, link.sent);
      carry(server, phone, link.received);
    }).listen(link.ports[service], LOOPBACK);
  }

  const relays = Object.keys(link.sent).map(relayFor);
  await Promise.all(relays.map(relay => once(relay, 'listening')));
  return link;
}
