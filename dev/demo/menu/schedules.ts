import type { LabTest } from '@/lib/menu/lab-test';

const SCHEDULES: [codes: string, timing: Partial<LabTest>][] = [
  ['ANA DSDNA ACL-G ACL-M TTG', { turnaroundHours: 6, runDays: [2, 4, 6], cutOff: 14 * 60 }],
  [
    'ANAB CANCA PANCA B2G-G B2G-M AMA ASMA',
    { turnaroundHours: 24, reportBy: 19 * 60, runDays: [1, 4], cutOff: 12 * 60 },
  ],
  ['VZV-G MEAS-G MUMP-G EBV-M 17OHP ALDO RENIN', { runDays: [3, 6], cutOff: 15 * 60 }],
  ['BCR JAK2 FVL', { runDays: [1] }],
  ['HP-S HP-M IHC1 ERPR', { inWorkingDays: true, reportBy: 18 * 60 }],
  ['HP-L KARYO NIPT', { inWorkingDays: true }],
];

/** Everyday tests are run as they come. These are run in batches, or read by a pathologist. */
export const withSchedule = (test: LabTest): LabTest => ({
  ...test,
  ...SCHEDULES.find(([codes]) => codes.split(' ').includes(test.code))?.[1],
});
