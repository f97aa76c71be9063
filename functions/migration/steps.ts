import type { Step } from './pass';
import { TO_FORMAT_2 } from './to-format-2';
import { TO_FORMAT_3 } from './to-format-3';

/** Oldest first. The last one reaches `FORMAT`. */
export const STEPS: Step[] = [
  { format: 2, passes: TO_FORMAT_2 },
  { format: 3, passes: TO_FORMAT_3 },
];
