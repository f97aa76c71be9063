import { z } from 'zod';

import { optionalText, orNull, requiredText, time } from '@/lib/fields';
import { dateAt } from '@/lib/laboratory/time-zone';
import { countOf } from '@/lib/text';
import { formatSpan, MINUTE } from '@/lib/time';

/** What an admin sets for a source. */
export const sourceSettingsSchema = z.object({
  name: requiredText(60, 'Give it a name.'),
  /** Its messages are stored with what would happen, and change nothing, then or later. */
  trial: z.boolean(),
  /** A test system. Its training and debugging messages are applied like any other. */
  takesTraining: z.boolean(),
  /** The `field` of one of a message's `idFields`. Plain JSON and bare PDFs need none. */
  codeField: optionalText(200),
  /** The `field` of one of its `clientFields`. Without one, HL7 and FHIR register nothing. */
  clientField: optionalText(200),
});

export type SourceSettings = z.output<typeof sourceSettingsSchema>;

const count = z.number().default(0);
const countsSchema = z.object({ received: count, asked: count, setAside: count });

/** `feedSources`: a system that sends messages. Staff read it, and it is never deleted. */
export const sourceSchema = sourceSettingsSchema.extend({
  id: z.string(),
  /** The last four characters of its key. Null if it has none yet, or that was revoked. */
  keyEnd: orNull(z.string()),
  keyIssuedAt: orNull(time),
  /** The last time, which a new key does not undo. */
  keyRevokedAt: orNull(time),
  lastMessageAt: orNull(time),
  /** The connector's last sign of life. Null for a system that posts by itself. */
  heartbeat: orNull(
    z.object({
      at: time,
      queued: z.number(),
      oldestMs: z.number().nullable(),
      refused: z.number(),
      failing: z.array(z.string()).default([]),
    })
  ),
  /** By the laboratory's date. Only the latest day is kept. Read it with `countsToday`. */
  days: z.record(z.string(), countsSchema).default({}),
  /** The messages of the present minute, for the limit on their rate. */
  minute: z.object({ startedAt: time, count }).default({ startedAt: 0, count: 0 }),
  createdAt: time,
  updatedAt: time,
});

export type Source = z.infer<typeof sourceSchema>;

/** `unaided` went through by themselves. Those that wait now are counted on the open questions. */
export function countsToday({ days }: Source, now: number, timeZone: string) {
  const counts = countsSchema.parse(days[dateAt(now, timeZone)] ?? {});
  return { ...counts, unaided: Math.max(0, counts.received - counts.asked - counts.setAside) };
}

/** A connector reports at least once a minute. */
const PATIENCE = 3 * MINUTE;

export const isSilent = ({ heartbeat }: Source, now: number) =>
  heartbeat !== null && now - heartbeat.at > PATIENCE;

/** What staff must be told about a source's connector, or null if all is well. */
export function troubleOf(source: Source, now: number): string | null {
  const { heartbeat, keyEnd } = source;
  if (!heartbeat || !keyEnd) return null;
  const { at, queued, oldestMs, refused, failing } = heartbeat;
  if (isSilent(source, now)) return `The connector has been silent for ${formatSpan(now - at)}.`;
  if (oldestMs !== null && oldestMs > PATIENCE) {
    return `The connector holds ${countOf(queued, 'message')}, the oldest for ${formatSpan(oldestMs)}.`;
  }
  if (failing.length > 0) return `The connector keeps failing at “${failing.join('” and “')}”.`;
  return refused > 0 ? `The connector has kept ${countOf(refused, 'refused file')} aside.` : null;
}

/** Long enough for every try at a message whose work was cut short. */
const TRIES_TAKE = 20 * MINUTE;

/** Whether stored messages may be left undone, with no heartbeat or new message to take them up. */
export function needsNudge(source: Source, hasQuestions: boolean, now: number): boolean {
  const { heartbeat, keyEnd, trial, lastMessageAt } = source;
  if (heartbeat || !keyEnd || trial || lastMessageAt === null) return false;
  const quiet = now - lastMessageAt;
  return quiet > MINUTE && (hasQuestions || quiet < TRIES_TAKE);
}
