import { serve } from '@/functions/core/serve';
import { sampleCalls } from '@/lib/samples/contract';

import { sampleOperations } from './operations';

export const samples = serve(sampleCalls, sampleOperations, {
  memory: '512MiB',
  timeoutSeconds: 120,
});
