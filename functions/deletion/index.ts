import { serve } from '@/functions/core/serve';
import { deletionCalls } from '@/lib/deletion/contract';

import { copyOwnRecords } from './own-records';
import { countPersonalData } from './personal-data';
import { processDeletion } from './process';
import {
  correctDeletion,
  markRefusalRead,
  openRequest,
  refuseDeletion,
  requestDeletion,
  withdrawDeletion,
} from './requests';

export const deletion = serve(
  deletionCalls,
  {
    countPersonalData,
    copyOwnRecords,
    requestDeletion,
    recordDeletion: openRequest,
    correctDeletion,
    markRefusalRead,
    withdrawDeletion,
    refuseDeletion,
    processDeletion,
  },
  { memory: '512MiB', timeoutSeconds: 120 }
);
