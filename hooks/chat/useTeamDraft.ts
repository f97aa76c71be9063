import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useCovered } from '@/hooks/useCovered';
import { useSnapshot } from '@/hooks/useSnapshot';
import { describePresence } from '@/lib/chat/handler';
import { AppError } from '@/lib/errors';
import type { PreparedFile } from '@/services/chat/attachments';
import { draftOf } from '@/services/chat/draft';
import { replyingTo, type Objection } from '@/services/chat/replying';
import { heardUpTo, type Draft } from '@/services/chat/send';
import { readRow } from '@/services/live/read-row';
import { namesOf } from '@/services/people/names';
import type { Session } from '@/services/session/session';

import { useDraft, type DraftControl } from './useDraft';
import { useStaffOnCall } from './usePresence';

async function questionFor(session: Session, objection: Objection): Promise<Question> {
  const buttons = { verb: 'Send anyway', cancel: 'Not now' };
  if (objection.kind === 'unchecked') {
    const message = 'The laboratory is slow to answer, so a colleague may be replying too.';
    return { title: 'Could not check who has this chat', message, ...buttons };
  }
  const name = (await readRow(namesOf(session), objection.userId))?.displayName ?? 'A colleague';
  if (objection.kind === 'answered') {
    const title = `${name} answered while you were writing`;
    return { title, message: `“${objection.preview}”`, ...buttons };
  }
  const message = 'The client may get two answers. If you send yours, the chat passes to you.';
  return { title: describePresence(objection.doing, name), message, ...buttons };
}

/**
 * A thread's draft. For staff, working on it takes the thread, and sending it over a colleague
 * asks first. `onOpen` is for when the composer gets the focus.
 */
export function useTeamDraft(accountId: string) {
  const session = useSession();
  const draft = useDraft(accountId);
  const { confirm } = useFeedback();
  const onCall = useStaffOnCall(accountId);
  const replying = useIsStaff() ? replyingTo(session, accountId) : null;
  const covered = useCovered();
  const heardBeforeCover = useSnapshot(heardUpTo(session, accountId), covered);

  useFocusEffect(
    useCallback(() => {
      const hasDraft = () => draftOf(session, accountId).get().value.text.trim() !== '';
      return () => void replying?.leave(hasDraft());
    }, [session, accountId, replying])
  );

  /** Resolves to false if the agent holds back. */
  async function sendInTurn(file?: PreparedFile, moreFiles?: boolean, given?: Partial<Draft>) {
    // Words that are typed while the server is asked belong to the next message.
    const written = { ...draftOf(session, accountId).get().value, ...given };
    // A question that came under the sheet of files, or after Send was pressed, is not answered.
    const seenUpTo = covered ? heardBeforeCover : heardUpTo(session, accountId);
    const objections = (await replying?.objections(onCall)) ?? [];
    if (objections[0]) {
      if (!(await confirm(await questionFor(session, objections[0])))) return false;
      await replying?.overrule(objections);
    }
    await draft.send(file, moreFiles, { written, seenUpTo });
    replying?.sent();
    return true;
  }

  const guarded: DraftControl = {
    ...draft,
    change(fields) {
      replying?.begin();
      draft.change(fields);
    },
    // Files stay in their preview only if this fails.
    async send(file, moreFiles, atPress) {
      if (await sendInTurn(file, moreFiles, atPress?.written)) return;
      throw new AppError('conflict', 'Not sent. What you chose is still here.');
    },
  };

  return {
    ...guarded,
    onOpen: () => replying?.begin(),
    sendText: async () => void (await sendInTurn()),
  };
}
