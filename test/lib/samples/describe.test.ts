import fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { recordHandover, withdrawReport } from '@/lib/reports/changes';
import { describeSample } from '@/lib/samples/describe';
import { dropTests } from '@/lib/samples/drop-tests';
import { isCancelled, testsWithCodes } from '@/lib/samples/ordered-test';
import { partOfTest } from '@/lib/samples/report-part';
import { estimatedAt, expectedAt } from '@/lib/samples/turnaround';
import { HOUR, MINUTE } from '@/lib/time';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

// It is Friday at 8 am. Test 0 takes 4 hours, Test 1 three days and Test 2 eight.
const order = (fields = {}) => newSample(fields, [4, 72, 192]);
const codes = numbers => numbers.map(n => `T${n}`);
const versionFor = (sample, n) => partOfTest(sample, `T${n}`)?.version;

const [receive, hold, release] = ['receive', 'hold', 'release'].map(move => it => moved(it, move));
const publishing =
  fields =>
  (...tests) =>
  sample =>
    published(sample, 'Wrong unit', { testCodes: codes(tests), ...fields });
const [publish, preliminary] = [publishing({}), publishing({ preliminary: true })];
const dropping =
  (state, reason) =>
  (...tests) =>
  sample => {
    const dropped = testsWithCodes(sample, codes(tests));
    return changed(sample, dropTests(sample, dropped, state, { reason, note: null }, MORNING));
  };
const [reject, cancel] = [dropping('rejected', 'Clotted'), dropping('cancelled', 'Dr Rao rang')];
const withdraw = n => it => {
  const change = withdrawReport(it, versionFor(it, n), 'Wrong result');
  return change ? changed(it, change) : it;
};
const hand =
  (n, kind = 'send') =>
  it => {
    const handed = [{ version: versionFor(it, n), mobile: null }];
    return changed(it, recordHandover(it, { kind, actorId: 'priya', at: MORNING }, handed));
  };
const set = fields => it => changed(it, { set: fields, event: { kind: 'edit' } });
const resolve = set({ resolved: true });
const redraw = it =>
  set({
    resolved: true,
    replacedBy: { id: 's2', code: 'LV-13' },
    tests: it.tests.map(test => (test.state === 'rejected' ? { ...test, redrawId: 's2' } : test)),
  })(it);
const askToCancel = set({
  requests: [{ id: 'r', kind: 'cancel', tests: [{ code: 'T2' }], askedAt: MORNING, state: 'open' }],
});

const after = (steps, sample = order()) => steps.reduce((it, step) => step(it), sample);

function said(sample, hours = 1) {
  const words = describeSample(sample, MORNING + Math.round(hours * HOUR), DEFAULT_LAB_SETTINGS);
  const inFull = ({ marks, line, also }) =>
    [...marks, line, ...also].map(it => it.text).join(' · ');
  return {
    ...words,
    tones: [words.row.line, ...words.row.also].map(it => it.tone),
    row: inFull(words.row),
    deskRow: inFull(words.deskRow),
    lines: words.tests.map(test => test.line.text),
  };
}

const ALL = [0, 1, 2];

