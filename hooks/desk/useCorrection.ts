import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { detailsOf } from '@/lib/desk/registration-form';
import { sampleDetailsSchema, type Sample } from '@/lib/samples/sample';
import { correctDetails } from '@/services/desk/sample-changes';

export function useCorrection(sample: Sample, onSaved: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const [seenVersion] = useState(sample.detailsVersion);
  const form = useForm({
    resolver: zodResolver(sampleDetailsSchema),
    defaultValues: detailsOf(sample),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useSubmit(form, async (details, requestId) => {
    await correctDetails(session, { requestId, sampleId: sample.id, details, seenVersion });
    toast({ title: 'Details corrected' });
    leave(onSaved);
  });
  return { form, save };
}
