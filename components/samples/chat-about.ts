import { router } from 'expo-router';

import type { Sample } from '@/lib/samples/sample';

/** Opens the account's thread with this sample attached, and perhaps some words to start from. */
export const chatAbout = ({ id, clientAccountId, code }: Sample, draft?: string) =>
  router.push({
    pathname: '/thread/[accountId]',
    params: { accountId: clientAccountId, sample: id, code, draft },
  });
