import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useCloseGuard } from '@/hooks/useLeaveGuard';

import { Sheet } from './Sheet';

interface Props<Fields extends FieldValues, Parsed> {
  title: string;
  subtitle?: string | null;
  verb: string;
  form: UseFormReturn<Fields, unknown, Parsed>;
  submit(): void;
  busy: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before what was typed is thrown away. */
export function FormSheet<Fields extends FieldValues, Parsed>(props: Props<Fields, Parsed>) {
  const { verb, form, submit, busy, onClose, children, ...heading } = props;
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      {...heading}
      onClose={useCloseGuard(isDirty, onClose)}
      footer={<Button label={verb} busy={busy} onPress={submit} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
