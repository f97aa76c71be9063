import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { describeHours } from '@/lib/laboratory/describe';
import type { LabSettings } from '@/lib/laboratory/settings';
import { dayFormSchema, toDayForm } from '@/lib/laboratory/settings-form';
import { formatWeekdays } from '@/lib/laboratory/week';

import { WeekdaysField } from './WeekdaysField';

interface Props {
  day: number;
  week: LabSettings['hours'];
  onChange(week: LabSettings['hours']): void;
  onClose(): void;
}

const OPEN = [
  { value: 'hours', label: 'Set hours' },
  { value: 'always', label: '24 hours' },
  { value: 'never', label: 'Closed' },
];

const TIME = { className: 'flex-1', autoCapitalize: 'none', autoCorrect: false } as const;

export function DayHoursSheet({ day, week, onChange, onClose }: Props) {
  const form = useForm({
    resolver: zodResolver(dayFormSchema),
    defaultValues: toDayForm(day, week),
  });
  const typed = useWatch({ control: form.control });
  const read = dayFormSchema.safeParse(typed).data;
  const submit = form.handleSubmit(({ days, hours }) => {
    onChange(week.map((before, it) => (days.includes(it) ? hours : before)));
    onClose();
  });
  return (
    <FormSheet
      title="Opening hours"
      subtitle={
        read
          ? `${formatWeekdays(read.days)}: ${describeHours(read.hours)}`
          : 'They may run on past midnight'
      }
      verb="Done"
      form={form}
      submit={submit}
      busy={false}
      onClose={onClose}
    >
      <FormChoice name="open" label="Open" options={OPEN} />
      {typed.open === 'hours' && (
        <View className="flex-row gap-3">
          <TextField {...TIME} name="opens" label="Opens" placeholder="8 am" next="closes" />
          <TextField
            {...TIME}
            name="closes"
            label="Closes"
            placeholder="8 pm"
            returnKeyType="done"
          />
        </View>
      )}
      <WeekdaysField name="days" label="On these days" />
    </FormSheet>
  );
}
