import { handOn } from '@/functions/chat/inbox';
import { saveReply } from '@/functions/chat/saved-replies';

import type { DemoPeople } from './people';

const REPLIES = {
  Fasting: 'The patient should fast for 10 to 12 hours. Plain water and usual medicines are fine.',
  'Looking into it': 'I am checking with the bench, and will write again within 15 minutes.',
  Pickup: 'Our rider will collect between 2 and 3 pm. Please keep the tubes at 2 to 8 °C.',
};

/** Saved replies, and a chat that the admin has handed to the agent. */
export async function seedInbox({ hospital, agent, admin }: DemoPeople) {
  await handOn({ clientAccountId: hospital.id, userId: agent.id }, admin);
  for (const [index, [title, text]] of Object.entries(REPLIES).entries()) {
    await saveReply({ replyId: `demo-${index}`, title, text }, admin);
  }
}
