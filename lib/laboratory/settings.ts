import { z } from 'zod';

export const LAB_SETTINGS_PATH = 'settings/laboratory';

/** What the admin sets for the whole laboratory. Each field has a default, and so has the document. */
export const labSettingsSchema = z.object({
  /** How long a critical result may go unacknowledged before staff are told to ring. */
  ringAfterMinutes: z.number().default(15),
});

export type LabSettings = z.infer<typeof labSettingsSchema>;

export const DEFAULT_LAB_SETTINGS = labSettingsSchema.parse({});
