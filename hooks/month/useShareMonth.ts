import { usePorts } from '@/contexts/AppContext';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useAction } from '@/hooks/useAction';
import { useInFront } from '@/hooks/useInFront';
import { monthName } from '@/lib/month/calendar';
import type { Figures } from '@/lib/month/figures';
import { monthPage } from '@/lib/month/month-page';
import { safeFileName } from '@/lib/text';

/** Makes a PDF of the figures that are on the screen, and opens the share sheet. */
export function useShareMonth() {
  const { device, lab } = usePorts();
  const forLab = useIsStaff();
  const inFront = useInFront();
  return useAction(async ({ figures, whose }: { figures: Figures; whose: string }) => {
    const name = `${safeFileName(whose, 40)} ${monthName(figures.month)}.pdf`;
    const pdf = await device.printToPdf(monthPage(figures, { lab, whose, forLab }), name);
    if (inFront()) await device.sharing.share([pdf]);
  });
}
