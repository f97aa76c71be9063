import * as fc from 'fast-check';

import { recordHandover } from '@/lib/reports/changes';
import {
  droppedOut,
  NEW_QUEUE,
  partsLeft,
  turnsThatAre,
  withDue,
  withProgress,
  withState,
} from '@/lib/reports/send-queue';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';
import '@/test/support/seeded-properties';

const MOBILE = '+919876543210';
const REPORTS = [...'abcde'].map(id =>
  published(moved(newSample({ id, code: id, patientMobile: MOBILE }), 'receive'))
);
const [a, b, c] = REPORTS;

const due = (queue, ...samples) => withDue(queue, samples, true, []);
const states = ({ turns }) => turns.map(it => `${it.sample.id} ${it.state}`).join(', ');
const progress = ({ id }, state) => ({
  sampleId: id,
  mobile: MOBILE,
  versions: [1],
  state,
});
const current = queue => turnsThatAre(queue, 'waiting')[0];
const skip = queue => withState(queue, turn => turn === current(queue), 'left');

test('an arrival joins at the end, and a later report that is no longer due drops out', () => {
  const queue = due(due(NEW_QUEUE, a, b), c, a);
  expect(states(queue)).toBe('a waiting, b gone, c waiting');
  expect(droppedOut(queue)).toEqual([b]);
});

test('a sent report does not come again while the server has yet to hear of it', () => {
  expect(states(due(withProgress(due(NEW_QUEUE, a, b), progress(a, 'sent')), a, b))).toBe(
    'a sent, b waiting'
  );
  expect(states(withDue(NEW_QUEUE, [a, b], true, [progress(a, 'unconfirmed')]))).toBe(
    'a unconfirmed, b waiting'
  );
});

test.each([
  ['report', published(a)],
  ['number', { ...a, patientMobile: '+919876500000' }],
])('a corrected %s is sent anew', (_, corrected) => {
  const sent = progress(a, 'sent');
  const queue = withDue(withProgress(due(NEW_QUEUE, a, b), sent), [corrected, b], true, [sent]);
  expect(states(queue)).toBe('a sent, b waiting, a waiting');
  expect(droppedOut(due(due(NEW_QUEUE, b, a), b, corrected))).toEqual([]);
});

test.each([
  ['unconfirmed', { code: 'a2' }],
  ['sent', { patientName: 'Mira S Rao' }],
])('a report that is %s counts once after the correction %j', (state, correction) => {
  const known = progress(a, state);
  const before = withProgress(due(NEW_QUEUE, a, b), known);
  const queue = withDue(before, [{ ...a, ...correction }, b], true, [known]);
  expect(states(queue)).toBe(`b waiting, a ${state}`);
});

describe('a report in parts', () => {
  const first = published(moved(newSample({ id: 'p', patientMobile: MOBILE }), 'receive'), null, {
    testCodes: ['T0'],
  });
  const both = published(first, null, { testCodes: ['T1'] });
  const went = (version, state) => ({ ...progress(both, state), versions: [version] });
  const toGo = queue => partsLeft(current(queue)).map(part => part.version);

  test('keeps its turn until every part has gone, and takes back one that did not', () => {
    const half = withProgress(due(NEW_QUEUE, both), went(1, 'unconfirmed'));
    expect(toGo(half)).toEqual([2]);
    const all = withProgress(half, went(2, 'sent'));
    expect(states(all)).toBe('p unconfirmed');
    expect(states(withProgress(all, went(1, 'sent')))).toBe('p sent');
    expect(toGo(withState(withProgress(all, went(1, 'left')), () => true, 'waiting'))).toEqual([1]);
  });

  test('offers no part that this phone or a colleague has already sent', () => {
    expect(toGo(withDue(NEW_QUEUE, [both], true, [went(1, 'sent')]))).toEqual([2]);
    expect(states(withDue(NEW_QUEUE, [both], true, [went(1, 'sent'), went(2, 'sent')]))).toBe(
      'p sent'
    );
    const act = { kind: 'by_hand', actorId: 'u', at: MORNING };
    const given = changed(both, recordHandover(both, act, [{ version: 2 }]));
    expect(toGo(due(due(NEW_QUEUE, both), given))).toEqual([1]);
  });
});

test('it ends only after the last page, and a late arrival is then listed as left', () => {
  const skipped = skip(withDue(NEW_QUEUE, [a], false, []));
  expect(withDue(skipped, [a], false, []).finished).toBe(false);
  expect(states(due(skipped, a, b))).toBe('a left, b waiting');
  expect(states(due(due(skipped, a), a, b))).toBe('a left, b left');
  expect(states(due(due(NEW_QUEUE), a))).toBe('a waiting');
});

test('whatever others do, the patient on screen stays, and each due report has one turn', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.shuffledSubarray(REPORTS), fc.boolean())), steps => {
      let queue = NEW_QUEUE;
      for (const [samples, skips] of steps) {
        const before = current(queue);
        queue = due(queue, ...samples);
        if (before) expect(current(queue)).toBe(before);
        for (const sample of samples) {
          expect(
            queue.turns.filter(it => it.sample === sample && it.state !== 'gone')
          ).toHaveLength(1);
        }
        if (skips) queue = skip(queue);
      }
    })
  );
});
