import type { LabTest } from '@/lib/menu/lab-test';

import { BIOCHEMISTRY } from './menu/biochemistry';
import { HAEMATOLOGY } from './menu/haematology';
import { HORMONES } from './menu/hormones';
import { IMMUNOLOGY } from './menu/immunology';
import { MICROBIOLOGY } from './menu/microbiology';
import { toTest } from './menu/row';
import { withSchedule } from './menu/schedules';
import { SPECIALISED } from './menu/specialised';

/** An invented laboratory's menu. Its prices and instructions are not for clinical use. */
export const DEMO_MENU: LabTest[] = [
  ...BIOCHEMISTRY,
  ...HAEMATOLOGY,
  ...HORMONES,
  ...IMMUNOLOGY,
  ...MICROBIOLOGY,
  ...SPECIALISED,
].map(row => withSchedule(toTest(row)));
