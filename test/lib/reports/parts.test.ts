import { currentReportPaths, recordHandover, withdrawReport } from '@/lib/reports/changes';
import { dropTests } from '@/lib/samples/drop-tests';
import { editDetails } from '@/lib/samples/edit-details';
import { moveSample } from '@/lib/samples/moves';
import { isCancelled, testsToRedraw } from '@/lib/samples/ordered-test';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { recallNews } from '@/lib/samples/recall-news';
import { HOUR } from '@/lib/time';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const received = () => moved(newSample({}, [4, 72, 168]), 'receive');
const part = (sample, testCodes, fields = {}) => published(sample, null, { testCodes, ...fields });
const states = sample => [sample.status, ...sample.tests.map(test => test.state)];
const sent = (sample, version) =>
  changed(
    sample,
    recordHandover(sample, { kind: 'send', actorId: 'u', at: MORNING }, [{ version, mobile: null }])
  );
const rejected = (sample, testCodes) =>
  changed(
    sample,
    moveSample(sample, { move: 'reject', seen: sample.status, reason: 'Clotted', testCodes }, 0)
  );
const cancelled = (sample, tests) =>
  changed(sample, dropTests(sample, tests, 'cancelled', { reason: 'Not needed', note: null }, 0));

test('parts add up, and the last one completes the sample', () => {
  const first = sent(part(received(), ['T0']), 1);
  expect(states(first)).toEqual(['received', 'ready', 'pending', 'pending']);
  expect(first).toMatchObject({ lateAt: MORNING + 72 * HOUR, toSend: false });

  const all = part(first, ['T1', 'T2']);
  expect(all).toMatchObject({ status: 'report_ready', attention: 'to_send' });
  expect(currentReportPaths(all)).toEqual(['plain-1', 'stamped-1', 'plain-2', 'stamped-2']);
  expect(all.timeline.map(event => event.kind)).not.toContain('correct_report');
});

test('a final takes the place of a preliminary with no recall, and never the reverse', () => {
  const early = part(received(), ['T1'], { preliminary: true });
  expect([early.tests[1].state, early.toSend]).toEqual(['preliminary', false]);
  const final = part(sent(early, 1), ['T1']);
  expect([final.attention, ...currentReportPaths(final)]).toEqual([
    'to_send',
    'plain-2',
    'stamped-2',
  ]);
  expect(() => part(final, ['T1'], { preliminary: true })).toThrow('cannot replace the final');
});

test('covering a final test again is a correction, unless it is said to be unchanged', () => {
  const first = sent(part(received(), ['T0']), 1);
  expect(() => part(first, ['T0', 'T1'])).toThrow('Say why');
  expect(part(first, ['T0', 'T1'], { unchanged: true }).attention).toBe('to_send');
  const corrected = part(first, undefined, { reason: 'Wrong unit' });
  expect([corrected.status, corrected.attention]).toEqual(['report_ready', 'resend']);
});

test('a recall outlives the joining of its part to others, until it is answered', () => {
  const corrected = part(sent(part(received(), ['T0']), 1), ['T0'], { reason: 'Wrong unit' });
  const joined = sample => part(sent(part(sample, ['T1']), 3), undefined, { unchanged: true });
  expect(joined(corrected).attention).toBe('resend');
  expect(joined(sent(corrected, 2)).attention).toBe('to_send');
});

test('a partial overlap is put to the agent, and a corrected result never stays on show', () => {
  const first = part(received(), ['T0', 'T1']);
  const over = fields => part(first, ['T1', 'T2'], fields);
  expect(() => over({ unchanged: true })).toThrow('only some tests');
  expect(() => over({ reason: 'Wrong unit', overlap: 'keep' })).toThrow('must be withdrawn');
  expect(over({ unchanged: true, overlap: 'keep' }).status).toBe('report_ready');
  expect(states(over({ reason: 'Wrong unit', overlap: 'withdraw' }))).toEqual([
    'received',
    'withdrawn',
    'ready',
    'ready',
  ]);
});

