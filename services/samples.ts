import type { Filter } from '@/lib/query';
import { sampleSchema } from '@/lib/schemas/sample';

import { liveStore } from './live/live-store';
import type { Session } from './session/session';

/** A client follows its own account's rows, and staff follow all. */
export const accountScope = ({ user }: Session): Filter[] =>
  user.clientAccountId ? [['clientAccountId', '==', user.clientAccountId]] : [];

export const samplesOf = (session: Session) =>
  liveStore(session, {
    name: 'samples',
    collection: 'samples',
    scope: accountScope(session),
    schema: sampleSchema,
    keep: 600,
    tombstones: true,
  });
