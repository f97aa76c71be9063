import { useFormState } from 'react-hook-form';

import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { SEX_LABELS, SEXES } from '@/lib/samples/patient';
import type { OrderedTest } from '@/lib/samples/sample';

import { TestsField } from './TestsField';

const SEX_OPTIONS = SEXES.map(sex => ({ value: sex, label: SEX_LABELS[sex] }));

/** A longer name gets more lines, so that all of it can be checked. */
const ONE_LINE = 28;

// These are the patient's details, so the phone must not offer the agent's own.
const NO_AUTOFILL = { autoComplete: 'off', autoCorrect: false } as const;

/** What a requisition says, with all that is required first. */
export function DetailFields({ ordered }: { ordered?: OrderedTest[] }) {
  const nameAtFirst: string = useFormState().defaultValues?.patientName ?? '';
  return (
    <>
      <Card>
        <TextField
          name="patientName"
          next="patientAge"
          label="Patient's name"
          multiline={nameAtFirst.length > ONE_LINE}
          autoCapitalize="words"
          {...NO_AUTOFILL}
        />
        <TextField
          name="patientAge"
          label="Age"
          placeholder="34, or 9 months"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          {...NO_AUTOFILL}
        />
        <FormChoice name="patientSex" label="Sex" options={SEX_OPTIONS} optional />
      </Card>
      <TestsField ordered={ordered} />
      <Card>
        <TextField
          name="patientMobile"
          next="referringDoctor"
          label="Mobile (optional)"
          hint="The client sends the report to this number."
          inputMode="tel"
          {...NO_AUTOFILL}
        />
        <TextField
          name="referringDoctor"
          label="Referring doctor (optional)"
          autoCapitalize="words"
          returnKeyType="done"
          {...NO_AUTOFILL}
        />
      </Card>
    </>
  );
}
