import fc from 'fast-check';

import { nextStep } from '@/lib/desk/next-step';
import { rejectionNotes } from '@/lib/desk/rejection';
import { withdrawReport } from '@/lib/reports/changes';
import { describeRequest } from '@/lib/samples/client-request';
import { raiseCritical } from '@/lib/samples/critical-changes';
import { editDetails } from '@/lib/samples/edit-details';
import { followOnCodes } from '@/lib/samples/follow-on';
import { remindOfProblem, resolveRejection } from '@/lib/samples/follow-ups';
import { asSeen, moveSample } from '@/lib/samples/moves';
import { addTests, cancelSample, cancelTests } from '@/lib/samples/order-changes';
import { orderTest } from '@/lib/samples/ordered-test';
import { standingRequests } from '@/lib/samples/overtaken-requests';
import { askFor, decline } from '@/lib/samples/requests';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { statusLabel } from '@/lib/samples/sample-event';
import { scanOutcome } from '@/lib/samples/scanned';
import { tubeWarning } from '@/lib/samples/tubes';
import { HOUR } from '@/lib/time';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const WHY = { reason: 'Ordered twice', note: null };
const EXTRA = orderTest({
  code: 'X',
  name: 'Extra',
  sampleType: 'Serum',
  turnaroundHours: 2,
  mrp: 90,
});
const received = moved(newSample({}, [4, 72, 168]), 'receive');

const after = (sample, rule, ...rest) => changed(sample, rule(sample, ...rest));
const rejected = (sample, testCodes, fields) =>
  after(
    sample,
    moveSample,
    { move: 'reject', seen: sample.status, reason: 'Clotted', testCodes, ...fields },
    MORNING
  );
const asked = (sample, kind, tests = []) =>
  after(sample, askFor, { id: kind, kind, tests, note: null, askedBy: 'u', askedAt: MORNING });
const requestsOf = sample => standingRequests(sample).map(it => [describeRequest(it), it.reason]);

describe('an added test', () => {
  const later = MORNING + 3 * HOUR;
  const added = changed(received, addTests(received, [EXTRA], later), later);

  test('has its own due time and price', () => {
    expect(added.tests.at(-1)).toMatchObject({ mrp: 90, addedAt: later, dueAt: later + 2 * HOUR });
    expect(added.tests.slice(0, 3)).toEqual(received.tests);
  });

  test('is not added twice, and no correction takes it away', () => {
    expect(() => addTests(added, [EXTRA], later)).toThrow('already on LV-12');
    expect(() => editDetails(added, added, added.tests.slice(0, 3))).toThrow('was added later');
    expect(added.detailsVersion).toBe(received.detailsVersion + 1);
  });

  test('can be one that was cancelled, but not one that was rejected', () => {
    const again = after(after(added, cancelTests, ['X'], WHY, later), addTests, [EXTRA], later);
    expect(again.tests.slice(3)).toMatchObject([{ state: 'pending', reason: null }]);
    expect(() => addTests(rejected(added, ['X']), [EXTRA], later)).toThrow('needs a new sample');
  });
});

test('a correction swaps no test into a finished sample, and leaves an open one some work', () => {
  for (const sample of [published(received), rejected(received)]) {
    expect(() => editDetails(sample, sample, [...sample.tests, EXTRA])).toThrow('is finished');
    expect(() => editDetails(sample, sample, [...sample.tests.slice(1), EXTRA])).toThrow('cannot');
  }
  const some = rejected(received, ['T0']);
  expect(() => editDetails(some, some, some.tests.slice(0, 1))).toThrow('No test would be left');
});

describe('cancelling', () => {
  test('a mistaken sample reads Cancelled and asks for no redraw, even after a part rejection', () => {
    const sample = after(rejected(received, ['T0']), cancelSample, WHY, MORNING);
    expect([statusLabel(sample), scanOutcome(sample, false, MORNING)]).toEqual([
      'Cancelled',
      'cancelled',
    ]);
    expect([sample.attention, nextStep(sample)]).toEqual([null, null]);
  });

  test('the last tests after a rejection leaves the sample rejected, for that reason', () => {
    const sample = after(rejected(received, ['T0']), cancelTests, ['T1', 'T2'], WHY, MORNING);
    expect(sample).toMatchObject({
      status: 'rejected',
      statusReason: 'Clotted',
      attention: 'rejected',
    });
    expect(sample.timeline.at(-1).kind).toBe('cancel_tests');
  });

  test('is too late once a critical value has been told', () => {
    const act = { id: 'c', actorId: 'agent', at: MORNING };
    const sample = after(
      received,
      raiseCritical,
      { testCode: 'T0', value: '7.1', note: null },
      act
    );
    expect(() => cancelTests(sample, ['T0'], WHY, MORNING)).toThrow('has a result');
    expect(() => cancelSample(sample, WHY, MORNING)).toThrow('has a result');
  });
});

