import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import { normalizeCode } from '@/lib/codes';
import type { UpdatedTest } from '@/lib/feed/update';
import { fnv1a } from '@/lib/fnv';
import type { LabTest } from '@/lib/menu/lab-test';
import { nameSameTest } from '@/lib/menu/search';
import type { MenuFacts } from '@/lib/samples/ordered-test';
import { testsLeft } from '@/lib/samples/ordered-test';
import { testsOfPart } from '@/lib/samples/report-part';

import { stampFor, type Facts } from './facts';
import { isResult, voids, type Stamp } from './stamps';

/** The menu's test that has one of these codes. "PT" can mean two tests, so any name must agree. */
export function surelyMeant(sent: UpdatedTest, withItsCodes: LabTest[]): LabTest | undefined {
  const { name, code } = sent;
  return withItsCodes.find(test => {
    if (name === null) return test.code === normalizeCode(code);
    const names = [test.name, test.code, ...test.aliases];
    return (
      names.some(it => normalizeCode(it) === normalizeCode(name)) ||
      names.some(it => nameSameTest(it, name.slice(0, 300)))
    );
  });
}

/** What an update says of one test on the menu. */
export interface TestNews {
  test: MenuFacts;
  stamp: Stamp;
  reason: string | null;
}

/** Several of a lab system's tests can make up one of the menu's, which is final when all are. */
function stateOfAll(sent: UpdatedTest[]): UpdatedTest['state'] {
  const first = (...states: UpdatedTest['state'][]) =>
    states.find(state => sent.some(it => it.state === state));
  const underWay = first('in_progress', 'ordered');
  return (
    first('retracted') ??
    (underWay && sent.some(isResult) ? 'preliminary' : underWay) ??
    first('preliminary', 'corrected', 'final', 'rejected') ??
    'cancelled'
  );
}

/** A rejected or cancelled tube takes the tests listed with it. Others may be on a second tube. */
function testsIn({ update: { tests, sample: state } }: Facts): UpdatedTest[] {
  if (state !== 'rejected' && state !== 'cancelled') return tests;
  if (tests.some(it => it.state === state)) return tests;
  return tests.map(it => (isResult(it) || it.state === 'retracted' ? it : { ...it, state }));
}

/** The tests that an update means if it speaks of "the report". A PDF says that for itself. */
function testsOfReport({ update, samples, pdfs }: Facts) {
  if (pdfs.length === 0) return samples.flatMap(testsLeft);
  const [only, another] = samples.flatMap(it => it.parts.map(part => testsOfPart(it, part)));
  return update.report === 'corrected' && only && !another ? only : [];
}

export function newsOfTests(facts: Facts): TestNews[] {
  const { update, menu } = facts;
  const { report, sentAt: time } = update;
  if (report) {
    const said = report === 'corrected' && update.reason && { digest: fnv1a(update.reason) };
    return testsOfReport(facts).map(test => {
      const stamp = stampFor(facts, { testCode: test.code, state: report, time, ...said });
      return { test, stamp, reason: update.reason };
    });
  }
  const known = testsIn(facts).flatMap(sent => {
    const test = menu.get(sent.code);
    return test ? { ...sent, test } : [];
  });
  // The prefix keeps numeric codes in the message's order.
  return Object.values(groupBy(known, it => `#${it.test.code}`)).map(group => {
    const state = stateOfAll(group);
    const alike = group.filter(it => it.state === state || (state === 'preliminary' && voids(it)));
    const { test, at, reason } = maxBy(alike, it => it.at ?? 0) ?? group[0]!;
    const amending = state === 'preliminary' && group.some(voids) && { amends: true };
    const content = alike.flatMap(it => (voids(it) && it.at === at && it.content) || []);
    const said = content.length > 0 && { digest: fnv1a(content.sort().join('\n')) };
    const about = { testCode: test.code, state, time: at ?? time };
    const stamp = stampFor(facts, { ...about, ...amending, ...said });
    return { test, stamp, reason: reason ?? update.reason };
  });
}
