import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { WeekdaysField } from '@/components/laboratory/WeekdaysField';
import { Callout } from '@/components/ui/Callout';
import { useKnownLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useNow } from '@/hooks/useNow';
import { formatLabTime } from '@/lib/laboratory/describe';
import { dueFrom } from '@/lib/laboratory/due-time';
import { timingFormSchema } from '@/lib/menu/test-form';

function Promised() {
  const lab = useKnownLabSettings();
  const now = useNow();
  const timing = timingFormSchema.safeParse(useWatch()).data;
  if (!lab || !timing?.turnaroundHours) return null;
  const { dueAt } = dueFrom(timing, now, lab);
  return dueAt ? (
    <Callout
      tone="info"
      icon="time-outline"
      title={`Received now, it is due ${formatLabTime(dueAt, now, lab.timeZone)}`}
    />
  ) : (
    <Callout
      tone="warning"
      title="The laboratory is closed on these days, so nothing is promised"
    />
  );
}

/** The test form's fields that decide a due time, and the promise that they make. */
export function ScheduleFields() {
  return (
    <>
      <TextField
        name="turnaroundHours"
        label="Turnaround (optional)"
        hint="Such as 6 hours, next day 7 pm or 5 working days."
        next="cutOff"
      />
      <WeekdaysField
        name="runDays"
        label="Run days (optional)"
        hint="With none chosen, it is run on every open day."
      />
      <TextField
        name="cutOff"
        label="Cut-off (optional)"
        hint="Such as 2 pm for one run a day, or 9 am to 7 pm if samples are run as they come."
        autoCapitalize="none"
        autoCorrect={false}
        next="preparation"
      />
      <Promised />
    </>
  );
}
