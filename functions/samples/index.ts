import { serve } from '@/functions/core/serve';
import { sampleCalls } from '@/lib/samples/contract';
import { criticalCalls } from '@/lib/samples/critical-contract';

import { criticalOperations } from './criticals';
import { sampleOperations } from './operations';

export const samples = serve(
  { ...sampleCalls, ...criticalCalls },
  { ...sampleOperations, ...criticalOperations },
  {
    memory: '512MiB',
    timeoutSeconds: 120,
  }
);
