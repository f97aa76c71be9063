import fc from 'fast-check';

import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { recordHandover, withdrawReport } from '@/lib/reports/changes';
import { applyChange } from '@/lib/samples/change';
import { headline } from '@/lib/samples/describe';
import { deliveryOf, MOST_HANDOVERS } from '@/lib/samples/handovers';
import { HANDOVER_KINDS } from '@/lib/samples/report-part';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const [OLD, NEW] = ['+919876543210', '+919123456789'];
const ready = (patientMobile = OLD) => published(moved(newSample({ patientMobile }), 'receive'));

let clock = MORNING;
const apply = (sample, change) =>
  change
    ? applyChange(
        sample,
        change,
        { id: `r${++clock}`, actorId: 'u', at: clock },
        DEFAULT_LAB_SETTINGS
      )[0]
    : { sample };

function handing(sample, kind, fields = {}) {
  const { version = sample.parts[0].version, mobile = sample.patientMobile, ...act } = fields;
  const handed = [{ version, mobile }];
  return apply(sample, recordHandover(sample, { kind, actorId: 'u', at: ++clock, ...act }, handed));
}
const hand = (...how) => handing(...how).sample;
const withMobile = (sample, patientMobile) =>
  apply(sample, { set: { patientMobile }, event: { kind: 'edit' } });
const withdrawn = sample => changed(sample, withdrawReport(sample, 1, 'Wrong result'));
const says = sample => [sample.attention, headline(sample, MORNING).text];

test('a report is one part that covers every test, and waits to be sent', () => {
  expect(ready().parts).toMatchObject([{ testCodes: ['T0', 'T1'], handovers: [] }]);
  expect(says(ready())).toEqual(['to_send', 'To send']);
});

test.each([
  ['send', null, 'Sent', 'sent'],
  ['by_hand', null, 'Given by hand', 'given by hand'],
  ['download', 'to_send', 'Downloaded, not sent', 'downloaded'],
  ['print', 'to_send', 'Printed, not sent', 'printed'],
])('a %s says what it was, and counts for a recall', (kind, attention, text, verb) => {
  const left = hand(ready(), kind);
  expect(says(left)).toEqual([attention, text]);
  expect(says(withdrawn(left))).toEqual(['resend', `Wrong result · Version 1 was ${verb}`]);
  const corrected = published(left);
  expect(says(corrected)).toEqual(['resend', `Version 1 was ${verb}; send the corrected report`]);
  expect(hand(corrected, kind).attention).toBe(attention && 'resend');
});

test('a send names its sender, whoever downloads it later', () => {
  const sent = hand(hand(ready(), 'send', { actorId: 'priya' }), 'download');
  expect(headline(sent, MORNING)).toMatchObject({ text: 'Sent', actorId: 'priya' });
  expect(sent.parts[0].handovers.map(it => it.mobile)).toEqual([OLD, null]);
});

test('a send outlives 100 later events', () => {
  let sample = hand(ready(), 'send');
  for (let n = 0; n < 100; n++) sample = hand(sample, 'download', { actorId: `user-${n}` });
  expect(sample.timeline.some(event => event.kind === 'send')).toBe(false);
  expect(says(sample)).toEqual([null, 'Sent']);
  expect(says(hand(published(sample), 'download'))).toEqual([
    'resend',
    'Version 1 was sent; send the corrected report',
  ]);
});

test('a withdrawn report awaits its correction, which keeps its reason', () => {
  const taken = withdrawn(ready());
  expect(taken).toMatchObject({ awaitsCorrection: true, attention: null });
  expect(published(taken, 'A unit was wrong')).toMatchObject({
    awaitsCorrection: false,
    attention: 'to_send',
    parts: [{ version: 2, correctedReason: 'A unit was wrong', withdrawnReason: null }],
  });
  expect(ready().parts[0].correctedReason).toBeNull();
});

describe('a mobile that is corrected', () => {
  const AGAIN = { title: 'Mobile corrected: send the report again', always: true };

  test.each([NEW, null])('to %s after a send asks for another', mobile => {
    const { sample, news } = withMobile(hand(ready(), 'send'), mobile);
    expect(news).toMatchObject(AGAIN);
    expect(says(sample)).toEqual(['resend', 'Mobile corrected; send the report again']);
    expect(HANDOVER_KINDS.filter(kind => !hand(sample, kind).attention)).toEqual([
      'send',
      'by_hand',
    ]);
    expect(hand(sample, 'send').parts[0].handovers.map(it => it.mobile)).toEqual([OLD, mobile]);
    expect(withMobile(sample, OLD).sample.attention).toBeNull();
  });

  test('says nothing if no report went to the old number', () => {
    const unsent = [ready(), hand(ready(), 'print'), hand(ready(), 'by_hand')];
    for (const before of [...unsent, hand(ready(null), 'send')]) {
      const { sample, news } = withMobile(before, NEW);
      expect([sample.attention, news]).toEqual([before.attention, undefined]);
    }
  });

  test('is announced even while the report is withdrawn', () => {
    const { news } = withMobile(withdrawn(hand(ready(), 'send')), NEW);
    expect(news.title).toBe('Mobile corrected after sending');
  });

  test('before the record of the send arrives still asks', () => {
    const { sample, news } = handing(withMobile(ready(), NEW).sample, 'send', { mobile: OLD });
    expect([sample.attention, news]).toMatchObject(['resend', AGAIN]);
  });
});

test('a handover that arrives after a correction or a withdrawal raises the recall', () => {
  const late = sample => handing(sample, 'print', { version: 1 });
  expect([late(published(ready())), late(withdrawn(ready()))]).toMatchObject([
    { sample: { attention: 'resend' }, news: { title: 'Report recalled: send the corrected one' } },
    { sample: { attention: 'resend' }, news: { title: 'Report recalled: it was withdrawn' } },
  ]);
  expect(says(late(hand(published(ready()), 'send')).sample)).toEqual([null, 'Sent']);
  expect(() => hand(ready(), 'send', { version: 2 })).toThrow();
});

test('however many arrive, in any order, the few that are kept decide as all of them would', () => {
  const handover = fc.record({
    kind: fc.constantFrom(...HANDOVER_KINDS, 'download', 'print'),
    version: fc.integer({ min: 1, max: 3 }),
    actorId: fc.constantFrom('a', 'b', 'c', 'd'),
    at: fc.integer({ min: MORNING + 1, max: MORNING + 1000 }),
    mobile: fc.constantFrom(OLD, NEW, null),
  });
  const arrivals = fc.uniqueArray(handover, { selector: it => it.at, maxLength: 60, size: 'max' });
  const start = published(published(ready()));
  fc.assert(
    fc.property(arrivals, fc.constantFrom(OLD, NEW, '+919000000001'), (all, mobile) => {
      const [part] = all.reduce((it, { kind, ...rest }) => hand(it, kind, rest), start).parts;
      const handovers = all
        .map(it => ({ ...it, mobile: it.kind === 'send' ? it.mobile : null }))
        .sort((a, b) => a.version - b.version || a.at - b.at);
      expect(part.handovers.length).toBeLessThanOrEqual(MOST_HANDOVERS);
      expect(deliveryOf(part, mobile).state).toBe(deliveryOf({ ...part, handovers }, mobile).state);
    }),
    { numRuns: 500 }
  );
});
