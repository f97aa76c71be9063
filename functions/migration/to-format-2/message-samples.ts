import { db } from '@/functions/core/firestore';
import type { Pass } from '@/functions/migration/pass';
import { lookUpCodes } from '@/functions/samples/records';
import { sampleCodeSchema } from '@/lib/samples/sample';

/** In format 1 a code never changed, so it still names the sample that its sender meant. */
export const messageSamples: Pass = {
  summary: 'Link each message to its sample by id',
  collection: 'messages',
  async update(old) {
    if (old.sampleId !== undefined) return null;
    const code = sampleCodeSchema.safeParse(old.sampleCode).data;
    return { sampleId: (code && (await lookUpCodes(db, [code])).get(code)) ?? null };
  },
};
