import { addSource } from '@/dev/lab/feed';
import { reportFor } from '@/dev/lab/samples';
import { takeIn } from '@/functions/feed/intake';
import { runFor } from '@/functions/feed/run';
import type { Sample } from '@/lib/samples/sample';

import type { DemoPeople } from './people';

/** A lab system with a question about a test, one about a patient and one about a client. */
export async function seedFeed({ admin, hospital }: DemoPeople, inLab: Sample) {
  const { id } = await addSource({}, admin);
  const order = (code: string, name: string, age: string, sex: string) => ({
    ...{ code, status: 'received', client: hospital.name, patient: { name, age, sex } },
    tests: ['CBC', { code: 'VITD25', name: '25-OH Vit D' }],
  });
  const stranger = { patientName: 'Dev Malhotra', patientAge: '52', patientSex: 'M' as const };
  const tests = inLab.testCodes.slice(0, 1);
  const pdf = Buffer.from(await reportFor({ ...inLab, ...stranger }, tests)).toString('base64');
  const messages = [
    { code: inLab.code, patient: inLab.patientName, tests },
    order('CH-88101', 'Nandini Bose', '41', 'F'),
    order('CH-88102', 'Harish Gowda', '63', 'M'),
    { code: inLab.code, patient: { name: stranger.patientName, age: '52', sex: 'M' }, tests, pdf },
    { ...order('NS-88103', 'Sana Mirza', '29', 'F'), client: 'NORTH2', tests: ['TFT'] },
  ];
  await takeIn(
    await runFor(id),
    messages.map(it => ({ kind: 'message', bytes: Buffer.from(JSON.stringify(it)) }))
  );
}
