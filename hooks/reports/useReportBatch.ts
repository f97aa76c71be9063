import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSignal } from '@/hooks/useSignal';
import { MIME } from '@/lib/media/file-types';
import { createReportBatch } from '@/services/reports/batch';

export function useReportBatch() {
  const session = useSession();
  const [batch] = useState(() => createReportBatch(session));
  useEffect(() => batch.follow(), [batch]);
  const files = useSignal(batch.files);
  useKeepAwake(files.some(({ stage }) => stage === 'matching' || stage === 'publishing'));
  return {
    batch,
    files,
    add: useAction(async () =>
      batch.add(await session.ports.device.pick.documents({ mimes: [MIME.pdf], multiple: true }))
    ),
    publish: useAction(batch.publishReady),
  };
}
