import { zodResolver } from '@hookform/resolvers/zod';
import { partition } from 'es-toolkit/array/partition';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSignal } from '@/hooks/useSignal';
import { useSubmit } from '@/hooks/useSubmit';
import { MOST_IN_A_BOX } from '@/lib/bookings/boxes/box';
import { handOverFormSchema } from '@/lib/bookings/boxes/contract';
import { awaitsBox, wasNeverBooked } from '@/lib/bookings/unsent';
import { handOverBox } from '@/services/bookings/boxes/store';
import { openBookingsOf } from '@/services/bookings/open-bookings';

export function useHandOver() {
  const session = useSession();
  const open = openBookingsOf(session);
  const { rows, ...state } = useSignal(open);
  const [unsent, sent] = partition(rows.filter(awaitsBox), ({ booking }) => booking.revision === 0);
  const bookings = sent.map(row => row.booking).reverse();

  // Each is ticked until the user says otherwise, as far as one box goes, and the oldest go first.
  const [{ usual, own }, setTicks] = useState({ usual: true, own: new Map<string, boolean>() });
  const chosen = new Set(
    bookings.filter(({ id }, n) => own.get(id) ?? (usual && n < MOST_IN_A_BOX)).map(it => it.id)
  );

  const form = useForm({
    resolver: zodResolver(handOverFormSchema),
    defaultValues: { courier: '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty || own.size > 0);
  const handOver = useSubmit(form, async ({ courier }, requestId) => {
    const { boxId } = await handOverBox(session, { requestId, courier, bookingIds: [...chosen] });
    // A box's page is in another navigator, so `replace` would throw the tabs away too.
    leave(() => {
      if (router.canGoBack()) router.back();
      router.push(`/box/${boxId}`);
    });
  });

  return {
    list: { ...state, retry: open.retry, loadMore: open.loadMore },
    bookings,
    unsent: unsent.map(row => row.booking),
    refused: rows.filter(wasNeverBooked).map(row => row.booking),
    chosen,
    toggle: (id: string) => setTicks({ usual, own: new Map(own).set(id, !chosen.has(id)) }),
    tickAll: (on: boolean) => setTicks({ usual: on, own: new Map() }),
    form,
    ...handOver,
  };
}
