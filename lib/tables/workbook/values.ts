// A workbook's numbers and dates as text.

import { DAY } from '@/lib/time';

import type { Style } from './styles';

/** The moment from which a workbook counts its days. Old Macs' workbooks count from 1904. */
export const firstDay = (from1904: boolean) =>
  from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);

/** "2026-03-14 09:30", or whichever half the cell holds. A workbook's times have no zone. */
function dateText(time: number): string {
  const nearestSecond = new Date(Math.round(time / 1000) * 1000);
  // A phone number in a cell formatted as a date is past any calendar, and Excel shows it so.
  if (!(nearestSecond.getUTCFullYear() <= 9999)) return '########';
  const text = nearestSecond.toISOString().slice(0, 16).replace('T', ' ');
  return nearestSecond.getUTCFullYear() <= 1904 ? text.slice(11) : text.replace(' 00:00', '');
}

/** A date that is stored as text. Without a zone, `Date` would read it in the phone's. */
export const storedDateText = (stored: string) =>
  dateText(Date.parse(stored.replace(/T[\d:.]+$/, '$&Z')));

/** A number as Excel shows it, which is to 15 digits: 0.30000000000000004 is 0.3. */
export function numberText(stored: string, style: Style | undefined, dayZero: number): string {
  if (Number.isNaN(Number(stored))) return stored;
  if (style?.isDate) return dateText(dayZero + Number(stored) * DAY);
  // The code 0042 is stored as 42, or by some programs as 42.0, and only its format shows the zeros.
  const padded = (digits: string) => digits.padStart(style?.digits ?? 0, '0');
  if (/^\d{1,15}$/.test(stored)) return padded(stored);
  const number = Number(Number(stored).toPrecision(15));
  // Excel has put zeros for the further digits, so this must not pass for a barcode.
  if (number >= 1e15) return number.toExponential().toUpperCase();
  if (/^\d+$/.test(stored)) return stored;
  return Number.isInteger(number) && number >= 0 ? padded(String(number)) : String(number);
}
