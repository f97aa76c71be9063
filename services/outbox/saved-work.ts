import { openSavedValue, type SavedEntry } from '@/services/session/saved-value';
import type { Session } from '@/services/session/session';

import { lossesOf } from './losses';

/** A saved value that is the user's own work, such as a draft. They are told if it is damaged. */
export const savedWork = <T>(session: Session, work: SavedEntry<T> & { whenLost: string }) =>
  session.own(work.entry, () =>
    openSavedValue(session, work, clear =>
      lossesOf(session).add({ wording: work.whenLost, count: 1, clear })
    )
  );
