import type { LabTest } from '@/lib/menu/lab-test';
import type { Menu } from '@/lib/menu/menu';
import { readiness, type Outlook } from '@/lib/menu/ready';
import { briefSampleType, isBrief, tubeOfTest } from '@/lib/menu/tube';
import { append } from '@/lib/multimap';

import { isWithdrawn } from './items';
import type { QuoteItem } from './quote';

type Needs = Pick<LabTest, 'name' | 'sampleType' | 'tube' | 'preparation'>;

const namesOf = (tests: { name: string }[]) => tests.map(test => test.name).join(' · ');

const stillOffered = (items: QuoteItem[], menu: Menu) =>
  items.filter(item => !isWithdrawn(item, menu));

function groupedBy(field: 'sampleType' | 'tube' | 'preparation', tests: Needs[]) {
  const groups = new Map<string, Needs[]>();
  for (const test of tests) append(groups, (test[field] ?? '').toLowerCase(), test);
  return [...groups.values()].map(group => ({ wording: group[0]?.[field] ?? '', group }));
}

/** An instruction names its tests, unless it is for all of them. */
const describePreparations = (tests: Needs[]): string[] =>
  groupedBy('preparation', tests).flatMap(({ wording, group }) => {
    if (!wording) return [];
    return group.length < tests.length ? `${namesOf(group)}: ${wording}` : wording;
  });

/** What to collect. Unlike prices, this follows today's menu. */
export function collectionPlan(items: QuoteItem[], menu: Menu) {
  const tests = stillOffered(items, menu).map(({ testCode, name }): Needs => ({
    sampleType: '',
    ...menu.get(testCode),
    name,
  }));
  return groupedBy('sampleType', tests).flatMap(({ wording: sampleType, group: ofType }) =>
    groupedBy('tube', ofType).map(({ wording: tube, group }) => {
      const { cap, name } = tubeOfTest({ sampleType, tube });
      return {
        sampleType: briefSampleType(sampleType) || 'Ask the laboratory',
        /** The laboratory's whole wording, where it is too long for a heading. */
        instructions: isBrief(sampleType) ? null : sampleType,
        tube: tube === sampleType ? null : tube || (cap && name),
        cap,
        tests: namesOf(group),
        preparations: describePreparations(group),
      };
    })
  );
}

/** When the results would be ready, by today's menu and the laboratory's hours. */
export function describeReady(items: QuoteItem[], menu: Menu, outlook: Outlook): string {
  const offered = stillOffered(items, menu);
  const known = offered.flatMap(item => menu.get(item.testCode) ?? []);
  const { when, untimed } = readiness(known, outlook);
  if (!when) return 'Ask the laboratory when the results would be ready.';
  const unsure = [...untimed, ...offered.filter(item => !menu.has(item.testCode))];
  return unsure.length === 0
    ? `Results are expected ${when}.`
    : `Ask the laboratory about ${namesOf(unsure)}. The other results are expected ${when}.`;
}
