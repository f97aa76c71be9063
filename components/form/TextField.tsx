import { useController, useFormContext } from 'react-hook-form';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  name: string;
  hint?: string;
  /** The field that the return key moves to. */
  next?: string;
}

/** A text field bound to the surrounding form by name. */
export function TextField({ name, label, hint, next, className, ...props }: Props) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const chained: Partial<InputProps> = next
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) }
    : {};
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        className={props.multiline ? 'min-h-20' : ''}
        {...chained}
        {...props}
      />
    </Field>
  );
}
