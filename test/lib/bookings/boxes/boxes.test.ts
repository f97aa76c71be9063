import fc from 'fast-check';

import { bookingSchema } from '@/lib/bookings/booking';
import { tubeOfBooking } from '@/lib/bookings/boxes/answer';
import { counted, isBoxId, newBox } from '@/lib/bookings/boxes/box';
import { boxChip, boxSummary, describeBox, onTheirWay } from '@/lib/bookings/boxes/describe';
import { linesOf } from '@/lib/bookings/boxes/lines';
import { matchScan } from '@/lib/bookings/boxes/match';
import { newLabNumber } from '@/lib/bookings/boxes/new-code';
import { lineWithLabel, progressOf, withLinesOffered } from '@/lib/bookings/boxes/progress';
import { lostToSample } from '@/lib/bookings/boxes/registration';
import { remarksOn } from '@/lib/bookings/boxes/remarks';
import { withAnswers, withScans } from '@/lib/bookings/boxes/scan-list';
import { boxSheet } from '@/lib/bookings/boxes/sheet';
import { splitSampleCodes } from '@/lib/codes';
import { HOUR } from '@/lib/time';
import { MORNING, moved, newSample } from '@/test/support/sample';

const ID = 'BOX-1234567890123456';
const BOX = newBox(
  {
    id: ID,
    clientAccountId: 'a1',
    source: 'bookings',
    createdBy: 'u',
    courier: 'Suresh',
    count: 60,
  },
  MORNING
);

const booking = (id, fields) =>
  bookingSchema.parse({
    ...{ id, code: `LV-${id}`, clientAccountId: 'a1', createdBy: 'u', patientName: 'Mira Rao' },
    tests: [{ code: 'LIP', name: 'Lipid Profile', sampleType: 'Serum', tube: 'Gold' }],
    ...{ collectedAt: 0, createdAt: 0, updatedAt: 0, revision: 1, state: 'booked', boxId: ID },
    ...fields,
  });
const tube = (id, fields) => tubeOfBooking(booking(id, fields));
const received = (id, fields) => ({ ...tube(id, fields), booking: null, outcome: 'received' });
const scanned = (list, id, at, seen = null) => withScans(list, [{ key: `k${at}`, id, at, seen }]);

test('a box says its age, turns late, and claims a count only when it has one', () => {
  const at = hours => MORNING + hours * HOUR;
  expect(boxSummary(BOX, at(2))).toBe('60 samples · left 2 h ago');
  expect([5.9, 6].map(hours => boxChip(BOX, at(hours)).label)).toEqual(['On its way', 'Late']);

  const tally = { arrived: 58, awaited: 2 };
  const open = counted(BOX, tally, at(3));
  const closed = counted({ ...open, closedBy: 'agent' }, tally, at(4));
  const emptied = counted(BOX, { arrived: 0, awaited: 0 }, at(1));
  const words = box => [boxChip(box, at(9)).label, describeBox(box, null, at(9)).title];
  expect([open, closed, emptied].map(words)).toEqual([
    ['Opened', '60 samples'],
    ['2 missing', '58 of 60 arrived'],
    ['Empty', 'Nothing left in it'],
  ]);
  expect(describeBox(open, tally, at(3)).title).toBe('58 of 60 arrived');
});

test('a box whose only arrivals came in another box still turns late', () => {
  const chip = arrived =>
    boxChip(counted(BOX, { arrived, awaited: 5, strayed: 1 }, MORNING), MORNING + 6 * HOUR).label;
  expect([1, 2].map(chip)).toEqual(['Late', 'Opened']);
});

test('a sample takes its booking’s line, and one rejected unseen has not arrived', () => {
  const sample = id => newSample({ id: `booked-${id}`, code: `LV-${id}` });
  const lines = linesOf(
    [booking('1', { note: 'Fasting' }), booking('2'), booking('3', { state: 'withdrawn' })],
    [moved(sample('1'), 'receive'), moved(sample('4'), 'reject'), moved(sample('5'), 'hold')]
  );
  expect(lines.map(it => it.state)).toEqual(['arrived', 'awaited', 'off', 'off', 'awaited']);
  expect(lines[0].tube.note).toBe('Fasting');
});

test('a box that has been opened is not said to be on its way', () => {
  const open = { ...BOX, state: 'open' };
  expect([[BOX, open], [open]].map(onTheirWay)).toEqual([
    '1 box on its way',
    '1 box being counted',
  ]);
});

test('a tube with a new code is still found by its label, but one with a corrected code is not', () => {
  const labelOf = code => linesOf([booking('1')], [newSample({ id: 'booked-1', code })])[0].label;
  expect([newLabNumber(), 'LV-7', 'LAB-7'].map(labelOf)).toEqual(['LV-1', 'LV-7', 'LAB-7']);
});

test('the agent is told when the booking no longer has the label that they scanned', () => {
  const remarks = code =>
    remarksOn({ id: 'LV-1', answer: { outcome: 'refused', tube: tube('1', { code }) } });
  expect(remarks('LV-1')).toEqual([]);
  expect(remarks('LV-2')).toEqual(['You scanned LV-1, but this patient’s label is now LV-2']);
});

test('before a booking gives way to a typed sample, what would be lost is named', () => {
  expect(lostToSample(newSample({ urgent: true }), booking('1'))).toEqual([]);
  const fuller = booking('1', { ward: 'ICU', urgent: true, note: 'Fasting' });
  expect(lostToSample(newSample(), fuller).slice(1)).toEqual([
    'Ward: ICU',
    'Priority: Urgent',
    'Note: Fasting',
  ]);
});

