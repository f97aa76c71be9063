import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { peopleCalls } from '@/lib/contract/people';
import { accountFormSchema } from '@/lib/people/account-form';
import { editsTo } from '@/lib/people/edits';
import type { Account } from '@/lib/schemas/account';

import { useRefreshUsers } from './useUsers';

/** Edits an account or, with none, issues one and opens it. */
export function useAccountForm(live: Account | undefined, onSaved: () => void) {
  const [account] = useState(live);
  const { call, user } = useSession();
  const { toast } = useFeedback();
  const setsCap = user.role === 'admin';
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: {
      name: account?.name ?? '',
      type: account?.type ?? 'collection_centre',
      maxDiscountPct: String(account?.maxDiscountPct ?? 0),
    },
  });

  const saving = useSubmit(form, async (fields, requestId) => {
    const accountId = account?.id ?? requestId;
    await (account
      ? call(peopleCalls.editAccount, { ...editsTo(account, fields), accountId })
      : call(peopleCalls.issueAccount, { ...fields, accountId }));
    onSaved();
    toast({ title: account ? 'Account saved' : 'Account issued' });
    if (!account) router.push(`/staff/account/${accountId}`);
  });

  return { form, setsCap, ...saving };
}

export function useSetAccountActive({ id: accountId, name }: Account) {
  const { call } = useSession();
  const { toast, confirm } = useFeedback();
  const refresh = useRefreshUsers();
  const question = {
    title: `Disable ${name}?`,
    message:
      'All its users are signed out at once. Nothing is deleted, and you can enable it again.',
    verb: 'Disable',
    danger: true,
  };
  return useAction(async (active: boolean) => {
    if (!active && !(await confirm(question))) return;
    await call(peopleCalls.setAccountActive, { accountId, active });
    await refresh();
    toast({ title: active ? 'Account enabled' : 'Account disabled' });
  });
}
