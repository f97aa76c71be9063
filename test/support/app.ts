import { delay } from 'es-toolkit/promise/delay';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { openFirebase } from '@/adapters/firebase';
import { LOOPBACK } from '@/dev/addresses';
import { connectEmulators, emulatedSettings } from '@/dev/emulated';
import { PASSWORD } from '@/dev/logins';
import { webPorts } from '@/dev/web-ports';
import { createSessionManager } from '@/services/app/session-manager';
import { restartNetwork } from '@/services/session/connection';
import { parseKey } from '@/services/storage/layout';

import { newHandset } from './handset';
import { PORTS } from './lab';

setLogLevel('silent');

export const SETTINGS = emulatedSettings(LOOPBACK, PORTS);
/**
 * For an app with no link. A busy emulator must not pass for a lost connection, but a stream that
 * the emulator leaves hanging must still be restarted before a test gives up.
 */
const PATIENT = { patience: 12_000, heartbeatPatience: 12_000, firstRestart: 8000 };
const closers = new Set<() => Promise<void>>();
/** The Firestore of each open app that has no link. One with a link must recover by itself. */
const direct = new Set();

/** The emulator can miss a write as a listener starts, so a long wait has the apps listen afresh. */
const listenAfreshLater = () =>
  setTimeout(() => direct.forEach(db => restartNetwork(db).catch(() => {})), 10_000);

export function newFirebase(local = PORTS) {
  const opened = openFirebase(SETTINGS.firebase, inMemoryPersistence, crypto.randomUUID());
  closers.add(() => deleteApp(opened.db.app).catch(() => {}));
  return connectEmulators(opened, LOOPBACK, local);
}

/**
 * The app's services without its screens, signed in on the emulators. Pass an earlier app's
 * `handset` to restart on the same phone, a `link` to go through it, or ports to replace.
 */
export async function openApp(user, { handset = newHandset(), link, ...overrides } = {}) {
  const local = link?.ports ?? PORTS;
  const firebase = newFirebase(local);
  const ports = {
    ...webPorts(emulatedSettings(LOOPBACK, local)),
    ...handset,
    firebase,
    ...(!link && { connectionTimings: PATIENT }),
    ...overrides,
  };
  const restarting = [...handset.storage.entries].some(
    ([key, text]) => user && parseKey(key).name === 'profile' && text.includes(user.id)
  );
  // Stands in for the sign-in that Firebase keeps on a phone.
  if (restarting) await signInWithEmailAndPassword(firebase.auth, user.email, PASSWORD);

  const sessions = createSessionManager(ports);
  if (!link) direct.add(firebase.db);
  const kill = async () => {
    direct.delete(firebase.db);
    sessions.state.get().session?.end();
    await deleteApp(firebase.db.app).catch(() => {});
  };
  closers.add(kill);
  await sessions.restored;
  if (user && !restarting) await sessions.signIn({ email: user.email, password: PASSWORD });
  const { session } = sessions.state.get();
  return { sessions, ports, handset, session, call: session?.call, db: firebase.db, kill };
}

export async function closeApps() {
  for (const close of [...closers].reverse()) await close();
  closers.clear();
}

/** Resolves with a signal's or a live reader's value, once it passes the check. */
export const until = (signal, check, patience = 30_000) =>
  new Promise((resolve, reject) => {
    const look = () => {
      if (!check(signal.get())) return;
      resolve(signal.get());
      [timer, nudge].forEach(clearTimeout);
      queueMicrotask(() => stop());
    };
    const timer = setTimeout(() => reject(new Error(`Never happened: ${check}`)), patience);
    const nudge = listenAfreshLater();
    let unsubscribe = signal.subscribe(look);
    const stop = () => {
      unsubscribe();
      unsubscribe = () => {};
    };
    look();
  });

/** Repeats a check that throws, such as an `expect`, until it passes. */
export async function eventually(check, patience = 30_000) {
  const nudge = listenAfreshLater();
  try {
    for (const deadline = Date.now() + patience; ; await delay(25)) {
      try {
        return await check();
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
    }
  } finally {
    clearTimeout(nudge);
  }
}
