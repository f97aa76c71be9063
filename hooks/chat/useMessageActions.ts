import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import type { Message } from '@/lib/chat/message';
import { draftOf } from '@/services/chat/draft';
import { unsendMessage } from '@/services/chat/messages';
import { messageOutbox } from '@/services/chat/send';

const UNSEND: Question = {
  title: 'Unsend this message?',
  message: 'It is removed for everyone, with its file. Someone may have seen it already.',
  verb: 'Unsend',
  danger: true,
};

export const openAttachment = ({ clientAccountId, id }: Message) =>
  router.push(`/thread/${clientAccountId}/${id}`);

export function useMessageActions(message: Message, onDone: () => void) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  return {
    reply: useAction(async () => {
      await draftOf(session, message.clientAccountId).replyTo(message);
      onDone();
    }),
    copy: useAction(async (text: string) => {
      await setStringAsync(text);
      onDone();
      toast({ title: 'Copied' });
    }),
    unsend: useAction(async () => {
      if (!(await confirm(UNSEND))) return;
      await unsendMessage(session, message.id);
      onDone();
    }),
  };
}

/** What can be done with a message that is still in the outbox. */
export function useQueuedMessage(message: Message) {
  const outbox = messageOutbox(useSession());
  const showError = useShowError();
  return {
    sentBytes: useSignal(outbox.progress)[message.id] ?? 0,
    retry: () => void outbox.retry(message).catch(showError),
    discard: () => void outbox.discard(message).catch(showError),
  };
}
