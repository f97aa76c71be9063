import { serve } from '@/functions/core/serve';
import { turnSecret } from '@/functions/core/settings';
import { ringerCalls, voiceCalls } from '@/lib/calls/contract';

import { accept, sendEvent, ring } from './move';
import { place } from './place';
import { ringOut } from './ring-out';

export const calls = serve(
  voiceCalls,
  { place, ring, accept, sendEvent },
  { secrets: [turnSecret] }
);

// A function of its own, so that no Accept queues behind its long requests.
export const ringer = serve(ringerCalls, { ringOut }, { timeoutSeconds: 90 });
