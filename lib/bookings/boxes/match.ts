import type { BoxTube } from './answer';
import type { Box } from './box';
import type { SentScan } from './contract';

/**
 * Which of the samples and bookings with a scan's label it stands for. A list is a question for the
 * agent, and an empty one means that nothing has the label.
 */
export function matchScan(
  { seen, chosen }: Pick<SentScan, 'seen' | 'chosen'>,
  tubes: BoxTube[],
  box?: Pick<Box, 'id' | 'clientAccountId'>
): BoxTube | BoxTube[] {
  const shown = tubes.find(tube => tube.sampleId === seen?.sampleId);
  if (shown && chosen) return shown;

  const stands = (tube: BoxTube) => !tube.booking?.withdrawn;
  const isListed = (tube: BoxTube) => tube.boxId === box?.id;
  const likeliest =
    [
      tubes.filter(tube => isListed(tube) && stands(tube)),
      tubes.filter(tube => isListed(tube) || stands(tube)),
    ].find(some => some.length > 0) ?? tubes;
  const offers = tubes.filter(tube => tube === shown || likeliest.includes(tube));

  const [only, another] = offers;
  if (!only || another || (seen && only !== shown)) return offers;
  // This centre may have sent an unbooked tube under a label that another centre has booked.
  const isForeign = only.booking && box && only.clientAccountId !== box.clientAccountId;
  return isForeign ? offers : only;
}
