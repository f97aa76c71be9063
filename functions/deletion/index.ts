import { serve } from '@/functions/core/serve';
import { deletionCalls } from '@/lib/deletion/contract';

import { copyOwnRecords } from './own-records';
import { countPersonalData } from './personal-data';
import { processDeletion } from './process';
import { openRequest, refuseDeletion, withdrawDeletion } from './requests';

export const deletion = serve(
  deletionCalls,
  {
    countPersonalData,
    copyOwnRecords,
    requestDeletion: (_, caller) =>
      openRequest({ userId: caller.id, via: 'app', requestedAt: Date.now() }, caller),
    recordDeletion: openRequest,
    withdrawDeletion,
    refuseDeletion,
    processDeletion,
  },
  { memory: '512MiB', timeoutSeconds: 120 }
);
