import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Toast } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { userFields } from '@/lib/people/contract';
import { editsTo } from '@/lib/people/edits';
import type { Profile } from '@/lib/people/profile';
import { editUser, issueUser, sendPasswordEmail, setUserDisabled } from '@/services/people/users';
import { emailPasswordLink } from '@/services/session/sign-in';

import { useRefreshUsers } from './useUsers';

export const linkSent = (email: string): Toast => ({
  title: 'Password email sent',
  body: `The link is on its way to ${email}.`,
});

const LINK_NOT_SENT: Toast = {
  tone: 'warning',
  title: 'Saved, but no email went out',
  body: 'Open the user and tap Send password email.',
};

/** Edits a user or, with none, issues one. Either way a new address is sent a password link. */
export function useUserForm(
  clientAccountId: string | null,
  live: Profile | undefined,
  onSaved: () => void
) {
  const [user] = useState(live);
  const session = useSession();
  const { toast } = useFeedback();
  const refresh = useRefreshUsers();
  const form = useForm({
    resolver: zodResolver(userFields),
    defaultValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      role: user?.role ?? (clientAccountId ? 'client' : 'agent'),
    },
  });

  const saving = useSubmit(form, async (fields, requestId) => {
    const { email } = fields;
    await (user
      ? editUser(session, { ...editsTo(user, fields), userId: user.id })
      : issueUser(session, { ...fields, clientAccountId, requestId }));
    const sendLink = () =>
      emailPasswordLink(session.ports.firebase, email).then(
        () => linkSent(email),
        () => LINK_NOT_SENT
      );
    toast(email === user?.email ? { title: 'User saved' } : await sendLink());
    await refresh();
    onSaved();
  });

  return { form, ...saving };
}

export function useUserActions({ id: userId, displayName }: Profile) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const refresh = useRefreshUsers();
  const question = {
    title: `Disable ${displayName}?`,
    message: 'They are signed out at once. Nothing is deleted, and you can enable them again.',
    verb: 'Disable',
    danger: true,
  };
  return {
    sendLink: useAction(async () => toast(linkSent(await sendPasswordEmail(session, userId)))),

    setDisabled: useAction(async (disabled: boolean) => {
      if (disabled && !(await confirm(question))) return;
      await setUserDisabled(session, userId, disabled);
      await refresh();
      toast({ title: disabled ? 'User disabled' : 'User enabled' });
    }),
  };
}
