import { formatWeekdays } from '@/lib/laboratory/week';
import type { LabTest } from '@/lib/menu/lab-test';
import { writeTable } from '@/lib/tables';

import { joinAliases } from './aliases';
import { MENU_LAYOUT } from './layout';
import { cutOffText } from './schedule';
import { turnaroundText } from './turnaround';

/** The menu as a CSV file that imports back unchanged. */
export const writeMenuFile = (tests: LabTest[]): Uint8Array =>
  writeTable(
    MENU_LAYOUT,
    tests.map(test => ({
      code: test.code,
      name: test.name,
      mrp: test.mrp.toFixed(2),
      sampleType: test.sampleType,
      runDays: test.runDays ? formatWeekdays(test.runDays) : '',
      cutOff: cutOffText(test),
      turnaround: turnaroundText(test),
      aliases: joinAliases(test.aliases),
      tube: test.tube ?? '',
      preparation: test.preparation ?? '',
      active: test.active ? 'Yes' : 'No',
    }))
  );
