import { FormChoice } from '@/components/form/FormChoice';
import { FormInput } from '@/components/form/FormInput';
import { Card } from '@/components/ui/Card';
import { SEX_LABELS, SEXES } from '@/lib/patient';

const SEX_OPTIONS = SEXES.map(sex => ({ value: sex, label: SEX_LABELS[sex] }));

// These are the patient's details, so the phone must not offer the agent's own.
const NOT_MINE = { autoComplete: 'off', autoCorrect: false } as const;

export function PatientFields() {
  return (
    <Card>
      <FormInput
        name="patientName"
        next="patientAge"
        label="Patient's name"
        autoCapitalize="words"
        {...NOT_MINE}
      />
      <FormInput
        name="patientAge"
        next="patientMobile"
        label="Age"
        placeholder="34, or 9 months"
        keyboardType="numbers-and-punctuation"
        {...NOT_MINE}
      />
      <FormChoice name="patientSex" label="Sex" options={SEX_OPTIONS} optional />
      <FormInput
        name="patientMobile"
        next="referringDoctor"
        label="Mobile (optional)"
        inputMode="tel"
        {...NOT_MINE}
      />
      <FormInput
        name="referringDoctor"
        label="Referring doctor (optional)"
        autoCapitalize="words"
        returnKeyType="done"
        {...NOT_MINE}
      />
    </Card>
  );
}