// prettier-ignore
test.each([
  ['On its way to the lab', 'On its way to the lab', 'Collected', []],
  ['First by 12 pm · last on Sat 16 Jan', 'First by 12 pm', 'Received', [receive]],
  ['1 of 3 ready · next on Monday · Part to send', 'Next by Monday, 8 am', 'Received', [receive, publish(0)]],
  ['1 of 3 ready · next on Monday', 'Next by Monday, 8 am', 'Received', [receive, publish(0), hand(0)]],
  ['Preliminary out · next by 12 pm', 'Next by 12 pm', 'Received', [receive, preliminary(1)]],
  ['Clotted · 1 of 3 ready', 'Waiting for an answer', 'On hold', [receive, publish(0), hold]],
  ['Still on hold: clotted · 1 of 3 ready', 'Answered, awaiting release', 'Answered', [receive, publish(0), hold, set({ holdAnswered: true })]],
  ['To send', 'Ready to send', 'Report ready', [receive, publish(0), publish(1, 2)]],
  ['2 tests to send', 'Ready to send', 'Report ready', [receive, publish(0), hand(0), publish(1, 2)]],
  ['Sent', 'Report sent', 'Report ready', [receive, publish(0), hand(0), publish(1, 2), hand(1)]],
  ['Test 0 withdrawn: wrong result', 'Next by Monday, 8 am', 'Received', [receive, publish(0), withdraw(0)]],
  ['Test 0 withdrawn: wrong result · 2 tests to send', 'Awaiting correction', 'Part withdrawn', [receive, publish(0), publish(1, 2), withdraw(0)]],
  ['Test 0 withdrawn: wrong result · the PDF was sent', 'Awaiting correction', 'Part withdrawn', [receive, publish(0), hand(0), publish(1, 2), hand(1), withdraw(0)]],
  ['Wrong result · Awaiting correction', 'Awaiting correction', 'Withdrawn', [receive, publish(...ALL), withdraw(0)]],
  ['Test 0 corrected; send the new report', 'A correction to send', 'Report ready', [receive, publish(0), hand(0), publish(1, 2), hand(1), publish(0)]],
  ['Test 1 rejected: clotted', 'First by 12 pm', 'Received', [receive, reject(1)]],
  ['Test 1 rejected: clotted · To send', 'Ready to send', 'Report ready', [receive, reject(1), publish(0, 2)]],
  ['Test 1 rejected: clotted', 'A new sample is needed', 'Report ready', [receive, reject(1), publish(0, 2), hand(0)]],
  ['Sent · Test 1 rejected', 'Report sent', 'Report ready', [receive, reject(1), publish(0, 2), hand(0), redraw]],
  ['Test 1 rejected: clotted · Recall the earlier report', 'First by 12 pm', 'Received', [receive, preliminary(1), hand(1), reject(1)]],
  ['Clotted', 'A new sample is needed', 'Rejected', [reject(0), cancel(1, 2)]],
  ['Clotted · dealt with', 'No report will come', 'Rejected', [reject(...ALL), resolve]],
  ['Clotted · re-collected as LV-13', 'Re-collected as LV-13', 'Rejected', [reject(...ALL), redraw]],
  ['Expected by 12 pm', 'Report by 12 pm', 'Received', [receive, cancel(1, 2)]],
  ['Cancelled: Dr Rao rang', 'Cancelled', 'Cancelled', [cancel(...ALL)]],
  ['On its way to the lab · Request waiting', 'On its way to the lab', 'Collected', [askToCancel]],
])('the row says “%s”, under “%s”', (row, title, label, steps) => {
  expect(said(after(steps))).toMatchObject({ row, label, answer: { title } });
});

test('each test says where it stands, and the last step fills test by test', () => {
  const words = said(after([receive, publish(0), preliminary(1), askToCancel]));
  expect(words.lines).toEqual([
    'Ready at 8:00 am',
    'Preliminary out · final by Monday, 8 am',
    'By Sat 16 Jan, 8 am',
  ]);
  expect(words.tests.map(it => [it.viewable, it.notes])).toEqual([
    [true, 'Serum · to send'],
    [true, 'Serum'],
    [false, 'Serum · asked to cancel'],
  ]);
  expect(words.answer.above).toBe('1 of 3 tests ready');
  expect(words.steps.at(-1)).toEqual({ label: 'Report ready', detail: 'by 16 Jan', done: 1 / 3 });
  expect(
    said(after([receive, publish(0), withdraw(0), reject(1), cancel(2), redraw])).lines
  ).toEqual([
    'Withdrawn: wrong result',
    'Rejected: clotted · re-collected as LV-13',
    'Cancelled: Dr Rao rang',
  ]);
});

test('one test is late while the others are not', () => {
  expect(said(after([receive]), 4 + 2 / 3)).toMatchObject({
    row: 'Test 0 is 40 min late',
    deskRow: 'Test 0 is 40 min late',
    answer: { title: 'Test 0 is 40 min late', below: 'Test 1 is due by Monday, 8 am.' },
    lines: ['40 min late', 'By Monday, 8 am', 'By Sat 16 Jan, 8 am'],
  });
});

test('a test with no turnaround is promised no time, and is late by its age', () => {
  const sample = after([receive, publish(0), hand(0)], newSample({}, [4, null]));
  expect(said(sample)).toMatchObject({
    row: '1 of 2 ready',
    answer: { title: 'Being tested', below: 'The laboratory has given no time for Test 1.' },
  });
  expect(said(sample, 73).row).toBe('Test 1 is taking longer than usual · 1 of 2 ready');
});

