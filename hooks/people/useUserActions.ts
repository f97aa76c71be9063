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
import { LINK_LIFE } from '@/lib/session/credentials';
import {
  editUser,
  issueUser,
  sendPasswordEmail,
  setUserDisabled,
  signOutUser,
} from '@/services/people/users';

const linkSent = (email: string): Toast => ({
  title: 'Password email sent',
  body: `The link to ${email} lasts ${LINK_LIFE}. Forgot password, at Sign in, sends another.`,
});

const emailQuestion = ({ displayName }: Profile, email: string) => ({
  title: 'Change their email?',
  message: `${displayName} is signed out at once, and their password stops working. A link to set a new one goes to ${email}.`,
  verb: 'Change email',
  danger: true,
});

const LINK_NOT_SENT: Toast = {
  tone: 'warning',
  title: 'Saved, but the email may not have gone out',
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
  const { toast, confirm } = useFeedback();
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
    const isNewAddress = email !== user?.email;
    if (user && isNewAddress && !(await confirm(emailQuestion(user, email)))) return;
    const { emailed } = await (user
      ? editUser(session, { ...editsTo(user, fields), userId: user.id })
      : issueUser(session, { ...fields, clientAccountId, requestId }));
    if (isNewAddress) toast(emailed ? linkSent(email) : LINK_NOT_SENT);
    else toast({ title: 'User saved' });
    onSaved();
  });

  return { form, ...saving };
}

export function useUserActions({ id: userId, displayName }: Profile) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const question = {
    title: `Disable ${displayName}?`,
    message:
      'They are signed out at once, on every phone. Nothing is deleted, and you can enable them again.',
    verb: 'Disable',
    danger: true,
  };
  const signOutQuestion = {
    title: `Sign out ${displayName}?`,
    message: 'All their phones lose access at once. They can sign in again with their password.',
    verb: 'Sign out',
    danger: true,
  };
  return {
    sendLink: useAction(async () => toast(linkSent(await sendPasswordEmail(session, userId)))),

    signOut: useAction(async () => {
      if (!(await confirm(signOutQuestion))) return;
      await signOutUser(session, userId);
      toast({ title: 'Signed out on all phones' });
    }),

    setDisabled: useAction(async (disabled: boolean) => {
      if (disabled && !(await confirm(question))) return;
      await setUserDisabled(session, userId, disabled);
      toast({ title: disabled ? 'User disabled' : 'User enabled' });
    }),
  };
}
