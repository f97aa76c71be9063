import { addClient } from '@/dev/lab/people';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest } from '@/functions/deletion/requests';
import { DAY } from '@/lib/time';

import type { DemoPeople } from './people';

/** Two people who have left their jobs: one request is nearly due, and the other is done. */
export async function seedDeletionRequests({ hospital, admin }: DemoPeople) {
  async function record(displayName: string, email: string, daysAgo: number) {
    const leaver = await addClient(hospital, { displayName, email, disabled: true });
    const requestedAt = Date.now() - daysAgo * DAY;
    return openRequest({ userId: leaver.id, via: 'email', requestedAt }, admin);
  }
  await processDeletion(await record('Nisha Pillai', 'nisha@cityhospital.example', 9), admin);
  await record('Sameer Joshi', 'sameer@cityhospital.example', 26);
}
