import { writeSegment } from '@/lib/feed/hl7/write';
import { readLabMessages } from '@/lib/feed/read-lab-messages';

export const PDF = Buffer.from(`%PDF-1.4\n${'1 0 obj\n<< /Wörds (?>~) >>\n'.repeat(12)}%%EOF\n`);
export const BASE64 = PDF.toString('base64');

const segment = (name, usual) => fields => writeSegment(name, { ...usual, ...fields });

export const msh = segment('MSH', {
  2: '^~\\&',
  3: 'LIS',
  4: 'MAIN',
  7: '20270108120000',
  9: 'ORU^R01',
  10: 'M1',
  11: 'P',
  12: '2.5.1',
});
export const pid = segment('PID', { 3: 'H77^^^^MR', 5: 'Rao^Mira', 7: '19920314', 8: 'F' });
export const orc = segment('ORC', { 1: 'RE', 3: 'LV-12' });
export const obr = segment('OBR', { 3: 'LV-12', 4: 'LYTES^Electrolytes', 25: 'F' });
export const obx = segment('OBX', { 2: 'NM', 3: 'K^Potassium', 5: '4.1', 6: 'mmol/L', 11: 'F' });
export const spm = segment('SPM', { 2: 'T-1' });
export const report = (data, fields = {}) =>
  obx({ 2: 'ED', 3: 'REP^Report', 5: `^AP^PDF^Base64^${data}`, 6: '', ...fields });

export const result = (...segments) => [msh(), pid(), ...segments].join('');
export const ofType = (type, ...segments) => [msh({ 9: type }), pid(), ...segments].join('');

const bytesOf = message =>
  Buffer.isBuffer(message)
    ? message
    : Buffer.from(typeof message === 'string' ? message : JSON.stringify(message));

export const readAll = (message, options?) => readLabMessages(bytesOf(message), options);

export async function read(message, options?) {
  const updates = await readAll(message, options);
  expect(updates).toHaveLength(1);
  return updates[0];
}

export const pdfsOf = ({ pdfs }) => pdfs.map(pdf => Buffer.from(pdf).toString('base64'));
export const statesOf = ({ tests }) => tests.map(it => `${it.code} ${it.state}`).join(', ');

export const concept = (code, display?) => ({ coding: [{ code, display }] });
export const to = reference => ({ reference });
const resource = (resourceType, usual) => fields => ({
  resourceType,
  id: '1',
  ...usual,
  ...fields,
});
const subject = to('Patient/1');

export const fhir = {
  bundle: (...resources) => ({
    resourceType: 'Bundle',
    entry: resources.map(it => ({ fullUrl: `urn:uuid:${it.resourceType}${it.id}`, resource: it })),
  }),
  patient: resource('Patient', {
    name: [{ family: 'Rao', given: ['Mira'] }],
    gender: 'female',
    birthDate: '1992-03-14',
  }),
  request: resource('ServiceRequest', {
    status: 'active',
    intent: 'order',
    subject,
    code: concept('LYTES', 'Electrolytes'),
  }),
  specimen: resource('Specimen', { subject, accessionIdentifier: { value: 'LV-12' } }),
  report: resource('DiagnosticReport', {
    status: 'final',
    subject,
    identifier: [{ value: 'R-9' }],
    code: concept('LYTES', 'Electrolytes'),
  }),
  observation: resource('Observation', {
    status: 'final',
    code: concept('K', 'Potassium'),
    valueQuantity: { value: 7.1, unit: 'mmol/L' },
    interpretation: [concept('HH')],
  }),
  document: resource('DocumentReference', {
    status: 'current',
    docStatus: 'final',
    subject,
    content: [{ attachment: { contentType: 'application/pdf', data: BASE64 } }],
  }),
};
