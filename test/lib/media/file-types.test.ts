import fc from 'fast-check';
import { zipSync } from 'fflate';

import { AppError } from '@/lib/errors';
import { checkFile, checkSize, MIME } from '@/lib/media/file-types';
import { partNumbers, partRange } from '@/lib/media/parts';
import { workbook } from '@/test/lib/tables/files';

const raw = text => Buffer.from(text, 'latin1');
const zipOf = (...names) =>
  zipSync(Object.fromEntries(names.map(name => [name, new Uint8Array(raw('%PDF-'))])), {
    level: 0,
  });

/** Office's old container, with one stream in its directory. */
function compound(stream) {
  const bytes = Buffer.alloc(2048);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  const entry = 1024 + 128;
  bytes[entry + 64] = bytes.write(stream, entry, 'utf16le') + 2;
  bytes[entry + 66] = 2;
  return bytes;
}

test.each([
  ['pdf', raw('%PDF-1.4')],
  ['pdf', raw('\xef\xbb\xbf\r\n%PDF-1.4')],
  ['pdf', raw('Content-Type: application/pdf\n\n%PDF-1.4\n1 0 obj')],
  ['csv', raw('File,Starts with\na.pdf,%PDF-1.4\n')],
  ['csv', raw('%PDF-1.4,a.pdf\n')],
  ['csv', raw('BMI,ID3\n22,1')],
  ['jpg', raw('\xff\xd8\xff\xe1')],
  ['png', raw('\x89PNG\r\n\x1a\n')],
  ['docx', zipOf('[Content_Types].xml', 'word/document.xml', 'word/embeddings/sheet.xlsx')],
  ['docx', zipOf('word/document2.xml')],
  ['xlsx', workbook({ Camp: [['Patient']] })],
  ['doc', compound('WordDocument')],
  ['xls', compound('Workbook')],
  ['csv', Buffer.from('\ufeffनाम;उम्र\r\nमीरा;34\r\n')],
  ['csv', Buffer.from('\ufeffName\tAge', 'utf16le')],
  ['csv', raw('MZ-1001,Ren\xe9e\r\x1a')],
])('knows a %s by its content', async (type, bytes) => {
  expect(checkFile('chat', await bytes, 'file.bin')).toBe(MIME[type]);
});

test.each([
  [zipOf('report.pdf'), 'a.pdf is a ZIP archive. Unpack it and send the files inside.'],
  [raw('Rar!\x1a\x07\0%PDF-1.4\n1 0 obj'), 'a.pdf is an archive. Unpack it'],
  [raw('MZ\x90\0'), 'a.pdf is a program, not a photo or a PDF, Word, Excel or CSV file.'],
  [raw('<!DOCTYPE html>'), 'a.pdf is a web page or XML file. Open it and print it to a PDF.'],
  [raw('\0\0\0\x18ftypmp42'), 'a.pdf is a sound or video recording, not a photo'],
  [raw('\0\0\0\x18ftypheic'), 'a.pdf is a picture of another format. Save it as a JPEG'],
  [compound('PowerPoint Document'), 'a.pdf is a PowerPoint presentation. Open it and save it as'],
  [zipOf('ppt/presentation.xml'), 'a.pdf is a PowerPoint presentation. Open it and save it as'],
  [zipOf('content.xml', 'META-INF/manifest.xml'), 'a.pdf is an OpenDocument file. Open it and'],
  [zipOf('Index/Document.iwa'), 'a.pdf is a Pages, Numbers or Keynote file.'],
  [zipOf('xl/workbook.bin'), 'a.pdf is a binary Excel workbook.'],
  [zipOf('xl/workbook.xml', 'xl/vbaProject.bin'), 'a.pdf is an Office file with macros.'],
  [raw('{\\rtf1\\ansi'), 'a.pdf is a Rich Text document.'],
  [zipOf('word/document.xml').subarray(0, 60), 'a.pdf is not a photo'],
  [compound('EncryptedPackage'), 'a.pdf has a password.'],
  [raw(''), 'a.pdf is empty.'],
])('refuses another kind of file, and names it (%#)', (bytes, message) => {
  expect(() => checkFile('chat', bytes, 'a.pdf')).toThrow(message);
});

test.each([
  raw('<html><table><tr><td>%PDF-1.4'),
  raw('\xef\xbb\xbf<?xml version="1.0"?><Workbook>'),
  raw('MIME-Version: 1.0\nContent-Type: multipart/related'),
  Buffer.from('\ufeff\r\n<table>', 'utf16le'),
])('says how to save a table that a billing system exported as .xls (%#)', bytes => {
  expect(() => checkFile('chat', bytes, 'Bills.xls')).toThrow(
    'Bills.xls is an HTML or XML table under a spreadsheet’s name. Open it in Excel and save it as'
  );
});

test('a report must be a PDF, and a letterhead a picture', () => {
  expect(() => checkFile('report', raw('\xff\xd8\xff'), 'a')).toThrow('a is a picture, not a PDF.');
  expect(() => checkFile('report', raw('a,b'), 'a')).toThrow('a is not a PDF.');
  expect(() => checkFile('letterhead', raw('%PDF-'), 'a')).toThrow('a is not a PNG or JPEG');
});

test('a file may reach its limit, and one byte more never reads as within it', () => {
  checkSize({ size: 20 * 2 ** 20, mime: MIME.pdf });
  expect(() => checkSize({ size: 10 * 2 ** 20 + 1, mime: 'image/heic' }, 'a')).toThrow(
    'a is 10.1 MB. Images can be up to 10 MB.'
  );
});

test('any bytes get a type or a refusal in words', () => {
  const start = fc.constantFrom('', 'PK\x03\x04', '\xd0\xcf\x11\xe0');
  const outcome = bytes => {
    try {
      return Object.values(MIME).includes(checkFile('chat', bytes));
    } catch (error) {
      return error instanceof AppError;
    }
  };
  fc.assert(
    fc.property(start, fc.uint8Array({ maxLength: 600, size: 'max' }), (head, rest) =>
      outcome(Buffer.concat([raw(head), rest]))
    )
  );
});

test('parts cover a file exactly, and each fits a Firestore document', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20 * 2 ** 20 }), size => {
      const ranges = partNumbers(size).map(part => partRange(size, part));
      expect([...ranges.map(([start]) => start), size]).toEqual([
        0,
        ...ranges.map(([, end]) => end),
      ]);
      expect(ranges.every(([start, end]) => end > start && end - start < 1e6)).toBe(true);
    })
  );
});
