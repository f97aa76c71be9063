import { addLetterhead } from '@/dev/lab/letterhead';
import { addTests } from '@/dev/lab/menu';
import { reportFor } from '@/dev/lab/samples';
import { setLabSettings } from '@/dev/lab/settings';
import { writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';

import { seedBookings } from './bookings';
import { seedBoxes } from './boxes';
import { seedChats } from './chat';
import { seedDeletionRequests } from './deletion';
import { seedFeed } from './feed';
import { demoHours } from './hours';
import { seedInbox } from './inbox';
import { DEMO_MENU } from './menu';
import { seedMonths } from './months';
import { seedPeople } from './people';
import { seedQuotes } from './quotes';
import { seedSamples } from './samples';

/** Fills the emulators with a demo laboratory, and makes the two parts of a report to publish. */
export async function seedDemoLab({ withMonths = false } = {}) {
  await writeStoredFormat(FORMAT);
  const people = await seedPeople();
  await Promise.all([addTests(DEMO_MENU), setLabSettings(demoHours())]);
  // Before the letterhead, since stamping a thousand reports would be most of the wait.
  if (withMonths) await seedMonths(people);
  await addLetterhead(people.admin);
  await seedBookings(people, people.labClient);
  const awaited = await seedSamples(people);
  await Promise.all([seedChats(people), seedQuotes(people), seedDeletionRequests(people)]);
  await seedInbox(people);
  await seedBoxes(people);
  await seedFeed(people, awaited);
  const { code, testCodes } = awaited;
  return {
    [`${code}-blood-count.pdf`]: await reportFor(awaited, testCodes.slice(0, 1)),
    [`${code}-the-rest.pdf`]: await reportFor(awaited, testCodes.slice(1)),
  };
}
