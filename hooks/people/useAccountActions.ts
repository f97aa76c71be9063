import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import type { Account } from '@/lib/people/account';
import { accountFormSchema } from '@/lib/people/account-form';
import { editsTo } from '@/lib/people/edits';
import { formatPhone } from '@/lib/phone';
import { can } from '@/lib/roles';
import { editAccount, issueAccount, setAccountActive } from '@/services/people/accounts';

/** Edits an account or, with none, issues one and opens it. */
export function useAccountForm(live: Account | undefined, onSaved: () => void) {
  const [account] = useState(live);
  const session = useSession();
  const { user } = session;
  const { toast } = useFeedback();
  const setsCap = can(user, 'setDiscountCaps');
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: {
      name: account?.name ?? '',
      type: account?.type ?? 'collection_centre',
      phone: formatPhone(account?.phone ?? ''),
      maxDiscountPct: String(account?.maxDiscountPct ?? 0),
    },
  });

  const saving = useSubmit(form, async (fields, requestId) => {
    const accountId = account?.id ?? requestId;
    await (account
      ? editAccount(session, { ...editsTo(account, fields), accountId })
      : issueAccount(session, { ...fields, accountId }));
    onSaved();
    toast({ title: account ? 'Account saved' : 'Account issued' });
    if (!account) router.push(`/staff/account/${accountId}`);
  });

  return { form, setsCap, ...saving };
}

export function useSetAccountActive({ id: accountId, name }: Account) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const question = {
    title: `Disable ${name}?`,
    message:
      'All its users are signed out at once, on every phone. Nothing is deleted, and you can enable it again.',
    verb: 'Disable',
    danger: true,
  };
  return useAction(async (active: boolean) => {
    if (!active && !(await confirm(question))) return;
    await setAccountActive(session, accountId, active);
    toast({ title: active ? 'Account enabled' : 'Account disabled' });
  });
}
