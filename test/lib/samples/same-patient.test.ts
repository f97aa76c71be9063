import { patientKeys, samePatient } from '@/lib/samples/same-patient';
import { DAY } from '@/lib/time';
import { MORNING, newSample } from '@/test/support/sample';

const MIRA = {
  patientName: 'Mira S. Rao',
  patientAge: '34',
  patientSex: 'F',
  patientMobile: '+919876543210',
  hospitalNumber: 'UH-4102',
};
const ALL = 'Same name, hospital number and mobile';

test.each([
  [{}, ALL],
  [{ patientName: 'Mrs RAO MIRA', hospitalNumber: 'uh 4102', patientSex: null }, ALL],
  [{ patientAge: '29', collectedAt: MORNING - 5 * 365 * DAY }, ALL],
  [{ hospitalNumber: 'UH-4120' }, 'Same name and mobile'],
  [{ patientMobile: null }, 'Same name and hospital number'],
  [{ patientName: 'Meera Rao', hospitalNumber: null }, 'Similar name, same mobile'],
  [{ patientMobile: '+919123456789', hospitalNumber: null }, null],
  [{ patientName: 'Rima Rao' }, null],
  [{ patientName: 'Mira' }, null],
  [{ patientName: 'Mira K. Rao' }, null],
  [{ patientName: 'B/O Mira Rao', patientAge: null }, null],
  [{ patientName: 'Baby of Mira Rao', patientAge: null }, null],
  [{ patientAge: '67' }, null],
  [{ patientAge: 'under a day' }, null],
  [{ patientSex: 'M' }, null],
  [{ clientAccountId: 'a2' }, null],
])('a sample that differs by %j: %s', (fields, reason) => {
  const [one, other] = [newSample(MIRA), newSample({ ...MIRA, ...fields })];
  expect([samePatient(one, other), samePatient(other, one)]).toEqual([reason, reason]);
});

test('a name alone, or with a stand-in for a number, links nothing', () => {
  const sample = newSample({ hospitalNumber: '000' });
  expect([samePatient(sample, sample), patientKeys(sample)]).toEqual([null, []]);
});
