import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useDefaultNow } from '@/hooks/useDefaultNow';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { collectedJustNow, detailsOf, registrationFormSchema } from '@/lib/desk/registration-form';
import { codesOf, testsToRedraw } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { registerOne } from '@/services/desk/registration';

const closeForm = () => (router.canGoBack() ? router.back() : router.replace('/staff/desk'));

/** A sample's screen is in another navigator, so `replace` would throw the staff's tabs away too. */
function openInstead(sampleId: string) {
  closeForm();
  router.push(`/sample/${sampleId}`);
}

/** `scanned` is a code in the open box that no sample has. Its tube is received once registered. */
export function useRegistration(replacing?: Sample, scanned?: string) {
  const session = useSession();
  const { toast } = useFeedback();
  const [defaultValues] = useState(() => ({
    ...detailsOf(replacing),
    testCodes: replacing ? codesOf(testsToRedraw(replacing)) : [],
    clientAccountId: replacing?.clientAccountId ?? '',
    replacesId: replacing?.id ?? null,
    code: scanned ?? '',
    collectedAt: collectedJustNow(),
  }));
  const form = useForm({ resolver: zodResolver(registrationFormSchema), defaultValues });
  const checkClock = useDefaultNow(form, 'collectedAt', collectedJustNow);
  const leave = useLeaveGuard(form.formState.isDirty);

  const [then, setThen] = useState<'open' | 'next'>('open');
  const wanted = useRef(then);
  const saving = useSubmit(form, async (entry, requestId) => {
    await checkClock();
    const sampleId = await registerOne(session, entry, requestId);
    toast({ id: 'registered', title: `${entry.code} registered` });
    if (scanned) {
      scanLogOf(session).add([entry.code], scanned);
      return leave(closeForm);
    }
    if (wanted.current === 'open') return leave(() => openInstead(sampleId));
    // The next tube in the box comes from the same account, at about the same time.
    form.reset({ ...form.getValues(), ...detailsOf(), code: '' }, { keepFieldsRef: true });
    form.setFocus('code');
  });

  /** Both buttons are one action, so a retry by either is known for the same request. */
  const buttonFor = (afterwards: typeof then) => ({
    busy: saving.busy && then === afterwards,
    disabled: saving.busy && then !== afterwards,
    onPress() {
      wanted.current = afterwards;
      setThen(afterwards);
      saving.submit();
    },
  });

  return { form, andOpen: buttonFor('open'), andNext: buttonFor('next') };
}
