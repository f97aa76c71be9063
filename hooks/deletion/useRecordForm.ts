import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { recordedRequestSchema } from '@/lib/deletion/contract';
import { recordDeletion } from '@/services/deletion/requests';

/** Records a request that came by phone or email, and opens it. */
export function useRecordForm() {
  const session = useSession();
  const [requestedAt] = useState(Date.now);
  const form = useForm({
    resolver: zodResolver(recordedRequestSchema),
    defaultValues: { requestedAt },
  });
  const leave = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const saving = useSubmit(form, async fields => {
    const { id } = await recordDeletion(session, fields);
    leave(() => router.replace(`/admin/deletion/${id}`));
  });
  return { form, ...saving };
}
