import { z } from 'zod';

import { time } from '@/lib/fields';
import { labSettingsSchema } from '@/lib/laboratory/settings';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const labSettingsOf = (session: Session) =>
  liveStore(session, {
    name: 'lab-settings',
    collection: 'settings',
    scope: [],
    schema: labSettingsSchema.extend({ id: z.string(), updatedAt: time }),
    keep: 1,
  });
