import { inboxCalls } from '@/lib/chat/contract';
import { savedReplySchema } from '@/lib/chat/saved-reply';
import type { InputOf } from '@/lib/contract';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const savedRepliesOf = (session: Session) =>
  liveStore(session, {
    name: 'saved-replies',
    collection: 'savedReplies',
    scope: [],
    schema: savedReplySchema,
    keep: 200,
  });

export const saveReply = ({ call }: Session, reply: InputOf<typeof inboxCalls.saveReply>) =>
  call(inboxCalls.saveReply, reply);

export const deleteReply = ({ call }: Session, replyId: string) =>
  call(inboxCalls.deleteReply, { replyId });
