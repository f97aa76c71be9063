import type { Step } from './pass';
import { TO_FORMAT_2 } from './to-format-2';

/** Oldest first. The last one reaches `FORMAT`. */
export const STEPS: Step[] = [{ format: 2, passes: TO_FORMAT_2 }];
