import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { OTHER_REASON, reasonFormSchema, type GivenReason } from '@/lib/reason-form';

import { Sheet } from './Sheet';

interface Props {
  title: string;
  subtitle: string;
  verb: string;
  reasons: string[];
  danger?: boolean;
  takesNote?: boolean;
  onGiven(given: GivenReason, requestId: string): Promise<unknown>;
  onClose(): void;
  /** What the reason is for, shown above the choices. */
  children?: ReactNode;
}

export function ReasonSheet({
  verb,
  reasons,
  danger,
  takesNote,
  onGiven,
  onClose,
  children,
  ...heading
}: Props) {
  const form = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { typed: '', note: '' },
  });
  const { choice, typed, note } = useWatch({ control: form.control });
  const { submit, busy } = useSubmit(form, (given, requestId) =>
    onGiven(given, requestId).then(onClose)
  );
  const options = [...reasons, OTHER_REASON].map(reason => ({ value: reason, label: reason }));
  return (
    <Sheet
      {...heading}
      onClose={useCloseGuard(Boolean(typed || note), onClose)}
      footer={
        <Button label={verb} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={submit} />
      }
    >
      {children}
      <FormProvider {...form}>
        <FormChoice name="choice" label="Reason" options={options} />
        {choice === OTHER_REASON && (
          <TextField name="typed" label="Your reason" autoFocus returnKeyType="done" />
        )}
        {takesNote && <TextField name="note" label="Note to the client (optional)" multiline />}
      </FormProvider>
    </Sheet>
  );
}
