import { range } from 'es-toolkit/math/range';

import { bookedTests } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { MINUTE } from '@/lib/time';

import { demoPatient } from './patients';
import type { DemoPeople } from './people';

const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;

/** A box on its way from Lakeview, with the labels LV-260801 to LV-260805. */
export const seedBoxes = ({ client }: DemoPeople) =>
  addBox(
    client,
    range(5).map(n => ({
      ...demoPatient(301 + n),
      code: `LV-${260801 + n}`,
      tests: bookedTests(...demoPatient(301 + n).testCodes),
      collectedAt: minutesAgo(380 - 9 * n),
      ...(n === 0 && { urgent: true, note: 'Fasting since 9 pm. The doctor is waiting.' }),
    })),
    minutesAgo(70)
  );
