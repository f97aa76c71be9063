import { router } from 'expo-router';

import type { Sample } from '@/lib/samples/sample';

/** Opens the account's thread with this sample attached. */
export const chatAbout = ({ id, clientAccountId, code }: Sample) =>
  router.push({
    pathname: '/thread/[accountId]',
    params: { accountId: clientAccountId, sample: id, code },
  });
