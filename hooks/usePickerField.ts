import { useState } from 'react';
import { useController } from 'react-hook-form';

/** A form field whose value is chosen in a sheet. `picker` is for its `PickerField`. */
export function usePickerField<Value>(name: string) {
  const { field, fieldState } = useController({ name });
  const [open, setOpen] = useState(false);
  return {
    value: field.value as Value,
    open,
    picker: { error: fieldState.error?.message, onPress: () => setOpen(true) },
    close: () => setOpen(false),
    pick(value: Value) {
      field.onChange(value);
      setOpen(false);
    },
  };
}
