import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Change } from './change';
import { codesOf, testsToRedraw } from './ordered-test';
import type { Sample } from './sample';

/** The tests that a redraw stands in for. One that it had rejected is then its own to redraw. */
export const carriedCodes = ({ tests }: Sample) =>
  codesOf(tests.filter(test => test.state !== 'cancelled'));

/** A sample's side of the links to these redraws of it, which come oldest first. */
export function redrawLinks(sample: Sample, redraws: Sample[]) {
  const tests = sample.tests.map(test => {
    const redraw = redraws.find(it => carriedCodes(it).includes(test.code));
    return test.state === 'rejected' ? { ...test, redrawId: redraw?.id ?? null } : test;
  });
  const latest = redraws.filter(({ id }) => tests.some(test => test.redrawId === id)).at(-1);
  return {
    tests,
    replacedBy: latest ? { id: latest.id, code: latest.code } : null,
    resolved: sample.resolved || (latest !== undefined && testsToRedraw({ tests }).length === 0),
  };
}

/** What becomes of a rejected sample when one of its redraws has gained or lost tests. */
export function followRedraws(sample: Sample, redraws: Sample[], changed: Sample): Change | null {
  const set = redrawLinks(sample, redraws);
  if (isEqual(set.tests, sample.tests)) return null;
  const affected = set.tests.filter((test, n) => test.redrawId !== sample.tests[n]?.redrawId);
  const lost = affected.filter(test => !test.redrawId);
  if (lost.length === 0) {
    const redraw = redraws.find(it => it.id === affected[0]?.redrawId) ?? changed;
    return { set, event: { kind: 'replace', note: redraw.code, testCodes: codesOf(affected) } };
  }
  return {
    set: { ...set, resolved: false },
    event: { kind: 'lose_redraw', testCodes: codesOf(lost) },
  };
}
