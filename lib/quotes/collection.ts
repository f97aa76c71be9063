import type { LabTest } from '@/lib/menu/lab-test';
import type { Menu } from '@/lib/menu/menu';
import { append } from '@/lib/multimap';
import { turnaround } from '@/lib/samples/turnaround';
import { formatSpan } from '@/lib/time';

import type { QuoteItem } from './quote';

type Needs = Pick<LabTest, 'name' | 'sampleType' | 'tube' | 'preparation' | 'turnaroundHours'>;

const UNKNOWN = { sampleType: '', turnaroundHours: null };

const namesOf = (tests: Needs[]) => tests.map(test => test.name).join(' · ');

function groupedBy(field: 'sampleType' | 'tube' | 'preparation', tests: Needs[]) {
  const groups = new Map<string, Needs[]>();
  for (const test of tests) append(groups, (test[field] ?? '').toLowerCase(), test);
  return [...groups.values()].map(group => ({ wording: group[0]?.[field], group }));
}

/** An instruction names its tests, unless it is for all of them. */
const describePreparations = (tests: Needs[]): string[] =>
  groupedBy('preparation', tests).flatMap(({ wording, group }) => {
    if (!wording) return [];
    return group.length < tests.length ? `${namesOf(group)}: ${wording}` : wording;
  });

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
  const samples = groupedBy('sampleType', tests).flatMap(type =>
    groupedBy('tube', type.group).map(({ wording: tube, group }) => ({
      sampleType: type.wording || 'Ask the laboratory',
      tube,
      tests: namesOf(group),
      preparations: describePreparations(group),
    }))
  );
  return { samples, ready: describeReady(tests) };
}