test('the sheet has the box’s barcode and a line for each tube, and users’ text stays text', () => {
  const attack = '<img src=x onerror="alert(1)">';
  const lines = linesOf(
    [
      booking('1', { patientName: attack, note: attack }),
      booking('2'),
      booking('3', { state: 'withdrawn' }),
    ],
    []
  );
  const page = boxSheet({ ...BOX, courier: attack }, lines, { name: 'Lab' }, attack);
  expect(page).not.toMatch('<img');
  expect(page.match(/&#60;img/g)).toHaveLength(4);
  expect(page.match(/LV-\d|Gold top/g)).toEqual(['LV-1', 'Gold top', 'LV-2', 'Gold top']);

  let modules = '';
  for (const [, x, width] of page.matchAll(/M(\d+) 0h(\d+)/g)) {
    modules = modules.padEnd(Number(x), '0') + '1'.repeat(Number(width));
  }
  // Code 128: a quiet zone, start B, four characters, a switch, eight pairs, the check and the stop.
  expect(modules).toMatch(/^0{10,}11010010000([01]{11}){14}1100011101011$/);
  expect(splitSampleCodes(`]C0${ID}\nLV-1`).map(isBoxId)).toEqual([true, false]);
});

test('a label is received unasked only if nothing else is as likely, and as the phone showed it', () => {
  const anyTube = fc.record({
    where: fc.constantFrom(['a1', ID], ['a1', null], ['a2', 'other'], ['a2', null]),
    state: fc.constantFrom('booked', 'withdrawn', 'accepted'),
  });
  const cases = [fc.array(anyTube, { maxLength: 4 }), fc.option(fc.nat(4)), fc.boolean()];
  fc.assert(
    fc.property(...cases, (drawn, shown, inBox) => {
      const tubes = drawn.map(({ where: [clientAccountId, boxId], state }, n) =>
        (state === 'accepted' ? received : tube)(String(n), { clientAccountId, boxId, state })
      );
      const seen = shown === null ? null : { sampleId: `booked-${shown}` };
      const match = matchScan({ seen, chosen: false }, tubes, inBox ? BOX : undefined);
      const live = tubes.filter(it => !it.booking?.withdrawn);
      const listed = live.filter(it => inBox && it.boxId === ID);
      if (listed.length === 1 && !seen) expect(match).toBe(listed[0]);
      if (Array.isArray(match)) return expect(match.length > 0).toBe(tubes.length > 0);

      expect((listed.length > 0 ? listed : live).filter(it => it !== match)).toEqual([]);
      if (seen) expect(match.sampleId).toBe(seen.sampleId);
      if (inBox && match.booking) expect(match.clientAccountId).toBe('a1');
    })
  );
});

describe('the list of scans', () => {
  const EMPTY = { boxId: null, scans: [] };

  test('a second scan of an unsent label keeps its time and its hold, and outlives a stale answer', () => {
    const [sent] = scanned(EMPTY, 'LV-1', 1).scans;
    const problem = { move: 'hold' };
    const list = scanned({ ...EMPTY, scans: [{ ...sent, problem }] }, 'LV-1', 2);
    expect(withAnswers(list, new Map([[sent, received('1')]]), []).scans).toMatchObject([
      { key: 'k1', at: 1, problem, answer: { outcome: 'checking' } },
    ]);
  });

  test('a tube opens its box for itself and later scans, but not for earlier ones', () => {
    const list = ['LOOSE-1', 'LV-1', 'LV-2'].reduce((all, id, n) => scanned(all, id, n), EMPTY);
    const next = withAnswers(list, new Map([[list.scans[1], received('1')]]), [ID]);
    expect([next.boxId, ...next.scans.map(it => it.boxId)]).toEqual([ID, ID, ID, null]);
  });

  test('the count includes unsent scans, but no refused tube and no stranger', () => {
    const lines = linesOf(
      ['1', '2', '3', '4'].map(id => booking(id)),
      []
    );
    const scans = [
      { id: 'LV-1', answer: received('1') },
      { id: 'LV-2', answer: { outcome: 'failed' }, seen: tube('2') },
      { id: 'LV-3', answer: { outcome: 'refused', tube: tube('3') }, seen: tube('3') },
      { id: 'LV-8', answer: received('8', { boxId: `${ID}-0000000000000001` }) },
      { id: 'LV-9', answer: received('9', { boxId: null }) },
      { id: 'LV04', answer: { outcome: 'unknown' } },
    ];
    expect(progressOf(ID, lines, scans)).toMatchObject({
      done: 2,
      total: 4,
      toGo: [{ label: 'LV-3' }, { label: 'LV-4' }],
      undecided: [{ id: 'LV-3' }],
      strangers: [{ id: 'LV-9' }, { id: 'LV04' }],
    });
    expect(withLinesOffered(scans.at(-1), lines).answer.offers).toMatchObject([{ code: 'LV-4' }]);
  });

  test('a label that two lines share shows neither patient', () => {
    const lines = linesOf([booking('1'), booking('2', { code: 'LV-1' }), booking('3')], []);
    expect(['LV-1', 'LV-3'].map(code => lineWithLabel(lines, code)?.id)).toEqual([
      undefined,
      'booked-3',
    ]);
  });
});
