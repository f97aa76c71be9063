import { unique } from '@/lib/lists';
import type { Menu } from '@/lib/menu/menu';
import { turnaround } from '@/lib/samples/turnaround';
import type { LabTest } from '@/lib/schemas/lab-test';
import type { QuoteItem } from '@/lib/schemas/quote';
import { append } from '@/lib/search/multimap';
import { formatSpan } from '@/lib/time';

type Needs = Pick<LabTest, 'name' | 'sampleType' | 'tube' | 'preparation' | 'turnaroundHours'>;

const UNKNOWN = { sampleType: '', turnaroundHours: null };

const namesOf = (tests: Needs[]) => tests.map(test => test.name).join(' · ');

function groupedBy(field: 'sampleType' | 'preparation', tests: Needs[]) {
  const groups = new Map<string, Needs[]>();
  for (const test of tests) append(groups, (test[field] ?? '').toLowerCase(), test);
  return [...groups.values()].map(group => ({ wording: group[0]?.[field], group }));
}

function describeReady(tests: Needs[]): string {
  const untimed = tests.filter(test => !test.turnaroundHours);
  const span = turnaround(tests.filter(test => test.turnaroundHours));
  if (!span) return 'Ask the laboratory when the results will be ready.';
  const when = `within ${formatSpan(span)} of the samples reaching the laboratory`;
  return untimed.length === 0
    ? `All results are expected ${when}.`
    : `Ask the laboratory about ${namesOf(untimed)}. The other results are expected ${when}.`;
}

/** What to collect, and when results are ready. Unlike prices, this follows today's menu. */
export function collectionPlan(items: QuoteItem[], menu: Menu) {
  const tests = items.map(({ testCode, name }): Needs => ({
    ...(menu.get(testCode) ?? UNKNOWN),
    name,
  }));
  return {
    samples: groupedBy('sampleType', tests).map(({ wording, group }) => ({
      sampleType: wording || 'Ask the laboratory',
      tubes: unique(group.flatMap(test => test.tube ?? [])).join(' · '),
      tests: namesOf(group),
      preparations: groupedBy('preparation', group).flatMap(it => {
        if (!it.wording) return [];
        return it.group.length < group.length ? `${namesOf(it.group)}: ${it.wording}` : it.wording;
      }),
    })),
    ready: describeReady(tests),
  };
}
