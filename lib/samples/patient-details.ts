import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import { optionalText, orNull, requiredText } from '@/lib/fields';

import { formatMobile, parseAge, parseMobile, SEX_LABELS, SEXES } from './patient';

interface Detail {
  /** Its name in the record of a correction. */
  label: string;
  /** Lenient, so that a stricter rule for typing never hides a stored sample. */
  stored: z.ZodType<string | null>;
  entered: z.ZodType<string | null>;
  /** What an empty form holds. */
  blank: '' | null;
  show?(value: string): string;
}

const optionalParsed = (parse: (typed: string) => string | null, message: string) =>
  optionalText(40)
    .refine(typed => typed === null || parse(typed) !== null, message)
    .transform(typed => typed && parse(typed));

/** A row here is stored, checked, put in the forms' values and recorded when it is corrected. */
const DETAILS = {
  patientName: {
    label: 'Name',
    stored: z.string(),
    entered: requiredText(120, "Enter the patient's name.")
      .regex(/[\p{L}\p{N}]/u, "Enter the patient's name.")
      .transform(name => name.replace(/\s+/g, ' ')),
    blank: '',
  },
  patientAge: {
    label: 'Age',
    stored: orNull(z.string()),
    entered: optionalParsed(parseAge, 'Enter an age such as 34, 9 months or 3 days.'),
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
    entered: optionalParsed(parseMobile, 'Enter 10 digits, or + and a country code.'),
    blank: '',
    show: formatMobile,
  },
  referringDoctor: {
    label: 'Doctor',
    stored: orNull(z.string()),
    entered: optionalText(120),
    blank: '',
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

export const patientFormValues = (patient?: Patient) =>
  mapValues(DETAILS, ({ blank }, field) => patient?.[field] ?? blank) as FormValues;

/** Each detail by its label, as people read it. */
export const patientInWords = (patient: Patient): Record<string, string> =>
  Object.fromEntries(
    Object.entries<Detail>(DETAILS).map(([field, { label, show = String }]) => {
      const value = patient[field as Field];
      return [label, value ? show(value) : ''];
    })
  );