test('an urgent sample is marked everywhere, and its quickest test is not hidden', () => {
  expect(said(after([receive], newSample({}, [2, 6]))).row).toBe('Expected by 2 pm');
  expect(said(after([receive], newSample({ urgent: true }, [2, 6])))).toMatchObject({
    row: 'Urgent · First by 10 am · last by 2 pm',
    deskRow: 'Urgent · Test 0 by 10 am',
    answer: { above: 'Urgent · 2 tests' },
  });
});

test('an added test says so, and has its own time', () => {
  const sample = after([receive], newSample({}, [4]));
  const addedAt = MORNING + 2 * HOUR;
  const tests = [...sample.tests, { ...newSample({}, [4, 4]).tests[1], addedAt }];
  const words = said(changed(sample, { set: { tests }, event: { kind: 'edit' } }, addedAt), 3);
  expect(words.lines).toEqual(['By 12 pm', 'By 2 pm']);
  expect(words.tests[1].notes).toBe('Serum · added at 10:00 am');
});

test('a hold keeps the work that was done, and estimates no time that has passed', () => {
  const held = hours => moved(after([receive], newSample()), 'hold', MORNING + hours * HOUR);
  expect(said(held(2), 5).answer.below).toBe('Report by 5 pm if it is released now.');
  expect(said(held(7), 8).answer.below).toBe('');
  expect(said(newSample(), 2).lines[1]).toBe('By 2 pm if it arrives now');
});

test("an estimate waits for the test's next run", () => {
  const sample = newSample({}, [4]);
  const onMondays = { ...sample, tests: [{ ...sample.tests[0], runDays: [1], cutOff: 11 * 60 }] };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  expect(
    describeSample(onMondays, MORNING, { ...DEFAULT_LAB_SETTINGS, timeZone }).answer.below
  ).toBe('Report by Monday, 3 pm if it arrives now.');
});

test('after any history, the words agree with the lists that the sample is in', () => {
  const some = fc.subarray(ALL, { minLength: 1 });
  const step = fc.oneof(
    fc.constantFrom(receive, receive, hold, release, release, resolve),
    ...[publish, publish, preliminary, reject, cancel].map(act => some.map(it => act(...it))),
    ...[withdraw, hand, hand, n => hand(n, 'print')].map(act => fc.nat(2).map(n => act(n)))
  );
  const ifAllowed = act => sample => {
    try {
      return act(sample);
    } catch (error) {
      if (error instanceof AppError) return sample;
      throw error;
    }
  };
  const history = fc.array(step, { maxLength: 16, size: 'max' });
  fc.assert(
    fc.property(history, fc.boolean(), fc.nat(240 * 60), (steps, urgent, minutes) => {
      const start = urgent ? order({ urgent }) : receive(order());
      const sample = after(steps.map(ifAllowed), start);
      const now = MORNING + minutes * MINUTE;
      const words = said(sample, minutes / 60);
      const { row, answer } = words;
      const everything = [row, words.deskRow, ...Object.values(answer), ...words.lines].join();

      expect(everything).not.toMatch(/undefined|null|NaN|false|\b0 tests/);
      expect(words.tones).not.toContain('good');
      expect([row, words.deskRow, answer.above].map(it => it.startsWith('Urgent'))).toEqual(
        Array(3).fill(urgent)
      );
      if (isCancelled(sample)) expect(words.label + everything).not.toMatch(/reject|new sample/i);
      if (sample.toSend) expect(row).toMatch(/send|not sent|corrected/);
      if (/^(Urgent · )?Sent/.test(row)) expect(sample.attention).toBeNull();
      if (sample.attention === 'rejected') expect(row).toMatch(/rejected|Clotted/);
      if (sample.awaitsCorrection) expect(words.label + row).toMatch(/withdrawn/i);
      else expect(/ late|Not arrived/.test(row)).toBe((sample.lateAt ?? Infinity) <= now);

      for (const [n, { state }] of sample.tests.entries()) {
        expect(words.tests[n].viewable).toBe(state === 'ready' || state === 'preliminary');
        if (state !== 'ready') expect(words.tests[n].line.tone).not.toBe('good');
      }
      const move = { collected: 'receive', on_hold: sample.receivedAt && 'release' }[sample.status];
      if (move) {
        const promised = expectedAt(moved(sample, move, now));
        expect(estimatedAt(sample, now, DEFAULT_LAB_SETTINGS)).toBe(promised);
      }
    }),
    { numRuns: 600 }
  );
});
