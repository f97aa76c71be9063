import { writeTime } from '../reading/times';

/** "20270108080500+0530" */
export const hl7Time = (at: number, timeZone: string) =>
  writeTime(at, timeZone).replace(/^(\d+)-(\d+)-|[T:]/g, '$1$2');

/** A segment from its fields by number, which are already escaped. */
export function writeSegment(
  name: string,
  fields: Record<number, string | number | undefined>,
  separator = '|'
): string {
  // A header's first field is the separator itself.
  const first = ['MSH', 'BHS', 'FHS'].includes(name) ? 2 : 1;
  const filled = Object.entries(fields).filter(([, value]) => value !== undefined && value !== '');
  const last = Math.max(first, ...filled.map(([number]) => Number(number)));
  const values = Array.from({ length: last - first + 1 }, (_, n) => fields[first + n] ?? '');
  return `${[name, ...values].join(separator)}\r`;
}
