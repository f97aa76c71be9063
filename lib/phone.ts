import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { withoutInvisible } from './text';

/** A mobile or landline in E.164, or null if the text is not one. With no country code it is Indian. */
function parsePhone(typed: string): string | null {
  const text = withoutInvisible(typed).normalize('NFKC').trim();
  // The library would drop an extension or a second number without a word.
  if (/[^\d\s()+.\u2010-\u2015-]/.test(text)) return null;
  const number = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  return number?.isValid() ? number.number : null;
}

const NOT_A_PHONE = 'Enter one number with no extension. A landline needs its area code.';

/** A typed number. A blank one becomes null. */
export const phoneOrNone = z
  .string()
  .trim()
  .max(40, NOT_A_PHONE)
  .refine(typed => !typed || parsePhone(typed) !== null, NOT_A_PHONE)
  .transform(parsePhone)
  .nullable();

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone, 'IN')?.formatInternational() ?? phone;

/** The address that opens the phone's dialler. */
export const dialLink = (phone: string) => `tel:${phone.replace(/[^+\d]/g, '')}`;
