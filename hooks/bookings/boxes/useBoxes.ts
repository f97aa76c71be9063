import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useLiveList, useLiveRows } from '@/hooks/useLive';
import { useSignal } from '@/hooks/useSignal';
import { sortIntoPiles } from '@/lib/bookings/boxes/scan-list';
import { BOX_VIEWS } from '@/lib/bookings/boxes/views';
import { dotted } from '@/lib/text';
import { openBoxContents } from '@/services/bookings/boxes/contents';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { boxesOf } from '@/services/bookings/boxes/store';

export const useBoxes = (view: keyof typeof BOX_VIEWS) =>
  useLiveList(boxesOf(useSession()), BOX_VIEWS[view]);

export function useBoxContents(id: string) {
  const session = useSession();
  const contents = useMemo(() => openBoxContents(session, id), [session, id]);
  return { ...useSignal(contents), retry: contents.retry };
}

/** Keeps every centre's bookings on the phone, for a first scan that meets no network. */
export function useExpectedBookings(wanted = true) {
  const { expected } = receivingOf(useSession());
  useEffect(() => (wanted ? expected.subscribe(() => {}) : undefined), [expected, wanted]);
}

/** The boxes that the laboratory awaits, after any that this phone has scans in. */
export function useBoxesToReceive() {
  const session = useSession();
  const { rows, complete } = useBoxes('toReceive');
  const { scans } = useSignal(scanLogOf(session));
  const ids = uniq(compact(scans.map(scan => scan.boxId))).join();
  const begun = useLiveRows(
    boxesOf(session),
    useMemo(() => compact(ids.split(',')), [ids])
  ).flatMap(({ row }) => row ?? []);

  const boxes = uniqBy([...begun, ...rows], box => box.id).map(box => {
    const { aside, unsent } = sortIntoPiles(scans.filter(scan => scan.boxId === box.id));
    const warning = dotted(
      aside.length > 0 && `${aside.length} to set aside`,
      unsent.length > 0 && `${unsent.length} not sent`
    );
    return { box, warning };
  });
  return { boxes, complete };
}

/** Opens a box, and Receive on it. */
export function useReceiveBox() {
  const log = scanLogOf(useSession());
  return (boxId: string) => log.open(boxId).then(() => router.navigate('/staff/receive'));
}
