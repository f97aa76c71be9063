import { delay } from 'es-toolkit/promise/delay';

import { reportCalls, type PublishRequest } from '@/lib/reports/contract';
import type { Sending } from '@/services/media/uploads';
import type { Session } from '@/services/session/session';

/** How long a tap waits for work already begun, whose answer a weak network may have lost. */
const PATIENCE = 4000;

/** Has the server read and stamp an upload while the agent looks at it, so that the tap is quick. */
export function draftReport({ call }: Session, { path, firstTry, sent }: Sending) {
  let tapped = false;
  const prepared = firstTry
    .then(arrived => (arrived && !tapped ? call(reportCalls.prepare, { path }) : undefined))
    // Publishing does whatever is left undone, and says why if it cannot.
    .catch(() => {});
  return {
    prepared,
    async publish(request: Omit<PublishRequest, 'path'>) {
      tapped = true;
      await Promise.race([prepared, delay(PATIENCE)]).then(sent);
      return call(reportCalls.publish, { ...request, path });
    },
  };
}

export type ReportDraft = ReturnType<typeof draftReport>;
