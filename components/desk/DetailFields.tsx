import { useState, type ComponentProps } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormChoice } from '@/components/form/FormChoice';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useLargeText } from '@/hooks/useLargeText';
import { formatPhone } from '@/lib/phone';
import { mobilesIn, SEX_LABELS, SEXES } from '@/lib/samples/patient';

import { TestsField } from './TestsField';

const SEX_OPTIONS = SEXES.map(sex => ({ value: sex, label: SEX_LABELS[sex] }));

/** A longer name gets more lines, so that all of it can be checked. */
const ONE_LINE = 28;

// These are the patient's details, so the phone must not offer the agent's own.
export const NO_AUTOFILL = { autoComplete: 'off', autoCorrect: false } as const;

/** Offers each number when several were pasted. */
export function WhichMobile() {
  const { setValue } = useFormContext();
  const numbers = mobilesIn(useWatch({ name: 'patientMobile' }) ?? '');
  if (numbers.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label="Number for the report"
      className="flex-row flex-wrap gap-x-2"
    >
      {numbers.map(number => (
        <Pill
          key={number}
          role="radio"
          label={`Use ${formatPhone(number)}`}
          chosen={false}
          onPress={() => setValue('patientMobile', formatPhone(number), { shouldValidate: true })}
        />
      ))}
    </View>
  );
}

/** With `dense`, two fields share a line where both fit. */
function usePairs(dense?: boolean) {
  const paired = !useLargeText() && dense;
  return {
    line: paired ? 'flex-row flex-wrap gap-x-2 gap-y-3' : 'gap-3',
    field: paired ? 'w-20 grow' : '',
  };
}

export function PatientFields({ dense }: { dense?: boolean }) {
  const nameAtFirst: string = useFormState().defaultValues?.patientName ?? '';
  const { line, field } = usePairs(dense);
  return (
    <>
      <TextField
        name="patientName"
        next="patientAge"
        label="Patient's name"
        multiline={nameAtFirst.length > ONE_LINE}
        autoCapitalize="words"
        {...NO_AUTOFILL}
      />
      <View className={line}>
        <TextField
          name="patientAge"
          label="Age"
          placeholder={dense ? '34 or 9 mo' : '34, or 9 months'}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          className={field}
          {...NO_AUTOFILL}
        />
        <FormChoice name="patientSex" label="Sex" options={SEX_OPTIONS} optional />
      </View>
    </>
  );
}

export function WardFields({ dense }: { dense?: boolean }) {
  const { line, field } = usePairs(dense);
  const optional = dense ? '' : ' (optional)';
  return (
    <View className={line}>
      <TextField
        name="hospitalNumber"
        next="ward"
        label={`Hospital number${optional}`}
        placeholder={dense ? 'Optional' : 'UHID or MRN'}
        autoCapitalize="characters"
        className={field}
        {...NO_AUTOFILL}
      />
      <TextField
        name="ward"
        label={`Ward${optional}`}
        placeholder={dense ? 'Optional' : undefined}
        autoCapitalize="words"
        returnKeyType="done"
        className={field}
        {...NO_AUTOFILL}
      />
    </View>
  );
}

/** Most samples have none of these, so they wait behind one line until they are wanted. */
function HospitalFields() {
  const [asked, setAsked] = useState(false);
  const { hospitalNumber, ward, urgent } = useFormState().defaultValues ?? {};
  const { field } = useController({ name: 'urgent' });
  if (!asked && !hospitalNumber && !ward && !urgent) {
    return (
      <Button
        label="Hospital number, ward or urgent"
        icon="add"
        variant="quiet"
        onPress={() => setAsked(true)}
      />
    );
  }
  return (
    <Card>
      <WardFields />
      <SwitchRow label="Urgent" on={field.value} onChange={field.onChange} />
    </Card>
  );
}

/** What a requisition says, with all that is required first. */
export function DetailFields(tests: ComponentProps<typeof TestsField>) {
  return (
    <>
      <Card>
        <PatientFields />
      </Card>
      <TestsField {...tests} />
      <Card>
        <TextField
          name="patientMobile"
          next="referringDoctor"
          label="Mobile (optional)"
          hint="The client sends the report to this number."
          inputMode="tel"
          {...NO_AUTOFILL}
        />
        <WhichMobile />
        <TextField
          name="referringDoctor"
          label="Referring doctor (optional)"
          autoCapitalize="words"
          returnKeyType="done"
          {...NO_AUTOFILL}
        />
      </Card>
      <HospitalFields />
    </>
  );
}
