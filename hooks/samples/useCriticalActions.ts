import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { AppError } from '@/lib/errors';
import { openCriticals } from '@/lib/samples/critical';
import {
  acknowledgementSchema,
  raisingSchema,
  readBackSchema,
} from '@/lib/samples/critical-contract';
import { testsLeft } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { criticalsOf } from '@/services/samples/criticals';

const onScreen = (sample: Sample) => ({
  sampleId: sample.id,
  criticalIds: openCriticals(sample).map(it => it.id),
});

export function useRaiseForm(sample: Sample, onRaised: () => void) {
  const { raise } = criticalsOf(useSession());
  const { toast } = useFeedback();
  const tests = testsLeft(sample);
  const form = useForm({
    resolver: zodResolver(raisingSchema),
    defaultValues: { testCode: tests.length === 1 ? tests[0]?.code : '', value: '', note: '' },
  });
  const submitting = useSubmit(form, async (values, requestId) => {
    if (!(await raise({ ...values, requestId, sampleId: sample.id }))) {
      throw new AppError('conflict', 'This result has already been raised.', 'value');
    }
    toast({ title: 'Critical result raised' });
    onRaised();
  });
  return { form, tests, ...submitting };
}

export function useAcknowledgement(sample: Sample) {
  const { acknowledge } = criticalsOf(useSession());
  // A centre's phone is often shared, so the name is typed and never taken from the sign-in.
  const form = useForm({
    resolver: zodResolver(acknowledgementSchema),
    defaultValues: { name: '', passedTo: '' },
  });
  const submitting = useSubmit(form, async (values, requestId) => {
    await acknowledge({ ...values, ...onScreen(sample), requestId });
    form.reset();
  });
  return { form, ...submitting };
}

export function useCallRecord(sample: Sample) {
  const { recordReadBack, recordNoAnswer } = criticalsOf(useSession());
  const form = useForm({
    resolver: zodResolver(readBackSchema),
    defaultValues: { name: '', readBack: false },
  });
  // What was read back says nothing of a result, or a patient's name, that has come since.
  const shown = onScreen(sample).criticalIds.join();
  useEffect(() => form.setValue('readBack', false), [form, shown]);
  const submitting = useSubmit(form, async (values, requestId) => {
    await recordReadBack({ ...values, ...onScreen(sample), requestId });
    form.reset();
  });
  const noAnswer = useAction((_, requestId) => recordNoAnswer({ ...onScreen(sample), requestId }));
  return { form, noAnswer, ...submitting };
}

export function useRetractCritical({ id: sampleId }: Sample) {
  const { retract } = criticalsOf(useSession());
  return (criticalId: string, reason: string, requestId: string) =>
    retract({ sampleId, criticalId, reason, requestId });
}
