import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import type { Option } from '@/components/ui/Segmented';

import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  options: Option<string | number>[];
  /** A second tap clears the choice. */
  optional?: boolean;
}

export function FormChoice({ name, label, options, optional }: Props) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map(option => {
          const chosen = option.value === field.value;
          const choose = () => field.onChange(chosen && optional ? null : option.value);
          return (
            <Pill
              key={option.value}
              role="radio"
              label={option.label}
              chosen={chosen}
              onPress={choose}
            />
          );
        })}
      </View>
    </Field>
  );
}
