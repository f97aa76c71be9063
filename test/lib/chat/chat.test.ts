import fc from 'fast-check';
import { find } from 'linkifyjs';

import { attachmentName, checkIsTable } from '@/lib/chat/attachment-name';
import { isInSight } from '@/lib/chat/in-sight';
import { textRuns } from '@/lib/chat/links';
import { previewOf } from '@/lib/chat/preview';
import { transcript } from '@/lib/chat/transcript';
import { MIME } from '@/lib/media/file-types';
import { DAY } from '@/lib/time';

describe('links', () => {
  const linksIn = text => textRuns(text).flatMap(run => run.href ?? []);

  test.each([
    ['See example.com/rates.', ['https://example.com/rates']],
    ['(https://example.com/9876543210)', ['https://example.com/9876543210']],
    ['Write to desk@example.com', ['mailto:desk@example.com']],
    ['Ring 98765 43210 or 080-5550-0100.', ['tel:9876543210', 'tel:08055500100']],
    ['+91 98765 43210 2 tubes', ['tel:+919876543210']],
    ['Mob.9876543210/9876543211', ['tel:9876543210', 'tel:9876543211']],
    ['+971 50 123 4567', ['tel:+971501234567']],
    ['LV-9876543210 and 987654321012 on 08-01-2027 10:30, Hb 9.8', []],
    ['javascript:alert(1) file:///etc/hosts intent://scan', []],
  ])('%s', (text, links) => expect(linksIn(text)).toEqual(links));

  test('no text is lost or added', () => {
    const word = fc.oneof(fc.string(), fc.webUrl(), fc.constant('98765 43210'));
    fc.assert(
      fc.property(fc.array(word), words => {
        const runs = textRuns(words.join(' '));
        expect(runs.map(run => run.text).join('')).toBe(words.join(' '));
      })
    );
  });

  test('no link that linkify knows is passed over', () => {
    const piece = fc.constantFrom(
      ...'lab 12 . : / @ com भारत http:// mailto: localhost'.split(' '),
      ' '
    );
    fc.assert(
      fc.property(fc.array(piece), pieces => {
        const known = find(pieces.join(''), { defaultProtocol: 'https' }).map(link => link.href);
        const isSafe = href => /^(https?|mailto):/.test(href);
        expect(linksIn(pieces.join('')).filter(isSafe)).toEqual(known.filter(isSafe));
      }),
      { numRuns: 2000 }
    );
  });
});

describe('an attachment’s name', () => {
  test.each([
    ['Mira Rao.PDF', 'pdf', 'Mira Rao.pdf'],
    ['DOC-20270108-0004', 'docx', 'DOC-20270108-0004.docx'],
    ['rates.xls', 'csv', 'rates.csv'],
    ['camp 8.1.2027', 'csv', 'camp 8.1.2027.csv'],
    ['setup.apk', 'pdf', 'setup.apk.pdf'],
    ['a\n\u202eb.pdf', 'pdf', 'ab.pdf'],
    ['.pdf', 'pdf', 'Attachment.pdf'],
    ['🧪'.repeat(200), 'pdf', `${'🧪'.repeat(120)}.pdf`],
  ])('ends as its content says (%#)', (picked, type, name) => {
    expect(attachmentName(picked, MIME[type])).toBe(name);
  });

  const TABLE = 'Name,Tests\r\nMira,"LIP, A1C"\r\n';

  test.each([
    ['notes.txt', TABLE],
    ['app.config', TABLE],
    ['main.c', TABLE],
    ['README', 'Bring the forms.'],
    ['letter', 'Hello, Anita\nThanks, Priya'],
    ['settings', '{"a":1,"b":2}\n{"a":1,"b":2}'],
  ])('the text file %s is not passed off as a CSV', (name, text) => {
    expect(() => checkIsTable(name, Buffer.from(text))).toThrow(`${name} is plain text`);
  });

  test.each([
    ['codes.CSV', 'LV-1\nLV-2'],
    ['rates.xls', 'Test\tRate\nLIP\t500'],
    ['DOC-20270108-0004', TABLE],
    ['camp 8.1.2027', TABLE],
  ])('%s is a table', (name, text) => {
    expect(() => checkIsTable(name, Buffer.from(text))).not.toThrow();
  });
});

test.each([
  ['whole', 100.3, 77.1, true],
  ['with only its time cut off', 640, 77, true],
  ['with one line showing', 670, 77, false],
  ['above the view', 20, 77, false],
  ['taller than the view', -500, 2000, true],
  ['with no size', 300, 0, false],
])('a message %s is in sight, or not', (_, top, height, inSight) => {
  expect(isInSight({ top, height }, { top: 100, height: 600 })).toBe(inSight);
});

test('a preview is one short line, and never half a character', () => {
  const photo = { sampleCode: 'LV-1', attachmentKind: 'image', attachment: { name: 'a.jpg' } };
  expect(previewOf({ ...photo, body: 'The\n\nform' })).toBe('LV-1 · Photo · The form');
  expect(previewOf({ body: `a${'🧪'.repeat(500)}` })).toBe(`a${'🧪'.repeat(139)}`);
});

describe('a transcript', () => {
  const message = (id, senderId, day, readAt = null) => ({
    id,
    senderId,
    sentAt: day * DAY,
    readAt,
  });
  const parts = { queued: [], complete: true, firstUnreadId: null };

  test('shows each message once, with its state and headings', () => {
    const [a, b, c, d, e] = [
      message('a', 'priya', 1, 5),
      message('b', 'anita', 1),
      message('c', 'priya', 2),
      message('d', 'priya', 2),
      message('e', 'priya', 2),
    ];
    const queued = [c, d, e].map(payload => ({ payload, failure: payload === d ? 'No' : null }));
    const lines = transcript({ ...parts, stored: [c, b, a], queued, firstUnreadId: 'b' });
    const where = flag => lines.flatMap(line => (line[flag] ? line.message.id : [])).join('');
    expect(lines.map(line => line.delivery)).toEqual(['read', 'sent', 'sent', 'failed', 'pending']);
    expect(['startsDay', 'startsUnread', 'startsRun'].map(where)).toEqual(['ac', 'b', 'abc']);
  });

  test('an earlier page changes no row below the oldest', () => {
    const said = fc.array(fc.tuple(fc.constantFrom('priya', 'anita'), fc.nat(2)), { minLength: 2 });
    fc.assert(
      fc.property(said, fc.nat(), (rows, cut) => {
        const stored = rows.map(([sender, day], index) => message(String(index), sender, day));
        const page = stored.slice(0, 2 + (cut % (stored.length - 1)));
        const shown = transcript({ ...parts, stored: page, complete: false }).slice(1);
        expect(transcript({ ...parts, stored }).slice(-shown.length)).toEqual(shown);
      })
    );
  });
});
