import { randomBytes } from 'node:crypto';

import { DEMO_MENU } from '@/dev/demo/menu';
import { demoPatient } from '@/dev/demo/patients';
import { demoReport } from '@/dev/demo/report-pdf';
import { escapeText } from '@/lib/feed/hl7/escapes';
import { AGE_CODE } from '@/lib/feed/hl7/read-order';
import { hl7Time, writeSegment } from '@/lib/feed/hl7/write';
import { ageAndSex } from '@/lib/samples/patient';
import { MINUTE } from '@/lib/time';

/** Where the pretend lab system puts the tube's code and the client. */
export const FIELDS = { codeField: 'OBR-3', clientField: 'ORC-21' };

/** An invented sample from the client whose phone the demo shows. */
export const pretendSample = (n: number, client: string) => ({
  ...demoPatient(n),
  code: `LV-${250_000 + n}`,
  client,
  collectedAt: Date.now() - 5 * MINUTE,
  tests: ['CBC', 'LIP'].flatMap(code => DEMO_MENU.filter(test => test.code === code)),
});

type PretendSample = ReturnType<typeof pretendSample>;

export const printedReport = (sample: PretendSample) =>
  demoReport({
    ...sample,
    ageAndSex: ageAndSex(sample),
    doctor: sample.referringDoctor,
    testNames: sample.tests.map(({ name }) => name),
  });

/** MSH-9, ORC-1, ORC-5 and OBR-25. */
const NEWS = {
  ordered: ['ORM^O01', 'NW', '', ''],
  received: ['ORM^O01', 'SC', 'IP', 'I'],
  held: ['ORM^O01', 'HD', 'HD', 'I'],
  released: ['ORM^O01', 'RL', 'IP', 'I'],
  final: ['ORU^R01', 'RE', 'CM', 'F'],
};

const time = (at: number) => hl7Time(at, 'Asia/Kolkata');

/** An HL7 message about all of a sample's tests. */
export function labMessage(
  news: keyof typeof NEWS,
  sample: PretendSample,
  {
    at = Date.now(),
    receivedAt = at,
    pdf,
  }: { at?: number; receivedAt?: number; pdf?: Uint8Array } = {}
): string {
  const [type, control, status, result] = NEWS[news];
  const id = randomBytes(8).toString('hex');
  const head = [
    writeSegment('MSH', {
      2: '^~\\&',
      3: 'PRETEND',
      7: time(at),
      9: type,
      10: id,
      11: 'P',
      12: '2.5.1',
    }),
    writeSegment('PID', {
      5: sample.patientName.split(' ').reverse().join('^'),
      8: sample.patientSex ?? '',
      13: sample.patientMobile ?? '',
    }),
  ];
  const orders = sample.tests.flatMap((test, n) => [
    writeSegment('ORC', { 1: control, 5: status, 21: escapeText(sample.client) }),
    writeSegment('OBR', {
      1: n + 1,
      3: sample.code,
      4: `${test.code}^${escapeText(test.name)}`,
      7: time(sample.collectedAt),
      14: news === 'ordered' ? '' : time(receivedAt),
      16: `^${sample.referringDoctor ?? ''}`,
      25: result,
    }),
    news === 'ordered' ? `OBX|1|NM|${AGE_CODE}^Age^LN||${sample.patientAge}|a\r` : '',
  ]);
  const base64 = pdf && Buffer.from(pdf).toString('base64');
  const report = base64 ? `OBX|1|ED|PDF^Report||^application^pdf^Base64^${base64}||||||F\r` : '';
  return [...head, ...orders, report].join('');
}
