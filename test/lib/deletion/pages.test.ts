import fc from 'fast-check';

import { dataCopyPage } from '@/lib/deletion/data-copy';
import { receiptPage } from '@/lib/deletion/receipt';
import { html } from '@/lib/html';

const tagsOf = page => page.match(/<[^>]*>/g);

const copyWith = text =>
  dataCopyPage({
    now: 0,
    lab: { name: text, phone: text, email: text },
    profile: { displayName: text, email: text, role: 'client', notifyPrefs: {} },
    account: { name: text },
    records: {
      messages: [{ at: 0, body: text, sampleCode: text, file: text }],
      notifications: [{ at: 0, title: text, sampleCode: text }],
      quotes: [{ at: 0, recipientName: text, tests: [text], total: 720 }],
      bookings: [{ at: 0, code: text, state: 'booked' }],
      calls: [{ at: 0, durationSec: 0 }],
    },
  });

test('whatever people wrote stays text, and reads back as they wrote it', () => {
  const unit = fc.constantFrom('<', '>', '&', '"', "'", '</td>', '<script>', '&#60;', 'मीरा', ' ');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), text => {
      expect(tagsOf(copyWith(text))).toEqual(tagsOf(copyWith('plain')));
      expect(html`${text}`.text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(
        text
      );
    })
  );
});

test('a template keeps a zero, and drops what is absent', () => {
  expect(html`${[0, null, false, undefined, html`<br />`]}`.text).toBe('0<br />');
});

test('a receipt gives the dates, the admin and the counts, and not the user', () => {
  const request = {
    id: 'REF1',
    userId: 'the-user',
    via: 'phone',
    requestedAt: new Date(2027, 0, 8).getTime(),
    closedAt: new Date(2027, 0, 20, 15, 5).getTime(),
    dataCounts: {
      attachments: 23,
      notifications: 4120,
      messages: 1,
      quotes: 0,
      samples: 9,
      reports: 2,
    },
  };
  const page = receiptPage({ name: 'Demo Lab' }, request, 'Rohan Kulkarni');
  for (const fact of [
    'REF1',
    '>7 Feb 2027<',
    '20 Jan 2027, 3:05 pm',
    'Rohan Kulkarni',
    '23 photos and documents',
    '4,120 notifications',
    '>9 samples<',
    '>2 report PDFs<',
    '>1 chat entry<',
    '>8 Jan 2027<',
  ]) {
    expect(page).toContain(fact);
  }
  expect(page).not.toContain('the-user');
});
