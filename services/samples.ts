import { sampleSchema } from '@/lib/schemas/sample';

import { accountScope } from './live/account-scope';
import { liveStore } from './live/live-store';
import type { Session } from './session/session';

export const samplesOf = (session: Session) =>
  liveStore(session, {
    name: 'samples',
    collection: 'samples',
    scope: accountScope(session),
    schema: sampleSchema,
    keep: 600,
    tombstones: true,
  });
