import type { ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { ScanButton } from '@/components/samples/ScanButton';

export function CodeField(props: Partial<ComponentProps<typeof TextField>>) {
  const { setValue } = useFormContext();
  return (
    <TextField
      name="code"
      next="patientName"
      label="Sample code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      end={
        <ScanButton
          onCode={code => setValue('code', code, { shouldDirty: true, shouldValidate: true })}
        />
      }
      {...props}
    />
  );
}
