import { DEMO_MENU } from '@/dev/demo/menu';
import { writeTests } from '@/functions/menu/write-tests';
import type { LabTest } from '@/lib/schemas/lab-test';

const EVERYDAY_CODES = ['LIP', 'A1C', 'GLU-F', 'CBC', 'ESR', 'TFT', 'VITD', 'NS1', 'LFT', 'RFT'];

export const EVERYDAY_TESTS = DEMO_MENU.filter(test => EVERYDAY_CODES.includes(test.code));

export const addTests = (tests: LabTest[] = EVERYDAY_TESTS) => writeTests(tests);
