import { answerFor, judgeFile } from '@/lib/reports/batch';
import { currentReportPaths, recordHandover, withdrawReport } from '@/lib/reports/changes';
import { codeMentions, registeredCodes } from '@/lib/reports/code-mentions';
import { headline } from '@/lib/samples/describe';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const REGISTERED = new Set([
  'LV-12',
  'LV-123',
  'LV-12-A',
  'LV/24/0183',
  '240183',
  'CH-240183',
  'ES 240183',
]);

test.each([
  ['Sample: lv-12.', ['LV-12']],
  ['LV-123', ['LV-123']],
  ['LV-1234 XLV-12 LV-12-3 LV-12-B LV-12/2', []],
  ['LV-12-A', ['LV-12-A']],
  ['No.LV–12/Serum', ['LV-12']],
  ['report_LV-12_final (1)', ['LV-12']],
  ['(LV/24/0183), LV-12', ['LV/24/0183', 'LV-12']],
  ['CH-240183', ['CH-240183']],
  ['Platelets 240183.5', []],
  ['Sample ES 240183 of 12', ['ES 240183']],
])('%s names %j', (text, codes) => {
  expect(registeredCodes(codeMentions(text), REGISTERED)).toEqual(codes);
});

test('a sent report that is corrected asks to be sent again, until it is', () => {
  const share = (sample, version) =>
    changed(
      sample,
      recordHandover(sample, { kind: 'send', actorId: 'u', at: MORNING }, [
        { version, mobile: null },
      ])
    );
  const first = published(moved(newSample(), 'receive'));
  expect(first.attention).toBe('to_send');
  expect(() => published(first, null)).toThrow('Say why');

  const withdrawn = changed(share(first, 1), withdrawReport(share(first, 1), 1, 'Wrong result'));
  expect(currentReportPaths(withdrawn)).toEqual([]);
  const second = published(withdrawn);
  expect(currentReportPaths(second)).toEqual(['plain-2', 'stamped-2']);
  expect(headline(second, MORNING).text).toBe('Version 1 was sent; send the corrected report');
  const downloaded = changed(
    second,
    recordHandover(second, { kind: 'download', at: MORNING }, [{ version: 2 }])
  );
  expect([withdrawn, downloaded, share(second, 1)].map(it => it.attention)).toEqual(
    Array(3).fill('resend')
  );
  expect(share(second, 2).attention).toBeNull();
});

describe('a file in a batch', () => {
  const [a, b] = ['LV-12', 'LV-123'].map(code => moved(newSample({ id: code, code }), 'receive'));
  const doubt = { message: 'This PDF does not mention LV-12.', key: 'first' };
  const reading = { testCodes: ['T0', 'T1'], preliminary: false };
  const partOf = (sample, code, preliminary = false) => ({
    candidates: [{ sample, doubt: null, reading: { testCodes: [code], preliminary } }],
    answer: null,
  });
  const file = (samples, doubt = null, answer = null) => ({
    candidates: samples.map(sample => ({ sample, doubt, reading })),
    answer,
  });
  const held = (entry, ...others) => judgeFile(entry, [entry, ...others]).held;

  test('goes by itself when its text names one waiting sample', () => {
    expect(judgeFile(file([a]), [file([b])])).toMatchObject({
      sample: a,
      held: null,
      request: { ...reading, sampleId: a.id, seenVersion: 0, vouchedFor: null, reason: null },
    });
  });

  test('is held back otherwise', () => {
    expect(held(file([]))).toMatch('No sample code');
    expect(held(file([a, b]))).toBe('It names LV-12 and LV-123.');
    expect(held(file([a], doubt))).toBe('This PDF does not mention LV-12.');
    expect(held(file([a]), file([a]))).toMatch('Another file');
    expect(held(file([moved(a, 'hold')]))).toMatch('On hold');
    expect(held(file([published(a)]))).toMatch('already has a report');
  });

  test('on some tests goes unasked only beside files on all the rest', () => {
    expect(held(partOf(a, 'T0'), partOf(b, 'T1'))).toBe('No result was found for Test 1.');
    expect(held(partOf(a, 'T0'), partOf(a, 'T1'))).toBeNull();
    expect(held(partOf(a, 'T0', true), partOf(a, 'T1'))).toMatch('not final');
    expect(held(partOf(a, 'T0'), file([a]))).toMatch('Another file');
  });

  test('keeps its answer while other tests are published, but not once its own is', () => {
    const answer = answerFor(partOf(a, 'T0').candidates[0], null);
    const after = code => published(a, null, { testCodes: [code], preliminary: true });
    expect(held({ ...partOf(after('T1'), 'T0'), answer })).toBeNull();
    expect(held({ ...partOf(after('T0'), 'T0'), answer })).toMatch('No result');
  });

  test('goes once the agent says whose it is', () => {
    const answer = answerFor({ sample: b, doubt, reading }, null);
    expect(judgeFile(file([a, b], doubt, answer), []).sample).toBe(b);
    expect(held(file([b], { ...doubt, key: 'another' }, answer))).toBe(doubt.message);
  });
});
