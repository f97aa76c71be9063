import { unsend } from '@/functions/chat/remove';
import { messageRef } from '@/functions/chat/threads';

import { lastActs } from './record';
import type { Run } from './run';

export async function reapplyUnsends({ record, step }: Run) {
  for (const { id } of lastActs(record.acts, 'unsend')) {
    const message = await messageRef(id).get();
    if (!message.exists || message.get('removed') === 'message') continue;
    const role = message.get('side') === 'client' ? 'client' : 'agent';
    await step(`Unsend the message ${id}`, () =>
      unsend({ messageId: id }, { id: message.get('senderId'), role })
    );
  }
}
