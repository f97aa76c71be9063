import type { Manifest } from '@/lib/desk/manifest';
import { inRowOrder } from '@/lib/tables';

import { contentOf } from './booking';
import type { LabelCheck } from './labels';

export const MOST_BOOKED_AT_ONCE = 500;

/** Every label counts, since each is checked with the server, also on a row with a problem. */
export const isTooLong = ({ codes }: Manifest): boolean => codes.length > MOST_BOOKED_AT_ONCE;

/** What a manifest would book. A row whose label is in use is left out, and says who has it. */
export function planBookings({ samples, problems }: Manifest, labelClash: LabelCheck) {
  const fresh = samples.filter(({ registration }) => !labelClash(registration.code));
  const clashes = samples.flatMap(({ row, registration }) => {
    const message = labelClash(registration.code);
    return message ? { row, message } : [];
  });
  return { fresh, problems: inRowOrder([...problems, ...clashes]) };
}

/** What a plan books. It is too much work for each drawing of the preview. */
export const plannedBookings = ({ fresh }: ReturnType<typeof planBookings>) =>
  fresh.map(({ registration, tests }) => contentOf({ ...registration, tests }));
