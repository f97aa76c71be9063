import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { doneBy, headline } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';
import type { Line } from '@/lib/samples/words/line';

/** A sample's headline, ending in the name of whoever did what it tells. */
export function useHeadline(sample: Sample): Line {
  const { text, tone, actorId } = headline(sample, useNow());
  return { text: doneBy(text, useName(actorId ?? null)), tone };
}
