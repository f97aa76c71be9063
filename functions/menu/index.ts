import { serve } from '@/functions/core/serve';
import { saveSettings } from '@/functions/laboratory/settings';
import { laboratoryCalls } from '@/lib/laboratory/contract';
import { menuCalls } from '@/lib/menu/contract';

import { importTests } from './import-tests';
import { saveTest } from './save-test';

export const menu = serve(
  { ...menuCalls, ...laboratoryCalls },
  { saveTest, importTests, saveSettings }
);
