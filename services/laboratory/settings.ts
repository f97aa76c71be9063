import { z } from 'zod';

import { time } from '@/lib/fields';
import { laboratoryCalls } from '@/lib/laboratory/contract';
import { labSettingsSchema, type LabSettings } from '@/lib/laboratory/settings';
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

/** `seen` is the settings as the admin opened them. */
export const saveLabSettings = ({ call }: Session, settings: LabSettings, seen: LabSettings) =>
  call(laboratoryCalls.saveSettings, { settings, seen });