describe('withdrawing one of two overlapping PDFs', () => {
  const both = preliminary =>
    part(part(received(), ['T0', 'T1'], { preliminary }), ['T1', 'T2'], {
      unchanged: true,
      overlap: 'keep',
    });
  const openAfter = (sample, version, reason = 'Wrong result') =>
    currentReportPaths(changed(sample, withdrawReport(sample, version, reason)));

  test('closes the shared result in both', () => {
    expect([
      openAfter(both(false), 1),
      openAfter(both(false), 2),
      openAfter(both(true), 2),
    ]).toEqual([[], [], []]);
  });

  test('leaves a final that followed a preliminary, and one that fits corrected details', () => {
    expect(openAfter(both(true), 1)).toEqual(['plain-2', 'stamped-2']);
    expect(openAfter(both(false), 1, NO_LONGER_MATCHES)).toEqual(['plain-2', 'stamped-2']);
  });
});

test('a withdrawn part keeps the sample open, and cannot come back as unchanged', () => {
  const first = part(received(), ['T0']);
  const rest = part(changed(first, withdrawReport(first, 1, 'Wrong result')), ['T1', 'T2']);
  expect(rest).toMatchObject({ status: 'received', awaitsCorrection: true, toSend: true });
  expect(() => part(rest, ['T0'], { unchanged: true })).toThrow('Say why');
});

test('a preliminary part can itself be corrected, which recalls it', () => {
  const early = sent(part(received(), ['T1'], { preliminary: true }), 1);
  const again = fields => part(early, ['T1'], { preliminary: true, ...fields });
  expect(again({}).attention).toBeNull();
  expect(() => again({ corrects: 1 })).toThrow('Say why');
  expect(again({ corrects: 1, reason: 'Wrong organism' }).attention).toBe('resend');
});

test('an unseen part stands in the way only of a PDF on the same tests', () => {
  const first = part(received(), ['T0'], { preliminary: true });
  expect(part(first, ['T1'], { seenVersion: 0 }).parts.map(it => it.version)).toEqual([1, 2]);
  expect(() => part(first, ['T0', 'T1'], { seenVersion: 0 })).toThrow('Look again');
});

test('a late record of a send raises its recall during a hold, and beside another recall', () => {
  const withdrawn = (sample, version) => changed(sample, withdrawReport(sample, version, 'Wrong'));
  const two = sent(part(part(received(), ['T0']), ['T1']), 1);
  for (const before of [moved(withdrawn(two, 2), 'hold'), withdrawn(withdrawn(two, 1), 2)]) {
    const after = sent(before, 2);
    expect(recallNews(before, after).title).toBe('Report recalled: it was withdrawn');
    expect(recallNews(after, sent(after, 2))).toBeUndefined();
  }
});

test('one rejected tube leaves the rest to go on', () => {
  const sample = rejected(received(), ['T1']);
  expect(sample).toMatchObject({ status: 'received', attention: 'rejected', hasProblem: true });
  expect(testsToRedraw(sample).map(test => test.code)).toEqual(['T1']);
  expect(states(part(sample))).toEqual(['report_ready', 'ready', 'rejected', 'ready']);
  expect(rejected(sample).status).toBe('rejected');
});

test('a last test that closes during a hold completes the sample on its release', () => {
  const held = rejected(moved(part(received(), ['T0']), 'hold'));
  expect(held.status).toBe('on_hold');
  const { timeline } = moved(held, 'release');
  expect(timeline.slice(-2).map(event => event.status)).toEqual(['received', 'report_ready']);
});

test('a test with a result cannot be cancelled or corrected away', () => {
  const sample = part(received(), ['T0'], { preliminary: true });
  expect(() => cancelled(sample, sample.tests)).toThrow('has a result');
  expect(() => editDetails(sample, sample, sample.tests.slice(1))).toThrow('has a result');
});

test('a cancelled sample is stored as rejected, and asks for nothing', () => {
  const before = newSample();
  const sample = cancelled(before, before.tests);
  expect(sample).toMatchObject({ status: 'rejected', attention: null, hasProblem: false });
  expect(isCancelled(sample)).toBe(true);
});
