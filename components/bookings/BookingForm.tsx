import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { Pressable } from 'react-native';

import { WardFields } from '@/components/desk/DetailFields';
import { TextField } from '@/components/form/TextField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { HeaderProps } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { useBookingForm } from '@/hooks/bookings/useBookingForm';
import { useHasWards } from '@/hooks/bookings/useSuggestions';
import type { ReturningPatient } from '@/lib/bookings/returning';

import { CollectCard } from './CollectCard';
import { PatientCard } from './PatientCard';
import { TestChips } from './TestChips';

function UrgentSwitch() {
  const { field } = useController({ name: 'urgent' });
  const on: boolean = field.value;
  const color = on ? 'bad' : 'action';
  return (
    <Pressable
      role="switch"
      aria-label="Urgent"
      aria-checked={on}
      onPress={() => field.onChange(!on)}
      className={`min-h-12 grow flex-row items-center justify-center gap-2 rounded-2xl border px-3 active:opacity-70 ${on ? 'border-bad bg-bad-fill' : 'border-edge bg-surface'}`}
    >
      <Icon name={on ? 'flash' : 'flash-outline'} color={color} size={18} />
      <Text variant="strong" color={color}>
        Urgent
      </Text>
    </Pressable>
  );
}

interface Props extends HeaderProps, ReturnType<typeof useBookingForm> {
  verb: string;
  /** The booking that is being changed, whose own label is no clash. */
  bookingId?: string;
  /** A notice above the fields. */
  children?: ReactNode;
}

export function BookingForm({ form, submit, busy, verb, bookingId, children, ...header }: Props) {
  const { hospitalNumber, ward, note } = form.formState.defaultValues ?? {};
  const [patient, setPatient] = useState<ReturningPatient | null>(null);
  const [more, setMore] = useState(Boolean(note));
  const usesWards = useHasWards();
  const hasWards = usesWards || Boolean(hospitalNumber || ward || patient?.details.hospitalNumber);
  return (
    <FormProvider {...form}>
      <Screen
        {...header}
        footer={
          <ButtonRow>
            <UrgentSwitch />
            <Button label={verb} className="grow-[12]" busy={busy} onPress={submit} />
          </ButtonRow>
        }
      >
        {children}
        <PatientCard chosen={patient} onChoose={setPatient} hasWards={hasWards} />
        <TestChips lastTime={patient?.testCodes ?? []} />
        <CollectCard bookingId={bookingId} />
        {more ? (
          <Card>
            {!hasWards && <WardFields dense />}
            <TextField name="note" label="Note to the laboratory (optional)" multiline />
          </Card>
        ) : (
          <Button
            label={hasWards ? 'Add a note' : 'Note, hospital number or ward'}
            icon="add"
            variant="quiet"
            onPress={() => setMore(true)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
