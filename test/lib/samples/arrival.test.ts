import fc from 'fast-check';

import { looseCode, looseReadings } from '@/lib/codes';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { describeSample, headline } from '@/lib/samples/describe';
import { legalMoves, recordArrival } from '@/lib/samples/moves';
import { scanOutcome } from '@/lib/samples/scanned';
import { expectedAt } from '@/lib/samples/turnaround';
import { DAY, HOUR } from '@/lib/time';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const after = (sample, rule, now) => {
  const change = rule(sample, now);
  return change ? changed(sample, change, now) : sample;
};

test('a tube that comes during a hold is received by the release', () => {
  const held = after(moved(newSample(), 'hold'), recordArrival, MORNING + HOUR);
  expect(held.status).toBe('on_hold');
  expect(describeSample(held, MORNING + HOUR, DEFAULT_LAB_SETTINGS).answer.below).toBe(
    'Report by 3 pm if it is released now.'
  );
  expect(recordArrival(held, MORNING + 2 * HOUR)).toBeNull();

  const now = MORNING + 3 * HOUR;
  const released = moved(held, 'release', now);
  expect(released.receivedAt).toBe(MORNING + HOUR);
  expect(headline(released, now).text).toBe('Expected by 5 pm');
});

test('in any history, a scanned tube is never on its way, and no hold counts as work', () => {
  const step = fc.tuple(fc.constantFrom('scan', 'hold', 'release', 'receive'), fc.nat(9 * HOUR));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 14 }), steps => {
      let [sample, now, worked, scanned, beforeHold] = [newSample(), MORNING, 0, false, null];
      for (const [act, wait] of steps) {
        now += wait;
        if (sample.status === 'received') worked += wait;
        if (act === 'scan') [sample, scanned] = [after(sample, recordArrival, now), true];
        else if (legalMoves(sample.status).includes(act)) {
          if (act === 'hold') beforeHold = sample.status;
          sample = moved(sample, act, now);
          const release = sample.timeline.findLast(event => event.kind === 'release');
          if (act === 'release') expect(release.status).toBe(beforeHold);
        }
        expect(scanned && sample.status === 'collected').toBe(false);
        expect(expectedAt(sample)).toBe(
          sample.status === 'received' ? now + 6 * HOUR - worked : null
        );
      }
    })
  );
});

test('a tube that came in an earlier box is not counted in this one', () => {
  const received = moved(newSample(), 'receive');
  expect(scanOutcome(received, false, MORNING + HOUR)).toBe('already');
  expect(scanOutcome(received, false, MORNING + 7 * DAY)).toBe('long_ago');
  expect(scanOutcome(published(received), false, MORNING + 7 * DAY)).toBe('reported');
});

test.each([
  ['0850076', '850076', true],
  ['850076', '00850076', true],
  ['BX5003', 'BX-5003', true],
  ['ES1', 'ES 000001', true],
  ['LV240183', 'LV/24/0183', true],
  ['A850076B', '850076', true],
  ['CODE 850076', '850076', true],
  ['85076', '850076', false],
  ['5003', 'BX-5003', false],
])('%s is like %s: %s', (scanned, stored, alike) => {
  expect(looseReadings(scanned).includes(looseCode(stored))).toBe(alike);
});
