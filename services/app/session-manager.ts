import { uniq } from 'es-toolkit/array/uniq';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { AppError } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';
import type { Credentials } from '@/lib/session/credentials';
import { STORAGE_PROBLEMS, type StorageProblem } from '@/lib/session/storage-problems';
import { createSignal } from '@/lib/signal';
import { eraseIfDeleted, usersOnPhone } from '@/services/deletion/erase-from-phone';
import { listen } from '@/services/live/listen';
import { createFormatWatch } from '@/services/migration/format-watch';
import { migratePhone } from '@/services/migration/migrate-phone';
import type { Ports } from '@/services/session/ports';
import { createSession, type Session } from '@/services/session/session';
import { authenticate, profileIn } from '@/services/session/sign-in';
import { reportSignIn } from '@/services/session/sign-in-report';
import { standingOf, type LockOut } from '@/services/session/standing';
import { createMirror } from '@/services/storage/mirror';
import { savedProfile } from '@/services/storage/saved-profile';

import { startBackgroundWork } from './background-work';

/** Why the app signed a user out without being asked. */
export type Ending = LockOut | 'expired' | StorageProblem;

export type SessionState =
  | { status: 'restoring'; session: null }
  | { status: 'signed_out'; session: null; ending: Ending | null }
  | { status: 'signed_in'; session: Session };

/** Opens, restores and ends sessions. */
export function createSessionManager(ports: Ports) {
  const { storage, firebase, device, tray, network } = ports;
  const state = createSignal<SessionState>({ status: 'restoring', session: null });
  const format = createFormatWatch(ports);
  let wiping: Promise<unknown> = Promise.resolve();
  let forcedOut: string[] = [];
  const remembered = savedProfile(storage);

  async function wipe(session: Session, keepUnsent: boolean) {
    const { id } = session.user;
    await Promise.allSettled([
      signOut(firebase.auth),
      session.mirror.wipe({ keepUnsent }),
      device.files.remove(keepUnsent ? `${id}/cache` : id),
      device.files.clearTemporary(),
      tray.clear(),
    ]);
    // Last, so that a wipe that was cut short runs again at the next start.
    await remembered.remove();
  }

  function end(session: Session | null, ending: Ending | null) {
    if (session && !session.ended) {
      session.end();
      state.set({ status: 'signed_out', session: null, ending });
      const mayReturn = ending !== null && ending !== 'deleted';
      wiping = wipe(session, mayReturn);
      forcedOut = mayReturn ? [session.user.id] : [];
      eraseDeletedUsers();
    }
    return wiping;
  }

  // To a phone that was offline at the time, a deletion looks like any other forced sign-out.
  async function eraseDeletedUsers() {
    try {
      await Promise.all([restored, wiping]);
      for (const id of uniq([...forcedOut, ...(await usersOnPhone(ports))])) {
        if (id === state.get().session?.user.id || !(await eraseIfDeleted(ports, id))) continue;
        forcedOut = [];
        if (!state.get().session)
          state.set({ status: 'signed_out', session: null, ending: 'deleted' });
      }
    } catch {
      // Asked again when the network returns or the app is opened.
    }
  }

  function open(profile: Profile, { isNew = false } = {}) {
    const session = createSession(ports, profile);
    const { lockOut, judge } = standingOf(session);
    lockOut.subscribe(() => end(session, lockOut.get()));
    session.own('format watch', () => ({ stop: format.follow() }));
    session.own('sign-in watch', () => ({
      stop: onAuthStateChanged(firebase.auth, user => {
        if (user?.uid !== profile.id) end(session, 'expired');
      }),
    }));
    session.own('profile watch', () => ({
      stop: listen(session, doc(firebase.db, 'users', profile.id), record => {
        const latest = profileIn(record);
        judge(latest).catch(() => {});
        if (!latest || session.ended) return;
        session.profile.set(latest);
        remembered.write(latest);
      }),
    }));
    startBackgroundWork(session);
    state.set({ status: 'signed_in', session });
    reportSignIn(session, isNew);
  }

  // Firebase checks a stored sign-in over the network before it reports it. The mirror must not
  // wait for that, so the session opens on the remembered profile and ends if Firebase disagrees.
  async function restore() {
    const problem = await migratePhone(storage);
    const profile = problem ? null : await remembered.read();
    await format.restored;
    if (format.gap.get() || state.get().status !== 'restoring') return;
    if (profile) open(profile);
    else state.set({ status: 'signed_out', session: null, ending: problem });
  }
  const restoreOrSignOut = () =>
    restore().catch(() => state.set({ status: 'signed_out', session: null, ending: null }));
  const restored = restoreOrSignOut();

  /** A user whose remembered profile was lost never had a sign-out to clear their data. */
  async function wipeAllBut(userId: string) {
    for (const id of await usersOnPhone(ports)) {
      if (id === userId) continue;
      await device.files.remove(`${id}/cache`);
      await createMirror(storage, id).wipe({ keepUnsent: true });
    }
  }

  // No session runs across a format gap. The sign-in, drafts and outbox stay for the next one.
  format.gap.subscribe(() => {
    const { session } = state.get();
    if (!format.gap.get()) return void wiping.then(restoreOrSignOut);
    if (!session) return;
    session.end();
    state.set({ status: 'restoring', session: null });
    // A migration leaves `updatedAt` alone, so a row cached before it would never be fetched again.
    wiping = session.mirror.dropFetched().catch(() => {});
  });

  network.watch(connected => connected && eraseDeletedUsers());
  network.onWake(eraseDeletedUsers);

  return {
    state,
    restored,
    formatGap: format.gap,

    async signIn(credentials: Credentials) {
      await restored;
      await end(state.get().session, null);
      const problem = await migratePhone(storage);
      if (problem) throw new AppError('unexpected', STORAGE_PROBLEMS[problem]);
      const profile = await authenticate(firebase, credentials, format.check);
      await wipeAllBut(profile.id);
      await remembered.write(profile);
      open(profile, { isNew: true });
    },

    async signOut() {
      await end(state.get().session, null);
    },
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
