import { z } from 'zod';

import type { MenuSearch } from './search';

/** How often each test was chosen on this phone, the latest first. */
export const usageSchema = z.array(z.object({ code: z.string(), count: z.number() }));
export type Usage = z.infer<typeof usageSchema>;

const REMEMBERED = 200;
const RECENT = 3;
const MOST_USED = 5;
/** About a screenful. Until the user's own choices fill it, others' do. */
export const SHORTLISTED = RECENT + MOST_USED;

export function withUse(usage: Usage, code: string): Usage {
  const count = (usage.find(use => use.code === code)?.count ?? 0) + 1;
  return [{ code, count }, ...usage.filter(use => use.code !== code)].slice(0, REMEMBERED);
}

/** The codes of the latest tests, and of the most used among the rest. */
export function shortlists(usage: Usage) {
  const repeated = usage.slice(RECENT).filter(use => use.count > 1);
  const codes = (uses: Usage, limit: number) => uses.slice(0, limit).map(use => use.code);
  return {
    recent: codes(usage, RECENT),
    mostUsed: codes(
      repeated.sort((a, b) => b.count - a.count),
      MOST_USED
    ),
  };
}

/** Whether these still leave some of the first screen to fill. */
export const leavesRoom = (usage: Usage, usual: string[] = []): boolean =>
  new Set([...Object.values(shortlists(usage)).flat(), ...usual]).size < SHORTLISTED;

/** The codes that these samples have more than once, the most ordered first. */
export function usualTests(samples: { testCodes: string[] }[]): string[] {
  const counts = new Map<string, number>();
  for (const code of samples.flatMap(it => it.testCodes)) {
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count > 1)
    .sort((a, b) => b[1] - a[1])
    .map(([code]) => code);
}

const EVERYDAY = [
  'complete blood count',
  'fasting glucose',
  'HbA1c',
  'lipid profile',
  'liver function tests',
  'renal function tests',
  'thyroid profile',
  'urine routine',
  'vitamin D',
  'ESR',
];

/** The codes of the tests that every laboratory does most, whatever this one calls them. */
export const everydayTests = (search: MenuSearch): string[] =>
  EVERYDAY.flatMap(name => search(name, { limit: 1 }).map(hit => hit.test.code));
