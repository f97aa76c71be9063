import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import { optionalText, orNull, requiredText } from '@/lib/fields';
import { formatPhone } from '@/lib/phone';
import { withoutInvisible } from '@/lib/text';

import { mobilesIn, parseAge, parseMobile, saysNoMobile, SEX_LABELS, SEXES } from './patient';

interface Detail {
  /** Its name in the record of a correction. */
  label: string;
  /** Lenient, so that a stricter rule for typing never hides a stored sample. */
  stored: z.ZodType<string | boolean | null>;
  entered: z.ZodType<string | boolean | null>;
  /** What an empty form holds. */
  blank: '' | false | null;
  show?(value: string | boolean): string;
}

const enteredAge = optionalText(40)
  .refine(
    typed => typed === null || parseAge(typed) !== null,
    'Enter an age such as 34, 9 months or 3 days.'
  )
  .transform(typed => typed && parseAge(typed));

const enteredMobile = optionalText(80)
  .transform(typed => (typed === null || saysNoMobile(typed) ? null : mobilesIn(typed)))
  .pipe(
    z
      .array(z.string())
      .min(1, 'Enter 10 digits, or + and a country code.')
      .max(1, 'Which number should get the report?')
      .nullable()
  )
  .transform(numbers => numbers?.[0] ?? null);

const freeText = (label: string, max: number) => ({
  label,
  stored: orNull(z.string()),
  entered: optionalText(max).transform(text => withoutInvisible(text ?? '').trim() || null),
  blank: '' as const,
});

/** A row here is stored, checked, put in the forms' values and recorded when it is corrected. */
const DETAILS = {
  patientName: {
    label: 'Name',
    stored: z.string(),
    entered: requiredText(120, "Enter the patient's name.")
      .regex(/[\p{L}\p{N}]/u, "Enter the patient's name.")
      .transform(name => withoutInvisible(name).replace(/\s+/g, ' ').trim()),
    blank: '',
  },
  patientAge: {
    label: 'Age',
    stored: orNull(z.string()),
    entered: enteredAge,
    blank: '',
  },
  patientSex: {
    label: 'Sex',
    stored: orNull(z.enum(SEXES)),
    entered: orNull(z.enum(SEXES)),
    blank: null,
    show: (sex: keyof typeof SEX_LABELS) => SEX_LABELS[sex],
  },
  patientMobile: {
    label: 'Mobile',
    stored: orNull(z.string()),
    entered: enteredMobile,
    blank: '',
    show: formatPhone,
  },
  referringDoctor: freeText('Doctor', 120),
  hospitalNumber: freeText('Hospital number', 40),
  ward: freeText('Ward', 60),
  urgent: {
    label: 'Priority',
    stored: z.boolean().default(false),
    entered: z.boolean().default(false),
    blank: false,
    show: (urgent: boolean) => (urgent ? 'Urgent' : 'Routine'),
  },
} satisfies Record<string, Detail>;

type Field = keyof typeof DETAILS;
type Column<Name extends 'stored' | 'entered' | 'blank'> = {
  [F in Field]: (typeof DETAILS)[F][Name];
};

export const storedDetails = mapValues(DETAILS, it => it.stored) as Column<'stored'>;
export const enteredDetails = mapValues(DETAILS, it => it.entered) as Column<'entered'>;

type Patient = { [F in Field]: z.output<Column<'stored'>[F]> };
type FormValues = { [F in Field]: NonNullable<Patient[F]> | Column<'blank'>[F] };

/** These details alone, out of a sample or a registration. */
export const patientOf = (record: Patient) =>
  mapValues(DETAILS, (_, field) => record[field]) as Patient;

export function patientFormValues(patient?: Patient): FormValues {
  const values = mapValues(DETAILS, ({ blank }, field) => patient?.[field] ?? blank) as FormValues;
  // Spacing would drop whatever else is stored with a number, so only a sound one is spaced.
  const mobile = parseMobile(values.patientMobile);
  return mobile ? { ...values, patientMobile: formatPhone(mobile) } : values;
}

/** Each detail by its label, as people read it. */
export const patientInWords = (patient: Patient): Record<string, string> =>
  Object.fromEntries(
    Object.entries<Detail>(DETAILS).map(([field, { label, show = String }]) => {
      const value = patient[field as Field];
      return [label, value === null ? '' : show(value)];
    })
  );
