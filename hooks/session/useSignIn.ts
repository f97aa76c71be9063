import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useApp, useSessionState } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { AppError } from '@/lib/errors';
import { credentialsSchema, LINK_LIFE } from '@/lib/session/credentials';
import { STORAGE_PROBLEMS } from '@/lib/session/storage-problems';
import type { Tone } from '@/lib/tone';
import type { Ending } from '@/services/app/session-manager';
import { emailPasswordLink } from '@/services/session/sign-in';

interface Message {
  tone: Tone;
  title: string;
  unreachable?: boolean;
}

const ENDINGS: Record<Ending, Message> = {
  locked: { tone: 'bad', title: new AppError('locked').message },
  deleted: {
    tone: 'info',
    title: 'Your account was deleted, and its data was removed from this phone.',
  },
  changed: { tone: 'info', title: 'Your access has changed. Sign in again.' },
  revoked: {
    tone: 'info',
    title: 'You were signed out from another phone or by the laboratory. Sign in again.',
  },
  expired: { tone: 'info', title: 'You were signed out. Sign in again.' },
  newer_format: { tone: 'warning', title: STORAGE_PROBLEMS.newer_format },
  not_migrated: { tone: 'warning', title: STORAGE_PROBLEMS.not_migrated },
};

export function useSignIn() {
  const { sessions, ports } = useApp();
  const state = useSessionState();
  // Why the session ended can be learnt late. It shows until the user does something here.
  const ending = state.status === 'signed_out' && state.ending ? ENDINGS[state.ending] : null;
  const [message = ending, setMessage] = useState<Message | null>();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const explain = ({ message: title, kind }: AppError) =>
    setMessage({
      title,
      tone: kind === 'offline' ? 'warning' : 'bad',
      unreachable: kind === 'offline',
    });

  const signIn = useAction(sessions.signIn, explain);

  const reset = useAction(async () => {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await emailPasswordLink(ports.firebase, email);
    setMessage({
      tone: 'good',
      title: `If ${email} has an account, a link to set a new password is on its way. It lasts ${LINK_LIFE}.`,
    });
  }, explain);

  const submit = () => {
    setMessage(null);
    form.handleSubmit(credentials => signIn.run(credentials))();
  };

  return { form, message, submit, busy: signIn.busy, reset };
}
