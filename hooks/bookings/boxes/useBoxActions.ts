import { usePorts, useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import type { BoxTube } from '@/lib/bookings/boxes/answer';
import type { Box } from '@/lib/bookings/boxes/box';
import type { Line } from '@/lib/bookings/boxes/lines';
import { boxSheet, sheetFileName } from '@/lib/bookings/boxes/sheet';
import { moveToNextBox } from '@/services/bookings/boxes/store';

/** Makes a box's sheet on the phone, and prints or shares it. */
export function useBoxSheet(box: Box, lines: Line[], accountName: string) {
  const { device, lab } = usePorts();
  const inFront = useInFront();
  return useAction(async (way: 'print' | 'share') => {
    const pdf = await device.printToPdf(boxSheet(box, lines, lab, accountName), sheetFileName(box));
    if (!inFront()) return;
    await (way === 'print' ? device.sharing.print(pdf) : device.sharing.share([pdf]));
  });
}

export function useMoveToNextBox() {
  const session = useSession();
  const { toast } = useFeedback();
  return useAction(async ({ boxId, booking, code }: BoxTube) => {
    if (!boxId || !booking) return;
    await moveToNextBox(session, boxId, booking.id);
    toast({ title: `${code} waits for the next box` });
  });
}
