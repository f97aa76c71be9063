import { useState } from 'react';
import { View } from 'react-native';

import { Calendar } from '@/components/form/Calendar';
import { Field } from '@/components/form/Field';
import { Pill } from '@/components/ui/Pill';
import { useNow } from '@/hooks/useNow';
import { ANY_DAY, days, periodOf, periodPresets, type SampleFilter } from '@/lib/samples/filter';

type Period = Pick<SampleFilter, 'from' | 'to'>;

interface Props {
  value: Period;
  /** What is offered beside the calendar, in place of the usual periods. */
  presets?: (Period & { label: string })[];
  onChange(to: Period): void;
}

export function PeriodField({ value, onChange, ...props }: Props) {
  const now = useNow();
  const presets = props.presets ?? [{ label: 'Any date', ...ANY_DAY }, ...periodPresets(now)];
  const period = periodOf(value);
  const isChosen = ({ from, to }: Period) => from === value.from && to === value.to;
  const [byCalendar, setByCalendar] = useState(!presets.some(isChosen));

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
        {presets.map(({ label, from, to }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            chosen={!byCalendar && isChosen({ from, to })}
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
