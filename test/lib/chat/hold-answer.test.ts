import { settleHold } from '@/lib/chat/hold-answer';
import { describeSample } from '@/lib/samples/describe';
import { remindOfProblem } from '@/lib/samples/follow-ups';
import { MINUTE } from '@/lib/time';
import { changed, MORNING, moved, newSample } from '@/test/support/sample';

const at = minutes => MORNING + minutes * MINUTE;
const held = moved(newSample(), 'hold', at(10));
const answer = {
  side: 'client',
  senderId: 'priya',
  sampleId: held.id,
  clientAccountId: held.clientAccountId,
  writtenAt: at(11),
  sentAt: at(12),
};
const answered = changed(held, settleHold(held, [answer]), at(12));

test('an answered hold says so, and no longer waits on the client', () => {
  expect(answered).toMatchObject({ status: 'on_hold', attention: null, hasProblem: true });
  expect(answered.timeline.at(-1)).toMatchObject({ kind: 'answer_hold', actorId: 'priya' });
  expect(describeSample(answered, at(13)).label).toBe('Answered');
  expect(settleHold(answered, [answer, answer])).toBeNull();
});

test.each([
  ['written before the hold', { writtenAt: at(9) }],
  ['sent before the hold, by a fast clock', { sentAt: at(9) }],
  ['from the laboratory', { side: 'support' }],
  ['from another account', { clientAccountId: 'a2' }],
  ['about another sample', { sampleId: 's2' }],
])('a message %s is no answer', (_, fields) => {
  expect(settleHold(held, [{ ...answer, ...fields }])).toBeNull();
});

test('the client is waited on again after an unsend, a second question or a second hold', () => {
  const waiting = [
    changed(answered, settleHold(answered, []), at(13)),
    changed(answered, remindOfProblem(answered, 'on_hold', at(13)), at(13)),
    moved(moved(answered, 'release', at(13)), 'hold', at(14)),
  ];
  for (const sample of waiting) {
    expect(sample).toMatchObject({ holdAnswered: false, attention: 'on_hold' });
  }
  expect(waiting.slice(1).map(sample => settleHold(sample, [answer]))).toEqual([null, null]);
});
