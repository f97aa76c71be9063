import { addBookings, bookedTests } from '@/dev/lab/bookings';
import type { Sex } from '@/lib/samples/patient';
import { MINUTE } from '@/lib/time';

import type { DemoPeople } from './people';

type Story = [minutesAgo: number, name: string, age: string, Sex, mobile: string, tests: string];

const STORIES: Story[] = [
  [27 * 60, 'Harpreet Gill', '58', 'M', '+919845012377', 'RFT'],
  [26, 'Nandini Shetty', '41', 'F', '+919845012311', 'TFT VITD'],
  [24, 'Aarav Shetty', '9', 'M', '+919845012311', 'CBC'],
  [7, 'Imran Qureshi', '52', 'M', '+919845012345', 'LIP A1C GLU-F'],
];

/** Bookings for the next box, by two colleagues: a family on one mobile, and one that is late. */
export const seedBookings = ({ lakeview, client, colleague }: DemoPeople) =>
  addBookings(
    STORIES.map(([minutesAgo, patientName, patientAge, patientSex, patientMobile, tests], n) => ({
      clientAccountId: lakeview.id,
      createdBy: (n === 0 ? colleague : client).id,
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
