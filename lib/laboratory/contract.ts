import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';

import { labSettingsSchema, newSettingsSchema } from './settings';

/** Too rare to deserve a Cloud Function of its own, so the menu's serves it. */
export const laboratoryCalls = defineCalls('menu', {
  /** `seen` is the settings as the admin opened them. */
  saveSettings: action(
    'changeLabSettings',
    z.object({ settings: newSettingsSchema, seen: labSettingsSchema })
  ).returns(),
});
