import fc from 'fast-check';

import { CASES } from '@/bench/named-tests/cases';
import { readCase } from '@/bench/named-tests/score';
import { DEMO_MENU } from '@/dev/demo/menu';
import { readTests } from '@/lib/reports/named-tests/read-tests';
import '@/test/support/seeded-properties';

test.each(CASES)('of %s, a report names "%s": %j', (ordered, named, text) => {
  expect(readCase(ordered, text).join(' ')).toBe(named);
});

test('words that fit two tests name the nearer one, or neither', () => {
  const under = heading => readCase('HP-S HP-L', `${heading}\nImpression: Lipoma.`);
  expect(under('HISTOPATHOLOGY REPORT')).toEqual([]);
  expect(under('Biopsy (large)')).toEqual(['HP-L']);
});

test('a count of platelets is no test for antibodies to them', () => {
  const tests = [{ code: 'PAB', name: 'Platelet Antibodies', sampleType: 'Serum' }];
  expect(readTests([[['Platelet Count', '2.6']]], tests).testCodes).toEqual([]);
  expect(readTests([[['Anti-platelet antibody', 'Negative']]], tests).testCodes).toEqual(['PAB']);
});

test('of any order, the tests that head a result are read, and those that are pending are not', () => {
  const order = fc.uniqueArray(fc.constantFrom(...DEMO_MENU), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(order, fc.nat(6), (tests, count) => {
      const [done, pending] = [tests.slice(0, count), tests.slice(count)];
      const page = [
        ...done.flatMap(({ name }) => [[name.toUpperCase()], ['Finding', 'Normal']]),
        ['Tests pending'],
        ...pending.map(({ name }) => [name]),
      ];
      expect(readTests([page], tests).testCodes).toEqual(done.map(it => it.code));
    })
  );
});

test('a report of endless lines is left to the agent', () => {
  const page = Array(20_001).fill(['HbA1c', '5.4']);
  expect(readTests([page], DEMO_MENU.slice(0, 2)).testCodes).toEqual([]);
});
