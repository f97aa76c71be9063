import fc from 'fast-check';

import { corrected, describeArrival, supersedes, whenRequested } from '@/lib/deletion/arrival';
import { deletionRequestSchema } from '@/lib/deletion/deletion-request';
import { retainedData } from '@/lib/deletion/describe';
import { ownRequests, refusalEmail } from '@/lib/deletion/refusals';

const january = (day, ...clock) => new Date(2027, 0, day, ...clock).getTime();
const NOW = january(20);
const request = fields =>
  deletionRequestSchema.parse({
    id: 'r',
    userId: 'u',
    status: 'pending',
    requestedAt: january(8, 12, 30),
    ...fields,
  });
const byPhone = day => ({ via: 'phone', requestedAt: january(day) });

test('a time of day is shown only for a request made in the app', () => {
  expect(whenRequested(request(), NOW)).toBe('8 Jan, 12:30 pm');
  expect(whenRequested(byPhone(3), NOW)).toBe('3 Jan');
  expect(describeArrival(byPhone(3), NOW)).toBe('made by phone on 3 Jan, and due by 2 Feb');
});

test('only an earlier day takes the place of a request that is waiting', () => {
  expect([7, 8, 9].map(day => supersedes(byPhone(day), request()))).toEqual([true, false, false]);
  expect(supersedes(byPhone(7), request({ startedAt: 1 }))).toBe(false);
});

test('after any corrections the last one stands, unless the user had asked in the app by then', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 19 }), { minLength: 1 }), days => {
      const after = days.reduce(
        (it, day) => ({ ...it, ...corrected(it, byPhone(day)) }),
        request()
      );
      const inApp = { via: 'app', requestedAt: request().requestedAt };
      expect(after).toMatchObject(days.at(-1) < 8 ? byPhone(days.at(-1)) : inApp);
    })
  );
});

test('the last refusal is shown with its own reason, though it was dated before another', () => {
  const refused = (reason, day, closedAt) =>
    request({ ...byPhone(day), status: 'refused', reason, closedAt });
  const shown = ownRequests([refused('Old', 9, january(10)), refused('New', 2, january(12))]);
  expect(shown).toMatchObject({ request: { reason: 'New' }, earlierRefusals: [{ reason: 'Old' }] });
});

test('no other request hides a refusal', () => {
  const closed = fc.record({ requestedAt: fc.nat(), closedAt: fc.nat(), withdrawn: fc.boolean() });
  fc.assert(
    fc.property(fc.array(closed), fc.boolean(), (past, pending) => {
      const all = past.map(fields => request({ ...fields, status: 'refused' }));
      const shown = ownRequests(pending ? [...all, request()] : all);
      const refusals = all.filter(it => !it.withdrawn);
      expect(shown.unread).toEqual(refusals);
      for (const it of refusals) expect([shown.request, ...shown.earlierRefusals]).toContain(it);
    })
  );
});

test('a reason stays text in the email that passes it on', () => {
  const reason = 'A & B?&bcc=x@y.test #1';
  const link = new URL(refusalEmail(request({ reason }), 'tara@hill.test'));
  expect([link.pathname, ...link.searchParams.keys()]).toEqual([
    'tara@hill.test',
    'subject',
    'body',
  ]);
  expect(link.searchParams.get('body')).toContain(reason);
});

test.each([
  [2, '2 report PDFs'],
  [0, 'Reports'],
  [null, 'Any reports'],
])('nine samples with %s reports are not said to have nine', (reports, title) => {
  const lines = retainedData({ samples: 9, reports, messages: 0, quotes: 0 });
  expect(lines.slice(0, 2).map(line => line.title)).toEqual(['9 samples', title]);
});
