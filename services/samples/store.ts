import { sampleSchema } from '@/lib/samples/sample';
import { accountScope } from '@/services/live/account-scope';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const samplesOf = (session: Session) =>
  liveStore(session, {
    name: 'samples',
    collection: 'samples',
    scope: accountScope(session),
    schema: sampleSchema,
    keep: 600,
    tombstones: true,
  });
