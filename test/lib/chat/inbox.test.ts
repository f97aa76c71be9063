import fc from 'fast-check';

import { createChatBanner } from '@/lib/chat/banner';
import {
  HANDLER_MOVES,
  handlerAt,
  handTo,
  LAPSE,
  moveHandler,
  presenceOn,
} from '@/lib/chat/handler';
import { answersUpTo } from '@/lib/chat/sides';
import { markedDoneBy, threadSchema } from '@/lib/chat/thread';
import { noticeAt } from '@/lib/laboratory/notice';
import { HOUR, MINUTE } from '@/lib/time';

const NONE = { count: 0, firstAt: null };
const WAITING = threadSchema.parse({
  id: 'a1',
  clientAccountId: 'a1',
  preview: 'Is fasting needed?',
  lastSenderId: 'priya',
  lastAt: 1,
  unread: { client: NONE, support: NONE },
  askedAt: 1,
  updatedAt: 1,
});

const after = (thread, ...move) => ({ ...thread, ...moveHandler(thread, ...move) });

test('a handler is replying until the reply comes, and keeps the thread until it lapses', () => {
  const taken = after(WAITING, 'reply', 'anita', 10);
  expect(presenceOn(taken, null, 20)).toEqual({ userId: 'anita', doing: 'replying' });
  expect(presenceOn({ ...taken, repliedAt: 15 }, null, 20).doing).toBe('handling');
  expect(presenceOn(taken, 'rohan', 20)).toEqual({ userId: 'rohan', doing: 'calling' });
  expect(presenceOn(taken, null, 10 + LAPSE)).toBeNull();
  expect(after(taken, 'reply', 'rohan', 9 + LAPSE).handlerId).toBe('anita');
  expect(after(taken, 'reply', 'rohan', 10 + LAPSE).handlerId).toBe('rohan');
});

test('a thread that was handed on stays for an hour, though its reply is abandoned', () => {
  const handed = { ...WAITING, ...handTo(WAITING, 'rohan', 'anita', 0) };
  const abandoned = after(handed, 'reply', 'rohan', MINUTE);
  expect(presenceOn(abandoned, null, HOUR - 1)).toEqual({ userId: 'rohan', doing: 'handling' });
  expect(presenceOn(abandoned, null, HOUR)).toBeNull();
  expect(after(handed, 'overrule', 'anita', 1)).toMatchObject({ handedBy: null, handedAt: null });
});

test('only overruling takes a colleague’s thread, and a repeated move writes nothing', () => {
  const step = fc.tuple(
    fc.constantFrom(...HANDLER_MOVES, 'call'),
    fc.constantFrom('anita', 'rohan', 'asha'),
    fc.integer({ min: 1, max: LAPSE })
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30 }), steps => {
      let [thread, now] = [WAITING, 0];
      for (const [move, user, wait] of steps) {
        const holder = handlerAt(thread, (now += wait));
        const next = after(thread, move, user, now);
        if (holder && holder !== user && move !== 'overrule') expect(next).toEqual(thread);
        if (move !== 'call') expect(moveHandler(next, move, user, now)).toBeNull();
        expect(handlerAt(next, now + LAPSE)).toBeNull();
        thread = next;
      }
    })
  );
});

test('a thread reads as marked done only until more is said', () => {
  const done = { ...WAITING, askedAt: null, doneUpTo: 1, done: { by: 'anita', before: 0 } };
  expect([done, { ...done, lastAt: 2 }, WAITING].map(markedDoneBy)).toEqual(['anita', null, null]);
});

test('twelve clients share one banner, which names them and starts afresh once it has gone', () => {
  let showing = false;
  const bannerFor = createChatBanner(() => showing);
  const from = (n, kind = 'message') =>
    bannerFor({ id: `n${n}`, link: `/thread/${n}` }, { accountId: `${n}`, kind }, `Clinic ${n}`);

  const first = from(1);
  expect(first).toMatchObject({ title: 'New message from Clinic 1', link: '/thread/1' });
  showing = true;
  for (let n = 1; n < 12; n++) from(n);
  expect(from(13, 'handed')).toMatchObject({
    id: 'n13',
    title: 'You were handed the chat with Clinic 13',
  });
  expect(from(12)).toEqual({
    id: first.id,
    title: 'New in the chats of 12 clients',
    body: 'Clinic 12, Clinic 11 and 10 more',
    link: '/staff/inbox',
  });
  showing = false;
  expect(from(2, 'call').title).toBe('Missed call from Clinic 2');
});

test('the laboratory’s notice shows until its end', () => {
  const notice = { text: 'Closed on Monday', endsAt: 10 };
  expect([9, 10].map(now => noticeAt(notice, now))).toEqual([notice, null]);
  expect(noticeAt({ ...notice, text: '' }, 9)).toBeNull();
});

test.each([
  ['what its writer had seen', { seenUpTo: 10, writtenAt: 20 }, 10],
  ['nothing, if its writer had seen nothing', { seenUpTo: 0, writtenAt: 20 }, 0],
  ['what came before it was written, if 1.1.0 left it unsent', { writtenAt: 20 }, 20],
  ['nothing after it, though the phone’s clock ran ahead', { writtenAt: 99 }, 30],
])('a reply answers %s', (_, fields, upTo) => {
  expect(answersUpTo({ seenUpTo: null, sentAt: 30, ...fields })).toBe(upTo);
});
