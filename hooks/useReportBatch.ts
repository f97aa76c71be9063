import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { MIME } from '@/lib/media/file-types';
import { createReportBatch } from '@/services/report-batch';

import { useAction } from './useAction';
import { useSignal } from './useSignal';

export function useReportBatch() {
  const session = useSession();
  const [batch] = useState(() => createReportBatch(session));
  return {
    batch,
    files: useSignal(batch.files),
    add: useAction(async () =>
      batch.add(await session.ports.device.pick.documents({ mimes: [MIME.pdf], multiple: true }))
    ),
    publish: useAction(batch.publishReady),
  };
}
