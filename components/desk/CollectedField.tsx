import { set } from 'date-fns/set';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Calendar } from '@/components/form/Calendar';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/hooks/useNow';
import { formatClock, formatDay, parseClock } from '@/lib/time';

export function CollectedField() {
  const { field, fieldState } = useController<
    { collectedAt: { day: number; clock: string } },
    'collectedAt'
  >({ name: 'collectedAt' });
  const { ref, value, onChange } = field;
  const time = parseClock(value.clock);
  const [picking, setPicking] = useState(false);
  const stacked = useLargeText();
  const half = stacked ? '' : 'flex-1';
  const close = () => setPicking(false);
  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-3'}>
      <PickerField
        label="Collected on"
        placeholder="Day"
        value={formatDay(value.day, useNow())}
        className={half}
        onPress={() => setPicking(true)}
      />
      <Field label="Time" error={fieldState.error?.message} className={half}>
        <Input
          ref={ref}
          label="Time"
          value={value.clock}
          onChangeText={clock => onChange({ ...value, clock })}
          // Shown as it was understood, so that a bare "2:30" is seen to mean the morning.
          onBlur={() => time && onChange({ ...value, clock: formatClock(+set(value.day, time)) })}
          invalid={fieldState.invalid}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      </Field>
      {picking && (
        <Sheet title="Collected on" onClose={close}>
          <Calendar
            first={value.day}
            onPick={day => {
              onChange({ ...value, day });
              close();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
