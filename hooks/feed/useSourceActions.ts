import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { type Question, useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { type Source, type SourceSettings, sourceSettingsSchema } from '@/lib/feed/source';
import { issueKey, revokeKey, saveSource } from '@/services/feed/requests';

const AT_FIRST = { trial: true, takesTraining: false, codeField: null, clientField: null };

const QUESTIONS = {
  replace: {
    title: 'Replace the key?',
    message:
      'The present key stops at once. Nothing arrives until the lab system has the new one. If it may have leaked, revoke it instead.',
    verb: 'Replace',
    danger: true,
  },
  revoke: {
    title: 'Revoke the key?',
    message:
      'Its waiting messages are held for staff to check, and nothing more arrives until you make it a new key.',
    verb: 'Revoke',
    danger: true,
  },
  live: {
    title: 'Go live?',
    message:
      'From now on its messages change samples and send reports to clients. Those from the trial are not applied.',
    verb: 'Go live',
  },
  trial: {
    title: 'Go back to a trial?',
    message: 'Its messages will change nothing, then or later. That includes critical results.',
    verb: 'Start a trial',
    danger: true,
  },
  training: {
    title: 'Apply training messages?',
    message: 'Clients will see whatever they register or publish.',
    verb: 'Apply them',
    danger: true,
  },
} satisfies Record<string, Question>;

/** Names a new source, which starts as a trial, or renames one. */
export function useSourceName(source: Source | undefined, onSaved: (id: string) => unknown) {
  const session = useSession();
  const [id] = useState(() => source?.id ?? session.ports.newId());
  const form = useForm({
    resolver: zodResolver(sourceSettingsSchema.pick({ name: true })),
    defaultValues: { name: source?.name ?? '' },
  });
  const submitting = useSubmit(form, async ({ name }) => {
    await saveSource(session, id, { ...(source ?? AT_FIRST), name });
    await onSaved(id);
  });
  return { form, ...submitting };
}

export function useSourceChange(source: Source, onSaved?: () => void) {
  const session = useSession();
  const { confirm } = useFeedback();
  return useAction(async (change: Partial<SourceSettings>) => {
    const mode = change.trial === undefined ? null : change.trial ? 'trial' : 'live';
    const asked = change.takesTraining ? 'training' : mode;
    if (asked && !(await confirm(QUESTIONS[asked]))) return;
    await saveSource(session, source.id, { ...source, ...change });
    onSaved?.();
  });
}

/** A new key lives only in `shown`, until it is forgotten. */
export function useSourceKey() {
  const session = useSession();
  const { confirm } = useFeedback();
  const [shown, show] = useState<string | null>(null);
  return {
    shown,
    forget: () => show(null),
    issue: useAction(async ({ id, keyEnd }: Pick<Source, 'id' | 'keyEnd'>) => {
      if (!keyEnd || (await confirm(QUESTIONS.replace))) show((await issueKey(session, id)).key);
    }),
    revoke: useAction(async (id: string) => {
      if (await confirm(QUESTIONS.revoke)) await revokeKey(session, id);
    }),
  };
}

export type SourceKey = ReturnType<typeof useSourceKey>;
