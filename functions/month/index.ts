import { serve } from '@/functions/core/serve';
import { monthCalls } from '@/lib/month/contract';

import { figures } from './figures';
import { statement } from './statement';

export const month = serve(monthCalls, { figures, statement });
