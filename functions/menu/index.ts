import { serve } from '@/functions/core/serve';
import { menuCalls } from '@/lib/contract/menu';

import { importTests } from './import-tests';
import { saveTest } from './save-test';

export const menu = serve(menuCalls, { saveTest, importTests });
