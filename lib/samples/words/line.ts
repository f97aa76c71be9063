import { isListedReason } from '@/lib/samples/reasons';
import { countOf } from '@/lib/text';
import type { Tone } from '@/lib/tone';

export interface Line {
  text: string;
  tone: Tone;
  /** Who did what the text tells. A screen adds their name. */
  actorId?: string;
}

/** Something true of a sample. Behind a more pressing point it is said briefly, or not at all. */
export interface Point extends Line {
  brief?: string;
}

/** "Potassium", or "3 tests". */
export const inBrief = (tests: { name: string }[]): string =>
  (tests.length === 1 && tests[0]?.name) || countOf(tests.length, 'test');

/** "Rejected: haemolysed". A typed reason keeps its capitals, since it may start with a name. */
export const because = (what: string, reason: string | null | undefined): string =>
  reason ? `${what}: ${isListedReason(reason) ? reason.toLowerCase() : reason}` : what;
