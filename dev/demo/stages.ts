import { randomUUID } from 'node:crypto';

import type { Step, Story } from '@/dev/lab/samples';
import type { Profile } from '@/lib/people/profile';
import { dropTests } from '@/lib/samples/drop-tests';
import { addTests } from '@/lib/samples/order-changes';
import { orderTest } from '@/lib/samples/ordered-test';
import { askFor } from '@/lib/samples/requests';
import { HOUR } from '@/lib/time';

import { DEMO_MENU } from './menu';

export const hoursAgo = (hours: number) => Math.round(Date.now() - hours * HOUR);

const CANCEL: Step = {
  do: (sample, at) =>
    dropTests(
      sample,
      sample.tests,
      'cancelled',
      { reason: 'Registered by mistake', note: null },
      at
    ),
};

const ordered = (code: string) => DEMO_MENU.filter(test => test.code === code).map(orderTest);

const add = (code: string): Step => ({
  do: (sample, at) => addTests(sample, ordered(code), at),
  after: 150,
});

const askToAdd = (code: string, { id }: Profile): Step => ({
  do: (sample, askedAt) =>
    askFor(sample, {
      id: randomUUID(),
      kind: 'add',
      tests: ordered(code),
      note: null,
      askedBy: id,
      askedAt,
    }),
  after: 70,
  actorId: id,
});

/** A morning's samples whose tests are at different stages. */
export function stages(client: Profile): Story[] {
  const patient = (number: number, name: string, age: number, sex: 'F' | 'M', hours: number) => ({
    clientAccountId: client.clientAccountId ?? '',
    code: `LV-${number}`,
    patientName: name,
    patientAge: String(age),
    patientSex: sex,
    patientMobile: `+919876${number}`,
    collectedAt: hoursAgo(hours),
  });
  return [
    {
      ...patient(240185, 'Ramesh Kumar', 61, 'M', 3.9),
      referringDoctor: 'Dr S. Bhat',
      testCodes: ['CBC', 'CS-P', 'HP-L', 'K'],
      steps: [
        { do: 'receive', after: 70 },
        { do: 'reject', after: 20, testCodes: ['K'] },
        { do: 'publish', after: 90, testCodes: ['CS-P'], preliminary: true },
        { do: 'publish', after: 50, testCodes: ['CBC'] },
      ],
    },
    {
      ...patient(240184, 'Kavya Iyer', 45, 'F', 4.6),
      testCodes: ['TFT'],
      steps: [
        { do: 'receive', after: 60 },
        { do: 'publish', after: 130 },
        { do: 'send', after: 15, actorId: client.id },
      ],
    },
    {
      ...patient(240186, 'Nandini Bose', 41, 'F', 5.2),
      testCodes: ['A1C', 'VITD'],
      steps: [{ do: 'receive', after: 32 }],
    },
    {
      ...patient(240189, 'Dev Malhotra', 52, 'M', 5.3),
      testCodes: ['LFT'],
      steps: [{ do: 'receive', after: 80 }, add('CRP'), askToAdd('VITD', client)],
    },
    { ...patient(240187, 'Yusuf Ansari', 14, 'M', 5.4), testCodes: ['CRP'], steps: [CANCEL] },
    {
      ...patient(240188, 'Leela Pillai', 72, 'F', 5.7),
      testCodes: ['LFT', 'RFT'],
      steps: [
        { do: 'receive', after: 60 },
        { do: 'publish', after: 150, testCodes: ['LFT'] },
        { do: 'send', after: 10, actorId: client.id },
        { do: 'publish', after: 40, testCodes: ['RFT'] },
        { do: 'withdraw', after: 25 },
      ],
    },
  ];
}
