import { doc, serverTimestamp } from 'firebase/firestore';
import { z } from 'zod';

import { notifyPrefsSchema, type NotifyPrefs } from '@/lib/people/profile';
import { outboxOf, type OutboxKind } from '@/services/outbox/outbox';
import { tryOnce } from '@/services/outbox/try-once';
import { withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

/** Its id is the switch, so a later change takes the place of one that still waits. */
const changeSchema = z.object({ id: notifyPrefsSchema.keyof(), on: z.boolean() });

const PREF_CHANGES: OutboxKind<z.infer<typeof changeSchema>> = {
  name: 'notify-prefs',
  schema: changeSchema,
  whenLost: {
    one: 'notification setting',
    many: 'notification settings',
    advice: 'Check them in Profile.',
  },
  laneOf: () => 'profile',
  keepsTrying: true,

  async send(session, { id, on }) {
    const { db, user, profile } = session;
    const change = withFormat({ [`notifyPrefs.${id}`]: on, updatedAt: serverTimestamp() });
    await tryOnce(session, tx => tx.update(doc(db, 'users', user.id), change));
    // Holds the switch where it is until the listener brings the server's copy.
    profile.set({ ...profile.get(), notifyPrefs: { ...profile.get().notifyPrefs, [id]: on } });
  },
};

export const prefOutbox = (session: Session) => outboxOf(session, PREF_CHANGES);

/** Resolves once the change is safe on the phone. */
export const setNotifyPref = (session: Session, pref: keyof NotifyPrefs, on: boolean) =>
  prefOutbox(session).add({ id: pref, on });
