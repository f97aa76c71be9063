import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useApp, useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useShowError } from '@/hooks/useShowError';
import { useSubmit } from '@/hooks/useSubmit';
import { signOutWarning } from '@/lib/outbox/sign-out-warning';
import { userFields } from '@/lib/people/contract';
import type { NotifyPrefs } from '@/lib/people/profile';
import { rename, setNotifyPref } from '@/services/people/own-profile';
import { emailPasswordLink } from '@/services/session/sign-in';

import { useProfile } from './usePeople';
import { linkSent } from './useUserActions';

export function useNameForm(onSaved: () => void) {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(userFields.pick({ displayName: true })),
    defaultValues: { displayName: useProfile().displayName },
  });
  return { form, ...useSubmit(form, it => rename(session, it.displayName).then(onSaved)) };
}

/** The profile shows a change at once, and goes back by itself if the server refuses. */
export function useSetNotifyPref() {
  const session = useSession();
  const showError = useShowError();
  return (pref: keyof NotifyPrefs, on: boolean) =>
    void setNotifyPref(session, pref, on).catch(showError);
}

export function useChangePassword() {
  const { firebase } = useSession().ports;
  const { email } = useProfile();
  const { toast } = useFeedback();
  return useAction(async () => {
    await emailPasswordLink(firebase, email);
    toast(linkSent(email));
  });
}

export function useSignOut() {
  const { sessions } = useApp();
  const session = useSession();
  const { confirm } = useFeedback();
  return useAction(async () => {
    const warning = signOutWarning(session.unsentCount(), session.isTakingBack());
    const buttons = { verb: 'Sign out', cancel: 'Stay', danger: true };
    if (!warning || (await confirm({ ...warning, ...buttons }))) await sessions.signOut();
  });
}
