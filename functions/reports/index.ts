import { serve } from '@/functions/core/serve';
import { reportCalls } from '@/lib/reports/contract';

import { reportOperations } from './operations';

export const reports = serve(reportCalls, reportOperations, {
  memory: '2GiB',
  concurrency: 4,
  timeoutSeconds: 120,
});
