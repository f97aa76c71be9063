import fc from 'fast-check';

import { withdrawReport } from '@/lib/reports/changes';
import { firstChoice, planOf } from '@/lib/reports/choice';
import { reportFileName } from '@/lib/reports/part-names';
import { questionOfTests } from '@/lib/reports/reading';
import { moveSample } from '@/lib/samples/moves';
import { isOpen } from '@/lib/samples/ordered-test';
import { currentParts } from '@/lib/samples/report-part';
import { changed, moved, newSample, published } from '@/test/support/sample';
import '@/test/support/seeded-properties';

const ALL = ['T0', 'T1', 'T2'];
const received = moved(newSample({}, [4, 72, 168]), 'receive');
const part = (sample, testCodes, fields = {}) => published(sample, null, { testCodes, ...fields });
const reading = (testCodes, preliminary = false) => ({ testCodes, preliminary });

describe('a PDF', () => {
  const single = moved(newSample({}, [4]), 'receive');
  const begun = part(received, ['T0']);
  const rejection = { move: 'reject', seen: 'received', reason: 'Clotted', testCodes: ['T2'] };

  test('goes unasked if it names just what is awaited, or the sample has one test', () => {
    expect([
      questionOfTests(received, reading(ALL)),
      questionOfTests(begun, reading(['T1', 'T2'])),
      questionOfTests(begun, reading(['T0']), 1),
      questionOfTests(single, reading([])),
    ]).toEqual(Array(4).fill(null));
  });

  test.each([
    ['No result was found for Test 1 · Test 2.', received, reading(['T0']), ['T0']],
    ['not final', single, reading([], true), ['T0']],
    ['No test of LV-12 could be read', begun, reading([]), ['T1', 'T2']],
    ['It covers Test 0 again.', begun, reading(ALL), ALL],
    ['not final', begun, reading(['T0', 'T1'], true), ['T1']],
    [
      'no longer on order',
      changed(received, moveSample(received, rejection, 0)),
      reading(ALL),
      ['T0', 'T1'],
    ],
    ['from the same tube', { ...published(single), followOnIds: ['s2'] }, reading([]), []],
  ])('is asked about with "%s"', (words, sample, read, ticked) => {
    expect(questionOfTests(sample, read)).toMatch(words);
    expect(firstChoice(sample, read)).toMatchObject({ ...read, testCodes: ticked });
  });
});

test('the files of parts say which tests they hold, and only a corrected one has a version', () => {
  const three = part(part(part(received, ['T0']), ['T1'], { preliminary: true }), ['T2']);
  const sample = part(three, ['T0'], { reason: 'Wrong unit' });
  expect(sample.parts.map(it => reportFileName(sample, it, false))).toEqual([
    'Mira Rao LV-12 Test 1 preliminary.pdf',
    'Mira Rao LV-12 Test 2.pdf',
    'Mira Rao LV-12 Test 0 v4.pdf',
  ]);
});

test.each(['a', 'श'])(
  'long and alike names of "%s" still make short and different files',
  letter => {
    const sample = {
      ...part(part(received, ['T0']), ['T1']),
      patientName: 'श'.repeat(120),
      code: '9'.repeat(32),
      tests: received.tests.map(it => ({ ...it, name: letter.repeat(200) + it.code })),
    };
    const [first, second] = sample.parts.map(it => reportFileName(sample, it, true));
    expect(second).not.toBe(first);
    expect(Buffer.byteLength(second)).toBeLessThan(255);
  }
);

test('whatever the screen allows, the server takes, and it does what the screen said', () => {
  const act = fc.record({
    testCodes: fc.subarray(ALL),
    preliminary: fc.boolean(),
    unchanged: fc.constantFrom(true, false, null),
    aim: fc.constantFrom('add', 'add', 'correct', 'withdraw'),
  });
  fc.assert(
    fc.property(fc.array(act, { minLength: 4 }), acts => {
      let sample = received;
      for (const { aim, ...said } of acts) {
        const version = currentParts(sample)[0]?.version ?? null;
        if (aim === 'withdraw' && version)
          sample = changed(sample, withdrawReport(sample, version, 'Wrong result'));
        const open = { ...said, corrects: aim === 'correct' ? version : null, overlap: null };
        const choice = { ...open, overlap: planOf(sample, open).overlap };
        const plan = planOf(sample, choice);
        if (plan.missing) continue;
        sample = published(sample, plan.corrects ? 'Wrong unit' : null, choice);
        expect(Boolean(sample.parts.at(-1).correctedReason)).toBe(plan.kind === 'correction');
        const owed = sample.tests.filter(isOpen).length;
        expect(plan.outcome).toMatch(owed ? `${owed} final result` : 'Nothing more to come');
      }
    }),
    { numRuns: 300 }
  );
});
