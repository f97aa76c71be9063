import fc from 'fast-check';

import { acknowledge } from '@/lib/feed/hl7/acknowledge';
import { splitMessages } from '@/lib/feed/split-messages';

import {
  BASE64,
  fhir,
  msh,
  obr,
  obx,
  orc,
  pdfsOf,
  pid,
  read,
  readAll,
  report,
  result,
  spm,
  to,
} from './messages';

const HL7 = result(orc(), obr({ 7: '202701080805' }), obx({ 8: 'HH' }), report(BASE64), spm());
const OBJECTS = [
  fhir.bundle(
    fhir.patient(),
    fhir.request(),
    fhir.specimen(),
    fhir.report({ result: [to('Observation/1')], basedOn: [to('ServiceRequest/1')] }),
    fhir.observation(),
    fhir.document()
  ),
  { code: 'LV-12', patient: { age: 34 }, tests: [{ code: 'K', critical: '7' }], pdf: BASE64 },
];

async function expectSoundReading(bytes) {
  const updates = await readAll(bytes);
  expect(updates.length).toBeGreaterThan(0);
  for (const { ids, tests, critical, pdfs, collectedAt } of updates) {
    expect([...ids, ...tests.map(it => it.code)]).not.toContain('');
    expect(collectedAt).not.toBeNaN();
    for (const { testCode } of critical) expect(tests.map(it => it.code)).toContain(testCode);
    for (const pdf of pdfs) expect(Buffer.from(pdf).toString()).toMatch(/%PDF-[^]*%%EOF/);
  }
  const answer = Buffer.from(acknowledge(bytes, 'accepted', { id: '1', at: 0 })).toString('latin1');
  expect(answer).toMatch(/^(MSH|BHS|FHS)[\r -\xff]+\r$/);
}

test('any bytes are read or set aside, and can be answered', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'MSH|^', 'BHS|^', '{', '\xff\xfe'),
      fc.uint8Array(),
      (head, rest) => expectSoundReading(Buffer.concat([Buffer.from(head, 'latin1'), rest]))
    )
  ));

test('so is a damaged HL7 message', () => {
  const inserted = fc.constantFrom(
    '',
    ...'|^~\\&\r\n\0\v\xff9',
    '\\X',
    '\rMSH|^',
    '\rOBR|',
    '\rSAC|'
  );
  const edits = fc.array(fc.tuple(fc.nat(HL7.length), fc.nat(12), inserted), { maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(edits, all => {
      const text = all.reduce(
        (it, [at, cut, put]) => it.slice(0, at) + put + it.slice(at + cut),
        HL7
      );
      return expectSoundReading(Buffer.from(text, 'latin1'));
    }),
    { numRuns: 600 }
  );
});

test('so is JSON with any value in any place', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...OBJECTS),
      fc.nat(110),
      fc.jsonValue(),
      (sent, place, odd) => {
        let n = 0;
        const text = JSON.stringify(sent, (_, value) => (n++ === place ? odd : value));
        return expectSoundReading(Buffer.from(text));
      }
    ),
    { numRuns: 600 }
  ));

test('a batch gives back its messages byte for byte', () => {
  const names = fc.array(fc.constantFrom('Rao', 'José', 'MSH', 'BTS'), { minLength: 1 });
  fc.assert(
    fc.property(names, fc.constantFrom('\r', '\n', '\r\n'), (all, end) => {
      const messages = all.map(name => (msh() + pid({ 5: name })).replaceAll('\r', end));
      const batch = Buffer.from(`BHS|^~\\&${end}${messages.join('')}BTS|${all.length}`);
      expect(splitMessages(batch).map(it => Buffer.from(it).toString())).toEqual(messages);
    })
  );
});

test('a PDF is whole wherever it is split, and never passes when cut short', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: BASE64.length - 8 }), async at => {
      const [head, tail] = [report(BASE64.slice(0, at)), report(BASE64.slice(at))];
      expect(pdfsOf(await read(result(obr(), head, tail)))).toEqual([BASE64]);
      const cut = await read(result(obr(), head));
      expect([cut.pdfs, cut.pdfProblems.length]).toEqual([[], 1]);
    })
  ));
