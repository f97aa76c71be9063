import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { useSubmit } from '@/hooks/useSubmit';
import type { Booking } from '@/lib/bookings/booking';
import {
  asOnMenu,
  bookingDraftSchema,
  bookingFormSchema,
  type BookingDraft,
} from '@/lib/bookings/form';
import { redrawnTests } from '@/lib/samples/follow-ups';
import { codesOf, testsToRedraw } from '@/lib/samples/ordered-test';
import { saveBooking } from '@/services/bookings/changes';
import { bookingDraftsOf } from '@/services/bookings/drafts';
import { samplesOf } from '@/services/samples/store';

export const BOOKED_TOAST = 'booked';

/** The form for a new booking, or for a change to the one that the user has `seen`. */
export function useBookingForm(
  start: BookingDraft,
  onSaved: (it: Booking) => void,
  seen?: Booking
) {
  const session = useSession();
  const { menu } = useMenu();
  const form = useForm({ resolver: zodResolver(bookingFormSchema), defaultValues: start });
  const saving = useSubmit(form, async content => {
    const tests = asOnMenu(content.tests, menu);
    const rejected = samplesOf(session).rows.get(content.replacesId ?? '');
    // This refuses a redraw with none of the rejected tests, as the laboratory would.
    if (rejected && testsToRedraw(rejected).length > 0) redrawnTests(rejected, codesOf(tests));
    onSaved(await saveBooking(session, { ...content, tests }, seen));
  });
  return { form, ...saving };
}

export const useDraftsLoaded = () => useSignal(bookingDraftsOf(useSession()).loaded);

/** A new booking, which is kept as it is typed. `onEnd` gets the booking, or null if it was cleared. */
export function useNewBooking(
  origin: string,
  start: BookingDraft,
  onEnd: (it: Booking | null) => void
) {
  const session = useSession();
  const { toast } = useFeedback();
  const showError = useShowError();
  const [{ resumed, keep }] = useState(() => {
    const drafts = bookingDraftsOf(session);
    let last = drafts.find(origin) ?? start;
    return {
      resumed: drafts.find(origin),
      keep(draft: BookingDraft | null) {
        if (isEqual(draft, last)) return;
        last = draft ?? last;
        drafts.keep(origin, isEqual(draft, start) ? null : draft).catch(showError);
      },
    };
  });

  function end(booking: Booking | null) {
    keep(null);
    onEnd(booking);
  }

  const { form, ...saving } = useBookingForm(resumed ?? start, booking => {
    const body = session.connection.offline.get() ? 'It is sent when you are online.' : undefined;
    toast({ id: BOOKED_TOAST, title: `${booking.code} booked`, body, news: true });
    end(booking);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => keep(bookingDraftSchema.parse(values)),
      }),
    [form, keep]
  );

  return { form, ...saving, resumed: resumed !== undefined, clear: () => end(null) };
}
