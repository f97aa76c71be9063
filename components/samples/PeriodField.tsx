import { useState } from 'react';
import { View } from 'react-native';

import { Calendar } from '@/components/form/Calendar';
import { Field } from '@/components/form/Field';
import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';
import {
  ANY_DAY,
  days,
  periodOf,
  periodPresets,
  presetOf,
  type SampleFilter,
} from '@/lib/samples/filter';

type Period = Pick<SampleFilter, 'from' | 'to'>;

export function PeriodField({ value, onChange }: { value: Period; onChange(to: Period): void }) {
  const now = useNow();
  const period = periodOf(value);
  const [byCalendar, setByCalendar] = useState(period !== null && !presetOf(value, now));

  const choose = (next: Period, calendar: boolean) => {
    setByCalendar(calendar);
    onChange(next);
  };
  const pickDay = (day: number) => {
    const other = period && period.first === period.last ? period.first : day;
    onChange(days(Math.min(day, other), Math.max(day, other)));
  };

  return (
    <Field label="Collected" hint={byCalendar ? 'Tap a day, or two for a range.' : undefined}>
      <View role="radiogroup" aria-label="Collected" className="flex-row flex-wrap gap-x-1.5">
        {[{ label: 'Any date', ...ANY_DAY }, ...periodPresets(now)].map(({ label, from, to }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            chosen={!byCalendar && from === value.from && to === value.to}
            onPress={() => choose({ from, to }, false)}
          />
        ))}
        <Pill
          role="radio"
          label="Choose days"
          chosen={byCalendar}
          onPress={() => choose(ANY_DAY, true)}
        />
      </View>
      {byCalendar && <Calendar {...period} onPick={pickDay} />}
    </Field>
  );
}
