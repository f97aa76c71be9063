import { serve } from '@/functions/core/serve';
import { menuCalls } from '@/lib/menu/contract';

import { importTests } from './import-tests';
import { saveTest } from './save-test';

export const menu = serve(menuCalls, { saveTest, importTests });
