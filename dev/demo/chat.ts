import sharp from 'sharp';

import { addMessages } from '@/dev/lab/chat';

import type { DemoPeople } from './people';

const LINES = [620, 540, 660, 380, 600, 450, 640, 300].map(
  (length, row) => `<rect x="440" y="${400 + row * 90}" width="${length}" height="18" rx="9"/>`
);

/** A requisition form lying on a desk, as a JPEG. */
export const demoPhoto = () =>
  sharp(
    Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1100">
      <rect width="1600" height="1100" fill="#94a3b8"/>
      <g transform="rotate(-5 800 550)">
        <rect x="370" y="90" width="840" height="1100" fill="white"/>
        <rect x="370" y="90" width="840" height="130" fill="#115e59"/>
        <rect x="440" y="285" width="360" height="34" rx="17" fill="#475569"/>
        <g fill="#cbd5e1">${LINES.join('')}</g>
      </g>
    </svg>`)
  )
    .jpeg()
    .toBuffer();

const CAMP_LIST = 'Patient,Age,Sex,Tests\nKavya Iyer,41,F,CBC\nDev Malhotra,52,M,"LIP, A1C"\n';

/** One chat that the client has yet to read, one that awaits the laboratory, and one settled. */
export async function seedChats(people: DemoPeople) {
  const { client, colleague, hospitalClient, labClient, agent, admin } = people;
  const requisition = { name: 'Requisition.jpg', bytes: await demoPhoto() };
  const campList = { name: 'camp-list.csv', bytes: Buffer.from(CAMP_LIST) };
  await Promise.all([
    addMessages(people.lakeview.id, [
      { from: colleague, minutesAgo: 1620, file: campList, text: 'The list for Sunday’s camp.' },
      {
        from: agent,
        minutesAgo: 1605,
        text: 'Noted. Our rider will collect at 2 pm. If he is late, ring 080 5550 0100.',
      },
      {
        from: client,
        minutesAgo: 14,
        sampleCode: 'LV-240183',
        text: 'Can this be ready by evening? The requisition is below.',
      },
      { from: client, minutesAgo: 14, sampleCode: 'LV-240183', file: requisition },
      {
        from: agent,
        unread: true,
        replyTo: 3,
        sampleCode: 'LV-240183',
        text: 'Yes, if you can confirm that she was fasting. The form does not say.',
      },
    ]),
    addMessages(people.hospital.id, [
      {
        from: hospitalClient,
        minutesAgo: 42,
        unread: true,
        sampleCode: 'CH-77412',
        text: 'Has this reached you?',
      },
      {
        from: hospitalClient,
        minutesAgo: 38,
        unread: true,
        text: 'The patient goes into surgery tomorrow, so please treat it as urgent.',
      },
    ]),
    addMessages(people.northside.id, [
      { from: labClient, minutesAgo: 3000, text: 'We are running out of fluoride tubes.' },
      { from: admin, minutesAgo: 2980, text: 'Two boxes will come with tomorrow’s pickup.' },
    ]),
  ]);
}
