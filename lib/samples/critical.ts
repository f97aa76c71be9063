import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

/** How a critical result stopped being open. */
const closingSchema = z.object({
  how: z.enum(['acknowledged', 'read_back', 'retracted']),
  /** The full name of whoever has the result, or why it was retracted. */
  words: z.string(),
  passedTo: orNull(z.string()),
  actorId: z.string(),
  at: time,
});

/** A result that someone must act on at once. */
export const criticalSchema = z.object({
  id: z.string(),
  testCode: z.string(),
  testName: z.string(),
  value: z.string(),
  note: orNull(z.string()),
  raisedBy: z.string(),
  raisedAt: time,
  /** When staff last rang about it and nobody answered. */
  triedAt: orNull(time),
  closing: orNull(closingSchema),
});

export type Critical = z.infer<typeof criticalSchema>;
export type Closing = z.infer<typeof closingSchema>;

/** Oldest first. */
export const openCriticals = ({ criticals }: { criticals: Critical[] }) =>
  criticals.filter(it => !it.closing);

export const stands = ({ closing }: Critical) => closing?.how !== 'retracted';

/** "Potassium 7.1 mmol/L". A value that names its own part of a panel follows a colon. */
export const criticalResult = ({ testName, value }: Pick<Critical, 'testName' | 'value'>) =>
  `${testName}${/^[<>≤≥\d]/.test(value) ? '' : ':'} ${value}`;

export function describeClosing({ how, words, passedTo }: Closing): string {
  if (how === 'retracted') return `Retracted: ${words}`;
  if (how === 'read_back') return `Read back by ${words} on the phone`;
  return `Acknowledged by ${words}${passedTo ? `, and passed on to ${passedTo}` : ''}`;
}

const AGAIN = /(?:-again(\d+))?$/;
const nextId = (id: string) => id.replace(AGAIN, (_, n = 0) => `-again${Number(n) + 1}`);

/** The id that it was raised under, however often it has been reopened since. */
export const firstIdOf = ({ id }: Critical) => id.replace(AGAIN, '');

/**
 * Whoever has a result that stands must be told of it afresh. It takes a new id, so that a
 * signature that is already on its way does not close it.
 */
export const reopened = (criticals: Critical[]): Critical[] =>
  criticals.map(it =>
    stands(it) ? { ...it, id: nextId(it.id), triedAt: null, closing: null } : it
  );

/** An account that a sample moves to has not heard of its results, whoever else acknowledged them. */
export const criticalsForNewAccount = (criticals: Critical[]): Critical[] =>
  reopened(criticals.filter(stands)).map(it => ({ ...it, note: null }));
