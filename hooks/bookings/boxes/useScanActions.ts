import { union } from 'es-toolkit/array/union';
import { router } from 'expo-router';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import type { BoxTube, Obstacle } from '@/lib/bookings/boxes/answer';
import type { Problem } from '@/lib/bookings/boxes/contract';
import { discrepancies, outOf } from '@/lib/bookings/boxes/describe';
import type { Scan } from '@/lib/bookings/boxes/scan-list';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';

const RECORDED =
  'Its arrival stays recorded. If the tube is not here, open the sample and hold or reject it.';

const BEFORE_REMOVING: Partial<Record<Scan['answer']['outcome'], string>> = {
  received: RECORDED,
  on_hold: RECORDED,
  failed: 'This scan got no answer, and will not be sent again.',
};

export function useScanActions(scan: Scan) {
  const session = useSession();
  const log = scanLogOf(session);
  const { confirm } = useFeedback();
  return {
    /** Scans a code in this one's place. */
    rescan: (code: string) => receivingOf(session).scan([code], scan.id),

    choose: (tube: BoxTube) => log.amend(scan, { seen: tube, chosen: true }),

    /** For a tube that turns out to be the first of another box. */
    chooseWithBox(tube: BoxTube) {
      log.open(tube.boxId);
      log.amend(scan, { seen: tube, chosen: true, boxId: tube.boxId });
    },

    /** What the agent allowed for a booking does not hold for one that has changed. */
    goOn: (tube: BoxTube, past: Obstacle) =>
      log.amend(scan, {
        seen: tube,
        chosen: true,
        despite: past === 'edited' ? [] : union(scan.despite, [past]),
      }),

    /** `tube` is what the agent was looking at, if the phone knew the label. */
    report: (problem: Problem, tube: BoxTube | null) =>
      log.amend(scan, { problem, ...(tube && !tube.booking && { seen: tube, chosen: true }) }),

    async remove() {
      const message = BEFORE_REMOVING[scan.answer.outcome];
      const title = `Take ${scan.id} off this list?`;
      if (!message || (await confirm({ title, message, verb: 'Take off' })))
        await log.remove(scan.id);
    },
  };
}

export function useCloseBox(onClosed: () => void) {
  const receiving = receivingOf(useSession());
  const { toast } = useFeedback();
  return useAction(async () => {
    const box = await receiving.close();
    onClosed();
    toast({
      title: `Box closed · ${outOf(box.count - box.missing, box.count)} arrived`,
      ...(discrepancies(box) && { body: discrepancies(box), tone: 'warning' }),
      onPress: () => router.push(`/box/${box.id}`),
    });
  });
}
