import { addBookings, bookedTests } from '@/dev/lab/bookings';
import type { Sex } from '@/lib/samples/patient';
import { MINUTE } from '@/lib/time';

import type { DemoPeople } from './people';

type Story = [minutesAgo: number, name: string, age: string, Sex, mobile: string, tests: string];

const STORIES: Story[] = [
  [27 * 60, 'Harpreet Gill', '58', 'M', '+919845012377', 'RFT'],
  [296, 'Nandini Shetty', '41', 'F', '+919845012311', 'TFT VITD'],
  [294, 'Aarav Shetty', '9', 'M', '+919845012311', 'CBC'],
  [7, 'Imran Qureshi', '52', 'M', '+919845012345', 'LIP A1C GLU-F'],
];

/** Bookings for the next box, with a family on one mobile. The first is late, and is `lateBy`'s. */
export const seedBookings = ({ client, colleague }: DemoPeople, lateBy = colleague) =>
  addBookings(
    STORIES.map(([minutesAgo, patientName, patientAge, patientSex, patientMobile, tests], n) => ({
      clientAccountId: (n === 0 ? lateBy : client).clientAccountId ?? '',
      createdBy: (n === 0 ? lateBy : client).id,
      code: `LV-${260901 + n}`,
      patientName,
      patientAge,
      patientSex,
      patientMobile,
      referringDoctor: 'Dr Bhat',
      tests: bookedTests(...tests.split(' ')),
      collectedAt: Date.now() - minutesAgo * MINUTE,
    }))
  );
