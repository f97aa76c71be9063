/** Why no session can open on this phone. */
export const STORAGE_PROBLEMS = {
  newer_format:
    'A newer version of Vialine has saved work on this phone. Update Vialine to open it.',
  not_migrated:
    'Vialine could not finish updating. Free some space on this phone and open it again. Your unsent work is safe.',
};

export type StorageProblem = keyof typeof STORAGE_PROBLEMS;
