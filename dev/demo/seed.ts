import { addLetterhead } from '@/dev/lab/letterhead';
import { addTests } from '@/dev/lab/menu';
import { reportFor } from '@/dev/lab/samples';
import { writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';

import { seedChats } from './chat';
import { seedDeletionRequests } from './deletion';
import { seedInbox } from './inbox';
import { DEMO_MENU } from './menu';
import { seedPeople } from './people';
import { seedQuotes } from './quotes';
import { seedSamples } from './samples';

/** Fills the emulators with a demo laboratory, and makes a report for its one awaited sample. */
export async function seedDemoLab() {
  await writeStoredFormat(FORMAT);
  const people = await seedPeople();
  await Promise.all([addTests(DEMO_MENU), addLetterhead(people.admin)]);
  const awaited = await seedSamples(people);
  await Promise.all([seedChats(people), seedQuotes(people), seedDeletionRequests(people)]);
  await seedInbox(people);
  return { people, code: awaited.code, pdf: await reportFor(awaited) };
}
