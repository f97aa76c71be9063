import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useDefaultNow } from '@/hooks/useDefaultNow';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { serverNow } from '@/lib/clock';
import { describeArrival, supersedes } from '@/lib/deletion/arrival';
import { recordedRequestSchema } from '@/lib/deletion/contract';
import type { Arrival } from '@/lib/deletion/stage';
import { correctDeletion, recordDeletion } from '@/services/deletion/requests';

function overPending(pending: Arrival, earlier: Arrival | null) {
  const now = serverNow();
  const outcome = earlier
    ? `It would become one ${describeArrival(earlier, now)}.`
    : 'That one stands, and nothing is added. If its date is wrong, open it and correct the date.';
  return {
    title: 'This user already has a request',
    message: `It is one ${describeArrival(pending, now)}. ${outcome}`,
    verb: earlier ? 'Replace it' : 'Open it',
  };
}

/** Records a request that came by phone or email, and opens it. */
export function useRecordForm() {
  const session = useSession();
  const { confirm } = useFeedback();
  const [requestedAt] = useState(serverNow);
  const form = useForm({
    resolver: zodResolver(recordedRequestSchema),
    defaultValues: { requestedAt },
  });
  const checkClock = useDefaultNow(form, 'requestedAt', serverNow);
  const leave = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const saving = useSubmit(form, async fields => {
    await checkClock();
    const { id, alreadyPending } = await recordDeletion(session, fields);
    if (alreadyPending) {
      const earlier = supersedes(fields, alreadyPending) ? fields : null;
      if (!(await confirm(overPending(alreadyPending, earlier)))) return;
      if (earlier) await correctDeletion(session, { ...earlier, id });
    }
    leave(() => router.replace(`/admin/deletion/${id}`));
  });
  return { form, ...saving };
}
