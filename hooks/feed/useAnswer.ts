import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { type Question, useFeedback } from '@/contexts/FeedbackContext';
import { useMenuSearch } from '@/hooks/menu/useMenu';
import { useAccountSearch } from '@/hooks/people/usePeople';
import { useAction } from '@/hooks/useAction';
import { messagesAsking } from '@/lib/feed/describe';
import type { FeedQuestion, Remembered, Reply } from '@/lib/feed/question';
import { accountQuery, suggestAccount, suggestTest } from '@/lib/feed/suggest';
import { answerQuestion, changeAnswer } from '@/services/feed/requests';

type Sent = NonNullable<FeedQuestion['sent']>;

const leavingOut = (code: string): Question => ({
  title: `Always leave out “${code}”?`,
  message:
    'No client will see its reports or critical results here. You can change this under Remembered answers.',
  verb: 'Leave out',
  danger: true,
});

function settingAside(question: FeedQuestion): Question {
  const { waiting, critical, sent } = question;
  const loss = critical
    ? 'The client will not be told of the critical result, so ring them yourself.'
    : `Nothing in ${waiting === 1 ? 'it' : 'them'} that still waits will reach a client.`;
  return {
    title: `Set ${messagesAsking(question)} aside?`,
    message: sent && waiting > 1 ? `${loss} Other messages about the same tubes go on.` : loss,
    verb: 'Set aside',
    danger: true,
  };
}

/** Sends a reply, after asking about one that drops something. */
export function useAnswer(question: FeedQuestion, onDone: () => void) {
  const session = useSession();
  const { confirm, toast } = useFeedback();
  return useAction(async (reply: Reply, requestId) => {
    if (reply.kind === 'set_aside' && !(await confirm(settingAside(question)))) return;
    if (reply.kind === 'ignore' && !(await confirm(leavingOut(question.sent?.code ?? '')))) return;
    await answerQuestion(session, { requestId, questionId: question.id, reply });
    // The same question may be back at once, which would look as if nothing had happened.
    if (reply.kind === 'retry') toast({ title: 'Tried again', tone: 'info' });
    onDone();
  });
}

export type Answering = ReturnType<typeof useAnswer>;

export function useChangeAnswer({ id, sentCode }: Remembered, onDone: () => void): Answering {
  const session = useSession();
  const { confirm, toast } = useFeedback();
  return useAction(async (reply: Reply) => {
    if (reply.kind === 'ignore' && !(await confirm(leavingOut(sentCode)))) return;
    await changeAnswer(session, { answerId: id, reply });
    toast({
      title: 'Changed for later messages',
      body: 'Correct any earlier samples at the Desk.',
    });
    onDone();
  });
}

export function useSuggestedTest({ code, name }: Sent) {
  const search = useMenuSearch();
  return useMemo(
    () => (search ? suggestTest(search, { code, name }) : undefined),
    [search, code, name]
  );
}

export const useSuggestedAccount = (sent: Sent) =>
  suggestAccount(useAccountSearch(accountQuery(sent)).rows, sent);
