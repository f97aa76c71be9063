import { uniq } from 'es-toolkit/array/uniq';
import { useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useMenu, useMenuSearch } from '@/hooks/menu/useMenu';
import { useTestUsage } from '@/hooks/menu/useTestUsage';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useLiveList } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { toBookedTest } from '@/lib/bookings/form';
import { returningPatients, samplesOnMobile } from '@/lib/bookings/returning';
import { shortlists } from '@/lib/menu/usage';
import { parseMobile } from '@/lib/samples/patient';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { samplesOf } from '@/services/samples/store';

import { useOpenBookings } from './useBookings';

const TESTS_OFFERED = 4;
const RECENT = SAMPLE_VIEWS.all();

/** The account's earlier patients on a mobile, from one page of its samples and its open bookings. */
export function useReturningPatients(typed: string) {
  const mobile = parseMobile(typed);
  const view = useMemo(() => samplesOnMobile(mobile), [mobile]);
  const samples = useLiveList(samplesOf(useSession()), view).rows;
  const open = useOpenBookings().rows;
  const now = useNow();
  return useMemo(() => {
    const booked = open.flatMap(({ booking }) => (booking.patientMobile === mobile ? booking : []));
    return mobile ? returningPatients([...samples, ...booked], now) : [];
  }, [mobile, samples, open, now]);
}

/** Tests to add with one tap: these first, then the user's and the account's usual ones. */
export function useLikelyTests(first: string[]) {
  const { menu } = useMenu();
  const { favourites } = useTestUsage('', useMenuSearch(), 'active');
  const { usage = [], usual = [], everyday = [] } = favourites ?? {};
  const { mostUsed, recent } = shortlists(usage);
  return uniq([...first, ...mostUsed, ...usual, ...recent, ...everyday])
    .flatMap(code => menu.get(code) ?? [])
    .filter(test => test.active)
    .slice(0, TESTS_OFFERED)
    .map(toBookedTest);
}

/** Whether the account is a hospital, or its latest samples have hospital numbers or wards. */
export function useHasWards(): boolean {
  const samples = useLiveList(samplesOf(useSession()), RECENT).rows;
  const booked = useOpenBookings().rows.map(it => it.booking);
  const isHospital = useOwnAccount()?.type === 'hospital';
  return isHospital || [...samples, ...booked].some(it => it.hospitalNumber ?? it.ward);
}
