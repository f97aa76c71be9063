import { xor } from 'es-toolkit/array/xor';
import { z } from 'zod';

import {
  ALL_DAY,
  isAllDay,
  MOST_CLOSED_DAYS,
  newSettingsSchema,
  type DayHours,
  type LabSettings,
} from './settings';
import { formatTimeOfDay, parseTimeOfDay, weekday } from './week';

export const settingsFormSchema = newSettingsSchema.extend({
  ringAfterMinutes: z.string().transform(Number).pipe(newSettingsSchema.shape.ringAfterMinutes),
});

export type SettingsForm = z.input<typeof settingsFormSchema>;

export const toSettingsForm = (settings: LabSettings): SettingsForm => ({
  timeZone: settings.timeZone,
  hours: settings.hours,
  closedDays: settings.closedDays,
  ringAfterMinutes: String(settings.ringAfterMinutes),
});

/** Closes a day, or opens it again. Past days make room once the list is full. */
export function toggleClosedDay(closedDays: string[], date: string, today: string): string[] {
  const dates = xor(closedDays, [date]).sort();
  return dates.length > MOST_CLOSED_DAYS ? dates.filter(it => it >= today) : dates;
}

/** The hours of one or more weekdays. */
export const dayFormSchema = z
  .object({
    open: z.enum(['hours', 'always', 'never']),
    opens: z.string(),
    closes: z.string(),
    days: z.array(weekday).min(1, 'Choose at least one day.'),
  })
  .transform(({ open, days, ...typed }, context): { days: number[]; hours: DayHours | null } => {
    if (open !== 'hours') return { days, hours: open === 'always' ? ALL_DAY : null };
    const refuse = (field: keyof typeof typed, message: string) => {
      context.addIssue({ code: 'custom', path: [field], message });
      return NaN;
    };
    const read = (field: keyof typeof typed) =>
      parseTimeOfDay(typed[field]) ?? refuse(field, 'Write a time, such as 8 am or 20:30.');
    const hours = { opens: read('opens'), closes: read('closes') };
    if (hours.opens === hours.closes) refuse('closes', 'Write another time, or choose 24 hours.');
    return { days, hours };
  });

export function toDayForm(day: number, week: LabSettings['hours']): z.input<typeof dayFormSchema> {
  const hours = week[day];
  // A day without times starts from another's.
  const offered = [hours, ...week].find(it => it && !isAllDay(it));
  return {
    open: !hours ? 'never' : isAllDay(hours) ? 'always' : 'hours',
    opens: offered ? formatTimeOfDay(offered.opens) : '',
    closes: offered ? formatTimeOfDay(offered.closes) : '',
    days: [day],
  };
}
