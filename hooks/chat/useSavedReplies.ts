import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useLiveList } from '@/hooks/useLive';
import { useShowError } from '@/hooks/useShowError';
import { useSubmit } from '@/hooks/useSubmit';
import { savedRepliesMatching, savedReplyFields, type SavedReply } from '@/lib/chat/saved-reply';
import { draftOf } from '@/services/chat/draft';
import { replyingTo } from '@/services/chat/replying';
import { deleteReply, savedRepliesOf, saveReply } from '@/services/chat/saved-replies';

export const useSavedReplies = (query: string) =>
  useLiveList(
    savedRepliesOf(useSession()),
    useMemo(() => savedRepliesMatching(query), [query])
  );

/** Adds a saved reply to whatever is written in a thread's draft. Nothing is sent. */
export function useInsertReply(accountId: string) {
  const session = useSession();
  const showError = useShowError();
  return ({ text }: SavedReply) => {
    replyingTo(session, accountId).begin();
    draftOf(session, accountId).prefill(text).catch(showError);
  };
}

/** Edits a saved reply or, with none, adds one. */
export function useSavedReplyForm(reply: SavedReply | null, onDone: () => void) {
  const session = useSession();
  const { confirm } = useFeedback();
  const [replyId] = useState(() => reply?.id ?? session.ports.newId());
  const form = useForm({
    resolver: zodResolver(savedReplyFields),
    defaultValues: { title: reply?.title ?? '', text: reply?.text ?? '' },
  });
  const saving = useSubmit(form, fields => saveReply(session, { ...fields, replyId }).then(onDone));
  const remove = useAction(async () => {
    const question = { title: `Delete “${reply?.title}”?`, message: 'It goes for all staff.' };
    if (!(await confirm({ ...question, verb: 'Delete', danger: true }))) return;
    await deleteReply(session, replyId);
    onDone();
  });
  return { form, remove, ...saving };
}
