import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useApp, useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useDebounced } from '@/hooks/useDebounced';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { useSubmit } from '@/hooks/useSubmit';
import { signOutWarning } from '@/lib/outbox/sign-out-warning';
import { userFields } from '@/lib/people/contract';
import { NOTIFY_PREFS } from '@/lib/people/profile';
import { credentialsSchema, LINK_LIFE } from '@/lib/session/credentials';
import { prefOutbox, setNotifyPref } from '@/services/people/notify-prefs';
import { rename, signOutOtherPhones } from '@/services/people/own-profile';
import { emailPasswordLink } from '@/services/session/sign-in';

import { useProfile } from './usePeople';

/** A change that is saved sooner than this is not called pending. */
const MOMENT = 1000;

export function useNameForm(onSaved: () => void) {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(userFields.pick({ displayName: true })),
    defaultValues: { displayName: useProfile().displayName },
  });
  return { form, ...useSubmit(form, it => rename(session, it.displayName).then(onSaved)) };
}

/** Each switch as the user last set it, whether or not the server has heard yet. */
export function useNotifySwitches() {
  const session = useSession();
  const showError = useShowError();
  const { notifyPrefs } = useProfile();
  const unsent = useSignal(prefOutbox(session));
  const slow = useDebounced(unsent.length > 0, MOMENT);
  return NOTIFY_PREFS.map(({ pref, label }) => {
    const change = unsent.find(item => item.payload.id === pref)?.payload;
    return {
      label,
      on: change?.on ?? notifyPrefs[pref],
      detail: change && slow ? 'Pending. It applies once you are connected.' : undefined,
      onChange: (on: boolean) => void setNotifyPref(session, pref, on).catch(showError),
    };
  });
}

export function useChangePassword() {
  const { firebase } = useSession().ports;
  const { email } = useProfile();
  const { toast } = useFeedback();
  return useAction(async () => {
    await emailPasswordLink(firebase, email);
    toast({
      title: 'Password email sent',
      body: `The link to ${email} lasts ${LINK_LIFE}. A new password signs out all your phones.`,
    });
  });
}

export function useSignOutOthersForm(onDone: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const form = useForm({
    resolver: zodResolver(credentialsSchema.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const saving = useSubmit(form, async ({ password }) => {
    const title = 'Other phones signed out';
    const body = 'The connection then dropped, so this phone may ask you to sign in again.';
    const kept = await signOutOtherPhones(session, password);
    onDone();
    toast(kept ? { title } : { title, body, tone: 'warning' });
  });
  return { form, ...saving };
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
