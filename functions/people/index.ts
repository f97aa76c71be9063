import { serve } from '@/functions/core/serve';
import { countHoldings } from '@/functions/deletion/holdings';
import { copyOwnRecords } from '@/functions/deletion/own-records';
import { processDeletion } from '@/functions/deletion/process';
import { openRequest, refuseDeletion, withdrawDeletion } from '@/functions/deletion/requests';
import { deletionCalls } from '@/lib/contract/deletion';
import { peopleCalls } from '@/lib/contract/people';

import { editAccount, issueAccount, setAccountActive } from './accounts';
import { editUser, issueUser, preparePasswordEmail, setUserDisabled } from './users';

export const people = serve(
  { ...peopleCalls, ...deletionCalls },
  {
    issueAccount,
    editAccount,
    setAccountActive,
    issueUser,
    editUser,
    setUserDisabled,
    preparePasswordEmail,

    countHoldings,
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
