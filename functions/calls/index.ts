import { serve } from '@/functions/core/serve';
import { turnSecret } from '@/functions/core/settings';
import { ringerCalls, voiceCalls } from '@/lib/contract/calls';

import { accept, report, ring } from './move';
import { place } from './place';
import { ringOut } from './ring-out';

export const calls = serve(voiceCalls, { place, ring, accept, report }, { secrets: [turnSecret] });

// A function of its own, so that no Accept queues behind its long requests.
export const ringer = serve(ringerCalls, { ringOut }, { timeoutSeconds: 90 });
