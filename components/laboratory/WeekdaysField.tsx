import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from '@/components/form/Field';
import { Text } from '@/components/ui/Text';
import { useNarrow } from '@/hooks/useNarrow';
import { shortWeekday, WEEK, weekdayName } from '@/lib/laboratory/week';

/** Any of the week's days, bound to the surrounding form by name. */
export function WeekdaysField({ name, ...words }: FieldProps & { name: string }) {
  const { field, fieldState } = useController({ name });
  const days: number[] = field.value;
  // Seven do not fit a narrow row, and six would leave Sunday by itself.
  const width = useNarrow() ? 'w-[24%]' : 'min-w-11 max-w-14 grow';
  const toggle = (day: number) =>
    field.onChange(WEEK.filter(it => days.includes(it) !== (it === day)));
  return (
    <Field {...words} error={fieldState.error?.message}>
      <View role="group" aria-label={words.label} className="flex-row flex-wrap gap-[3px]">
        {WEEK.map(day => {
          const chosen = days.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-checked={chosen}
              aria-label={weekdayName(day)}
              onPress={() => toggle(day)}
              className={`min-h-11 ${width} items-center justify-center rounded-xl border px-1 active:opacity-60 ${chosen ? 'border-action bg-action' : 'border-edge bg-surface'}`}
            >
              <Text variant="label" color={chosen ? 'on-action' : 'neutral'} capped>
                {shortWeekday(day)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
