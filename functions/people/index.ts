import { serve } from '@/functions/core/serve';
import { peopleCalls } from '@/lib/people/contract';

import { editAccount, issueAccount, setAccountActive } from './accounts';
import { editUser, issueUser, preparePasswordEmail, setUserDisabled } from './users';

export const people = serve(
  peopleCalls,
  {
    issueAccount,
    editAccount,
    setAccountActive,
    issueUser,
    editUser,
    setUserDisabled,
    preparePasswordEmail,
  },
  { memory: '512MiB' }
);
