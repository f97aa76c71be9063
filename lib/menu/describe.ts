import { formatPrice } from '@/lib/money';
import { dotted } from '@/lib/text';
import { formatTurnaround } from '@/lib/time';

import type { LabTest } from './lab-test';

export const UPDATING_PRICES = 'Updating prices…';

/** "Serum · 6 h" */
export const sampleAndTurnaround = (test: LabTest): string =>
  dotted(
    test.sampleType || 'Sample unknown',
    formatTurnaround(test.turnaroundHours) ?? 'Turnaround unknown'
  );

const DETAILS: Record<string, (test: LabTest) => string> = {
  MRP: test => formatPrice(test.mrp),
  Name: test => test.name,
  'Sample type': test => test.sampleType || 'unknown',
  Turnaround: test => formatTurnaround(test.turnaroundHours) ?? 'unknown',
  Tube: test => test.tube ?? 'none',
  Preparation: test => test.preparation ?? 'none',
  Aliases: test => test.aliases.map(alias => `“${alias}”`).join(', ') || 'none',
  Status: test => (test.active ? 'active' : 'inactive'),
};

/** A line for each difference, such as "MRP: ₹80 → ₹90". */
export const describeChanges = (before: LabTest, after: LabTest): string[] =>
  Object.entries(DETAILS)
    .filter(([, read]) => read(before) !== read(after))
    .map(([label, read]) => `${label}: ${read(before)} → ${read(after)}`);
