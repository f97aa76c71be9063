import fc from 'fast-check';

import { acknowledge } from '@/lib/feed/hl7/acknowledge';
import { writeOrder } from '@/lib/feed/write-order';
import { newSample } from '@/test/support/sample';

import { msh, read } from './messages';

const at = Date.parse('2027-01-08T10:00Z');
const answer = (message, code = 'accepted', text?) =>
  Buffer.from(acknowledge(Buffer.from(message), code, { id: 'A1', at, text })).toString();

describe('an acknowledgement', () => {
  test('answers the sender, with its control id', () => {
    expect(answer(msh())).toBe(
      'MSH|^~\\&|||LIS|MAIN|20270108100000+0000||ACK^R01|A1|P|2.5.1\rMSA|AA|M1\r'
    );
  });

  test('is an accept acknowledgement where one is asked for', () => {
    expect(answer(msh({ 15: 'AL' }))).toContain('MSA|CA|M1');
    expect(answer(msh({ 15: 'NE', 16: 'AL' }), 'error')).toContain('MSA|AE|M1');
  });

  test('uses the sender’s separators, and keeps its own text within a field', () => {
    const sent = msh().replaceAll('|', '#');
    expect(answer(sent, 'rejected', 'No. #1\r')).toContain('MSA#AR#M1#No. \\F\\1\r');
  });

  test('answers a batch with a batch, and anything else too', () => {
    const batch = `FHS|^~\\&\rBHS|^~\\&\r${msh()}${msh({ 10: 'M2' })}BTS|2\rFTS|1`;
    expect(
      answer(batch)
        .match(/^(MSA.*|[FB]TS.*|\w{3})/gm)
        .join(' ')
    ).toBe('FHS BHS MSH MSA|AA|M1 MSH MSA|AA|M2 BTS|2 FTS|1');
    expect(answer('Hello', 'rejected')).toContain('MSA|AR\r');
  });
});

describe.each(['hl7', 'json'])('an order as %s', format => {
  const readBack = (sample, accountName = 'Lakeview', timeZone = 'Asia/Kolkata') =>
    read(writeOrder({ id: 'order-1', sample, accountName, at, timeZone })[format]);

  test('holds the whole requisition, but no cancelled test', async () => {
    const patient = {
      patientAge: '2 y 6 mo',
      patientSex: 'F',
      patientMobile: '+919876543210',
      referringDoctor: 'Dr Anil Bhat',
      hospitalNumber: 'H77',
      ward: 'ICU',
      urgent: true,
    };
    const sample = newSample(patient, [1, 2, 3]);
    sample.tests[1].state = 'cancelled';
    expect(await readBack(sample, 'Lakeview', 'America/St_Johns')).toMatchObject({
      controlId: 'order-1',
      sentAt: at,
      ids: ['LV-12'],
      patientName: 'Mira Rao',
      patient,
      collectedAt: sample.collectedAt,
      tests: ['T0', 'T2'].map(code => ({ code, state: 'ordered' })),
    });
  });

  test('keeps whatever a user typed as text', () => {
    const piece = fc.constantFrom(
      ...'|^~\\&#"aé',
      'मीरा',
      '""',
      '\\F\\',
      'a\rOBR|9',
      'a\x1c\va',
      'a b'
    );
    const typed = fc.string({ unit: piece, minLength: 1, maxLength: 6 });
    const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ');
    return fc.assert(
      fc.asyncProperty(typed, typed, typed, async (patientName, ward, client) => {
        const update = await readBack({ ...newSample(), patientName, ward }, client);
        expect(update).toMatchObject({ patientName: oneLine(patientName), patient: { ward } });
        expect([update.clientFields[0].value, update.tests.length]).toEqual([client, 2]);
      })
    );
  });
});
