import { z } from 'zod';

import { isKnownZone } from './time-zone';
import { timeOfDay, WEEK } from './week';

export const LAB_SETTINGS_PATH = 'settings/laboratory';
export const MOST_CLOSED_DAYS = 200;

/** A day that closes no later than it opens runs on past midnight. */
const dayHoursSchema = z.object({ opens: timeOfDay, closes: timeOfDay });

export type DayHours = z.infer<typeof dayHoursSchema>;

export const ALL_DAY: DayHours = { opens: 0, closes: 0 };
export const isAllDay = (hours?: DayHours | null) => hours?.opens === 0 && hours.closes === 0;

/** From Sunday to Saturday, with null for a day on which it does not open. */
const weekSchema = z.array(dayHoursSchema.nullable()).length(WEEK.length);

/** What the admin sets for the whole laboratory. Each field has a default, and so has the document. */
export const labSettingsSchema = z.object({
  timeZone: z.string().default('Asia/Kolkata'),
  hours: weekSchema.default(WEEK.map(() => ALL_DAY)),
  /** Dates such as "2027-01-26". */
  closedDays: z.array(z.iso.date()).default([]),
  /** How long a critical result may go unacknowledged before staff are told to ring. */
  ringAfterMinutes: z.number().default(15),
});

export type LabSettings = z.infer<typeof labSettingsSchema>;

/** The settings that decide a due time. */
export type LabCalendar = Pick<LabSettings, 'timeZone' | 'hours' | 'closedDays'>;

export const DEFAULT_LAB_SETTINGS = labSettingsSchema.parse({});

const MINUTES = 'Enter a number of minutes from 1 to 120.';

/** Settings as they may be saved. */
export const newSettingsSchema = z.object({
  timeZone: z.string().refine(isKnownZone, 'Choose a time zone.'),
  hours: weekSchema.refine(week => week.some(Boolean), 'Open on at least one day of the week.'),
  closedDays: z
    .array(z.iso.date())
    .max(MOST_CLOSED_DAYS, `Choose at most ${MOST_CLOSED_DAYS} closed days.`),
  ringAfterMinutes: z.int(MINUTES).min(1, MINUTES).max(120, MINUTES),
});
