import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { Field, type FieldProps } from './Field';
import { INPUT_BOX } from './Input';

interface Props extends FieldProps {
  value?: string | null;
  placeholder: string;
  onPress(): void;
}

/** Looks like a field, and opens a sheet to choose from. */
export function PickerField({ value, placeholder, onPress, ...field }: Props) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value || placeholder}`}
        onPress={onPress}
        className={`${INPUT_BOX} py-2 pr-3.5 active:opacity-60 ${field.error ? 'border-bad' : 'border-field'}`}
      >
        <Text color={value ? 'ink' : 'muted'} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" color="muted" size={18} />
      </Pressable>
    </Field>
  );
}
