import { pickBy } from 'es-toolkit/object/pickBy';

import type { Sample } from '@/lib/samples/sample';

import { escapeText } from './hl7/escapes';
import { AGE_CODE } from './hl7/read-order';
import { hl7Time, writeSegment } from './hl7/write';
import { writeTime } from './reading/times';

interface Order {
  id: string;
  sample: Sample;
  accountName: string;
  at: number;
  timeZone: string;
}

/** A field from its components, each of which stays text. */
const field = (...components: (string | null)[]) =>
  components.map(text => escapeText(text ?? '')).join('^');

const labelOf = (sample: Sample) => sample.tubeLabel ?? sample.code;
const wantedTests = ({ tests }: Sample) =>
  tests.filter(({ state }) => state !== 'rejected' && state !== 'cancelled');

function inHl7({ id, sample, accountName, at, timeZone }: Order): string {
  const { patientAge, hospitalNumber, patientMobile, referringDoctor, ward } = sample;
  const [now, collected] = [hl7Time(at, timeZone), hl7Time(sample.collectedAt, timeZone)];
  const code = field(labelOf(sample));
  const doctor = referringDoctor ? field('', referringDoctor) : '';
  // Vialine keeps a name whole, and HL7 wants a family name.
  const names = sample.patientName.split(' ');

  const head = [
    writeSegment('MSH', {
      2: '^~\\&',
      3: 'Vialine',
      4: field(accountName),
      7: now,
      9: 'OML^O21^OML_O21',
      10: field(id),
      11: 'P',
      12: '2.5.1',
      18: 'UNICODE UTF-8',
    }),
    writeSegment('PID', {
      1: 1,
      3: hospitalNumber ? field(hospitalNumber, '', '', accountName, 'MR') : `${code}^^^Vialine^PI`,
      5: field(names.at(-1) ?? '', names.slice(0, -1).join(' ')),
      8: sample.patientSex ?? 'U',
      13: patientMobile ? field(patientMobile, 'PRN', 'CP') : '',
    }),
    writeSegment('PV1', { 1: 1, 2: 'U', 3: field(ward) }),
  ];
  const orders = wantedTests(sample).flatMap((test, n) => [
    writeSegment('ORC', {
      1: 'NW',
      2: code,
      4: code,
      9: now,
      12: doctor,
      21: `${field(accountName)}^^^^^^^^^${field(sample.clientAccountId)}`,
    }),
    writeSegment('TQ1', { 1: 1, 9: sample.urgent ? 'S' : 'R' }),
    writeSegment('OBR', {
      1: n + 1,
      2: code,
      4: field(test.code, test.name, 'L'),
      7: collected,
      16: doctor,
    }),
    patientAge
      ? writeSegment('OBX', {
          1: 1,
          2: 'ST',
          3: `${AGE_CODE}^Age^LN`,
          5: field(patientAge),
          11: 'O',
        })
      : '',
    writeSegment('SPM', { 1: 1, 2: code, 4: field('', test.sampleType), 17: collected }),
  ]);
  return [...head, ...orders].join('');
}

function inJson({ id, sample, accountName, at, timeZone }: Order): Record<string, unknown> {
  const given = (fields: Record<string, unknown>) => pickBy(fields, it => (it ?? null) !== null);
  return given({
    id,
    sentAt: writeTime(at, timeZone),
    code: labelOf(sample),
    client: accountName,
    status: 'ordered',
    patient: given({
      name: sample.patientName,
      age: sample.patientAge,
      sex: sample.patientSex,
      mobile: sample.patientMobile,
      hospitalNumber: sample.hospitalNumber,
      ward: sample.ward,
    }),
    doctor: sample.referringDoctor,
    urgent: sample.urgent,
    collectedAt: writeTime(sample.collectedAt, timeZone),
    tests: wantedTests(sample).map(({ code, name }) => ({ code, name })),
  });
}

/** A sample as an order for the laboratory's system: an HL7 OML^O21, and the JSON that the feed reads. */
export const writeOrder = (order: Order) => ({ hl7: inHl7(order), json: inJson(order) });
