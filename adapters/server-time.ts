import { httpsCallable } from 'firebase/functions';

import { time } from '@/lib/fields';
import type { Session } from '@/services/session/session';

const TIMEOUT = 30_000;

export async function askServerTime({ ports }: Session): Promise<number> {
  const ask = httpsCallable(ports.firebase.functions, 'clock', { timeout: TIMEOUT });
  return time.parse((await ask()).data);
}
