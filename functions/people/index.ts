import { serve } from '@/functions/core/serve';
import { peopleCalls } from '@/lib/people/contract';

import { editAccount, issueAccount, setAccountActive } from './accounts';
import { renameSelf, reportSignIn, signOutOtherPhones } from './own-profile';
import {
  editUser,
  issueUser,
  notePasswordEmail,
  preparePasswordEmail,
  setUserDisabled,
  signOutUser,
} from './users';

export const people = serve(
  peopleCalls,
  {
    issueAccount,
    editAccount,
    setAccountActive,
    issueUser,
    editUser,
    setUserDisabled,
    signOutUser,
    preparePasswordEmail,
    notePasswordEmail,
    renameSelf,
    reportSignIn,
    signOutOtherPhones,
  },
  { memory: '512MiB' }
);
