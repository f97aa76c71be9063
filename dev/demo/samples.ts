import { randomUUID } from 'node:crypto';

import { addSample, addSamples, transferSample, type Step, type Story } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { criticalOperations } from '@/functions/samples/criticals';
import { sampleOperations } from '@/functions/samples/operations';
import type { Profile } from '@/lib/people/profile';

import { demoAdmission, demoPatient } from './patients';
import type { DemoPeople } from './people';
import { hoursOld, sendersOf, type Sender } from './senders';
import { hoursAgo, stages } from './stages';

function stepsAtAge(hours: number, n: number, client: Profile): Step[] {
  const receive: Step = { do: 'receive', after: 100 + ((n * 13) % 90) };
  if (n % 23 === 7) {
    const reject: Step = { do: 'reject', after: 20, reason: n % 2 ? 'Haemolysed' : 'Clotted' };
    return hours < 48
      ? [receive, reject]
      : [receive, reject, { do: 'resolve', actorId: client.id }];
  }
  if (hours < 7 || n === 10) return [];
  if (n === 4) return [receive, { do: 'hold', after: 15, reason: "Client's request" }];
  if (hours < 9) return [receive];
  const published: Step[] = [
    receive,
    { do: 'publish', after: n % 19 === 3 ? 420 : 90 + ((n * 29) % 130) },
  ];
  if (hours < 12) return published;
  const handover = hours < 13 ? 'download' : n % 6 === 0 ? 'by_hand' : 'send';
  return [...published, { do: handover, after: 35, actorId: client.id }];
}

const history = ({ user: client, prefix, lastNumber, recent }: Sender): Story[] =>
  Array.from({ length: recent.count }, (_, n) => ({
    ...demoPatient(lastNumber - n),
    ...(prefix === 'CH-' && demoAdmission(n)),
    clientAccountId: client.clientAccountId ?? '',
    code: `${prefix}${lastNumber - n}`,
    collectedAt: hoursAgo(hoursOld(n, recent)),
    steps: stepsAtAge(hoursOld(n, recent), n, client),
  }));

/** Mira Rao has been before, once under another spelling. */
const earlierVisits = (client: Profile): Story[] =>
  ['Mira Rao', 'Meera Rao'].map((patientName, n) => ({
    clientAccountId: client.clientAccountId ?? '',
    code: `LV-${238_910 - n * 655}`,
    patientName,
    collectedAt: hoursAgo((n + 1) * 2000),
    steps: stepsAtAge(2000, n, client),
  }));

/** What has gone wrong lately, in accounts other than the one that a newcomer starts in. */
async function seedRecalls({ hospital, hospitalClient, labClient, agent }: DemoPeople) {
  const sentBy = ({ id, clientAccountId }: Profile, n: number, code: string, ...then: Step[]) =>
    addSample({
      ...demoPatient(n),
      code,
      clientAccountId: clientAccountId ?? '',
      collectedAt: hoursAgo(8),
      steps: [
        { do: 'receive', after: 90 },
        { do: 'publish', after: 240 },
        { do: 'send', after: 20, actorId: id },
        ...then,
      ],
    });
  await sentBy(hospitalClient, 77413, 'CH-77413', { do: 'withdraw' });
  await sentBy(hospitalClient, 77414, 'CH-77414', { do: 'correct_mobile', actorId: agent.id });
  await transferSample(agent, await sentBy(labClient, 77415, 'CH-77415'), hospital.id);
}

/** In the hospital's account, so that a newcomer sees it pinned on the Desk. */
async function seedCritical({ hospital, agent }: DemoPeople) {
  const { id: sampleId } = await addSample({
    ...{ clientAccountId: hospital.id, code: 'CH-77416', testCodes: ['K', 'RFT'] },
    ...{ patientName: 'Om Mehta', patientAge: '66', patientMobile: null, ward: 'ICU 2' },
    patientSex: 'M',
    referringDoctor: 'Dr S. Bhat',
    collectedAt: hoursAgo(2),
    steps: [{ do: 'receive', after: 45 }],
  });
  await criticalOperations.raiseCritical.run(actorOf(agent), {
    ...{ requestId: randomUUID(), sampleId, testCode: 'K', value: '7.1 mmol/L' },
    note: 'Repeated and confirmed. Not haemolysed.',
  });
}

/** Ten days of work. Resolves to a sample that is still on its way, for a newcomer to move. */
export async function seedSamples(people: DemoPeople) {
  const { lakeview, client, agent } = people;
  await seedRecalls(people);
  await seedCritical(people);
  await addSamples([
    ...sendersOf(people).flatMap(history),
    ...earlierVisits(client),
    ...stages(client),
  ]);

  const today = (code: string, patientName: string, hours: number, story: Partial<Story>) =>
    addSample({
      clientAccountId: lakeview.id,
      code,
      patientName,
      collectedAt: hoursAgo(hours),
      ...story,
    });
  const [held, , received, awaited] = await Promise.all([
    today('LV-240183', 'Mira Rao', 4.1, { steps: [{ do: 'receive', after: 217 }] }),
    today('LV-240182', 'Joseph Mathew', 4.3, {
      patientAge: '58',
      patientSex: 'M',
      testCodes: ['CBC', 'ESR'],
      steps: [
        { do: 'receive', after: 95 },
        { do: 'publish', after: 145 },
      ],
    }),
    today('LV-240181', 'Farah Siddiqui', 4.5, {
      patientAge: '27',
      urgent: true,
      testCodes: ['TROPI'],
    }),
    today('LV-240180', 'Arjun Nair', 4.8, {
      patientAge: '9',
      patientSex: 'M',
      testCodes: ['CBC', 'K', 'CS-U'],
    }),
  ]);

  // These go through the server's own code, so that the client has notifications waiting.
  const request = { requestId: randomUUID(), reason: null, note: null };
  await sampleOperations.move.run(actorOf(agent), {
    ...request,
    move: 'receive',
    samples: [{ id: received.id, seen: 'collected' }],
  });
  await sampleOperations.move.run(actorOf(agent), {
    ...request,
    move: 'hold',
    samples: [{ id: held.id, seen: 'received' }],
    reason: 'Paperwork incomplete',
    note: 'Fasting status not stated. Was the patient fasting for 10 to 12 hours?',
  });
  return awaited;
}