describe('a part rejection', () => {
  test('is refused if its tests have changed since the agent looked', () => {
    const seenTests = asSeen(received.tests);
    const early = published(received, null, { testCodes: ['T0'], preliminary: true });
    const final = published(received, null, { testCodes: ['T0'] });
    for (const now of [after(received, addTests, [EXTRA], MORNING), early, final]) {
      expect(() => rejected(now, undefined, { seenTests })).toThrow('have just changed');
    }
    expect(() => rejected(early, ['T0'], { seenTests: [seenTests[0]] })).toThrow('just changed');
    expect(rejected(early, ['T1'], { seenTests: [seenTests[1]] }).attention).toBe('rejected');
  });

  test('says what stays', () => {
    expect(rejectionNotes(received, ['T0', 'T1', 'T2'])).toEqual([]);
    expect(rejectionNotes(published(received, null, { testCodes: ['T0'] }), ['T1'])).toEqual([
      'Not rejected: Test 2',
      'Already reported, and kept: Test 0',
    ]);
  });

  test('can be chased until it is dealt with, and again after another', () => {
    const remind = sample => remindOfProblem(sample, 'rejected', MORNING).news.title;
    const sample = rejected(received, ['T0']);
    expect(remind(moved(sample, 'hold'))).toBe('Reminder: 1 test rejected');
    const settled = after(sample, resolveRejection);
    expect(() => remind(settled)).toThrow('no longer has');
    expect(rejected(settled, ['T1']).attention).toBe('rejected');
  });
});

describe('a request', () => {
  test('is not made twice, until it has been declined', () => {
    const sample = asked(asked(received, 'urgent'), 'add', [EXTRA]);
    expect(() => asked(sample, 'add', [EXTRA])).toThrow('already has this request: Add Extra');
    expect(() => asked(sample, 'urgent')).toThrow('already has this request');
    const declined = after(sample, decline, sample.requests[0], WHY);
    expect(requestsOf(asked(declined, 'urgent'))).toEqual([
      ['Add Extra', null],
      ['Make it urgent', null],
    ]);
  });

  test('loses just the tests that have had their results since', () => {
    const sample = asked(received, 'cancel', received.tests.slice(0, 2));
    expect(requestsOf(published(sample, null, { testCodes: ['T0'] }))).toEqual([
      ['Cancel Test 1', null],
      ['Cancel Test 0', 'The test already has a result'],
    ]);
  });

  test('that lapses is not said to be declined', () => {
    const sample = asked(received, 'urgent');
    const ends = [published(sample), after(sample, decline, sample.requests[0], WHY)];
    expect(ends.map(it => it.requests[0].state)).toEqual(['lapsed', 'declined']);
  });

  test('to add outlives the report, but not a rejection', () => {
    const sample = asked(asked(received, 'add', [EXTRA]), 'urgent');
    expect(requestsOf(published(sample))).toEqual([
      ['Add Extra', null],
      ['Make it urgent', 'The report came first'],
    ]);
    expect(rejected(sample).askedAt).toBeNull();
  });

  test('is met by a correction that does the same, even once declined', () => {
    const sample = asked(received, 'urgent');
    const hurried = it => after(it, editDetails, { ...it, urgent: true }, it.tests);
    expect(hurried(sample).timeline.at(-1)).toMatchObject({ kind: 'accept' });
    expect(requestsOf(hurried(after(sample, decline, sample.requests[0], WHY)))).toEqual([]);
  });
});

test.each([
  [{ sampleType: 'Serum', tube: 'Yellow top, 5 mL' }, null],
  [{ sampleType: 'serum' }, null],
  [{ sampleType: 'Serum', tube: 'Red top' }, 'Needs another tube: Red top'],
  [{ sampleType: 'Stool', tube: 'Sterile container' }, 'Needs another tube: Stool'],
  [
    { sampleType: 'Blood', tube: 'Lavender' },
    'A test from the same tube was rejected: Lavender top',
  ],
  [{ sampleType: '' }, 'The menu does not say which tube it needs'],
])('adding a test on %j warns: %s', (wanted, warning) => {
  const ordered = [
    { sampleType: 'Serum', tube: 'Yellow top (gel), 3 mL', state: 'ready' },
    { sampleType: 'Urine', tube: 'Sterile container', state: 'pending' },
    { sampleType: 'EDTA whole blood', tube: 'Lavender top', state: 'rejected' },
  ];
  expect(tubeWarning(wanted, ordered)).toBe(warning);
});

test('every code has follow-on codes that are valid and its own', () => {
  const codes = fc.stringMatching(/^([A-Z]{1,4} )?\d[A-Z0-9]{0,3}([-/._][A-Z0-9]{1,9}){0,4}$/);
  fc.assert(
    fc.property(
      codes.filter(code => code.length <= 32),
      code => {
        const offered = followOnCodes({ code, tubeLabel: null });
        expect(offered.map(it => sampleCodeSchema.parse(it))).toEqual(offered);
        expect(new Set(offered).size).toBe(offered.length);
      }
    ),
    { examples: [['AB-' + '1'.repeat(29)], ['ABC ' + '1'.repeat(28)]] }
  );
});

test('a withdrawn final part is corrected, and a withdrawn preliminary one just followed', () => {
  const withdrawn = preliminary =>
    after(
      published(received, null, { testCodes: ['T0'], preliminary }),
      withdrawReport,
      1,
      'Wrong'
    );
  expect([false, true].map(it => nextStep(withdrawn(it)))).toEqual(['correct', 'publish']);
});
