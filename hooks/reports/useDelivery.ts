import { useName } from '@/hooks/people/usePeople';
import { doneBy } from '@/lib/samples/describe';
import { partHolding, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { delivery, recalls } from '@/lib/samples/words/report-lines';

/** What has become of one part, in words. There are none until something of it has left the app. */
export function useDelivery(sample: Sample, part: ReportPart) {
  const latest = partHolding(sample, part.version) ?? part;
  const alone = { ...sample, parts: [latest] };
  const [recall] = recalls(alone);
  const { text, actorId = null } = recall ?? delivery(alone);
  const words = doneBy(text, useName(actorId));
  return { text: latest.handovers.length > 0 ? words : undefined, recalled: Boolean(recall) };
}
