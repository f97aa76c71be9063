import { z } from 'zod';

/** How often each test was chosen on this phone, the latest first. */
export const usageSchema = z.array(z.object({ code: z.string(), count: z.number() }));
export type Usage = z.infer<typeof usageSchema>;

const REMEMBERED = 200;
const RECENT = 3;
const MOST_USED = 5;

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
