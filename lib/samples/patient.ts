import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const SEXES = ['F', 'M', 'O'] as const;
export type Sex = (typeof SEXES)[number];
export const SEX_LABELS: Record<Sex, string> = { F: 'Female', M: 'Male', O: 'Other' };

const AGE_UNITS = [
  { spelling: /^(y|yrs?|years?)?$/, suffix: '', max: 125 },
  { spelling: /^(m|mos?|mths?|months?)$/, suffix: ' mo', max: 60 },
  { spelling: /^(w|wks?|weeks?)$/, suffix: ' wk', max: 104 },
  { spelling: /^(d|days?)$/, suffix: ' d', max: 366 },
];

/** An age as it is stored and shown ("34", "9 mo", "3 d"), or null if the text is not one. */
export function parseAge(typed: string): string | null {
  const match = /^(\d{1,3}(?:\.\d)?)\s*([a-z]*)\.?$/.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const amount = Number(match[1]);
  const unit = AGE_UNITS.find(({ spelling }) => spelling.test(match[2] ?? ''));
  return unit && amount <= unit.max ? `${amount}${unit.suffix}` : null;
}

export function parseSex(typed: string): Sex | null {
  const word = typed.trim().toUpperCase();
  return SEXES.find(sex => word === sex || word === SEX_LABELS[sex].toUpperCase()) ?? null;
}

/** A number in E.164, or null if the text is not one. With no country code it is Indian. */
export function parseMobile(typed: string): string | null {
  const number = parsePhoneNumberFromString(typed.trim(), { defaultCountry: 'IN', extract: false });
  return number?.isValid() ? number.number : null;
}

export const formatMobile = (mobile: string): string =>
  parsePhoneNumberFromString(mobile, 'IN')?.formatInternational() ?? mobile;

/** "34 F": what tells namesakes apart. */
export function ageAndSex(patient: { patientAge: string | null; patientSex: Sex | null }): string {
  const { patientAge, patientSex } = patient;
  return [patientAge, patientSex === 'O' ? SEX_LABELS.O : patientSex].filter(Boolean).join(' ');
}
