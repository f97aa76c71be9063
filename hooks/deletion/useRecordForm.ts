import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useDefaultNow } from '@/hooks/useDefaultNow';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { serverNow } from '@/lib/clock';
import { recordedRequestSchema } from '@/lib/deletion/contract';
import { recordDeletion } from '@/services/deletion/requests';

/** Records a request that came by phone or email, and opens it. */
export function useRecordForm() {
  const session = useSession();
  const [requestedAt] = useState(serverNow);
  const form = useForm({
    resolver: zodResolver(recordedRequestSchema),
    defaultValues: { requestedAt },
  });
  const checkClock = useDefaultNow(form, 'requestedAt', serverNow);
  const leave = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const saving = useSubmit(form, async fields => {
    await checkClock();
    const { id } = await recordDeletion(session, fields);
    leave(() => router.replace(`/admin/deletion/${id}`));
  });
  return { form, ...saving };
}
