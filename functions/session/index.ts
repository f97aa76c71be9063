import { onCall } from 'firebase-functions/https';

import { region } from '@/functions/core/settings';

/** The time is no secret, so this checks no caller, and so costs no reads. */
export const clock = onCall({ region }, () => Date.now());
