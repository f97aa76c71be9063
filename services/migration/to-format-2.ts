import { z } from 'zod';

import { parseJson } from '@/lib/json';
import { itemEntry, UNCOUNTED } from '@/services/outbox/entries';

import type { Entry, PhoneStep } from './step';

const itemSchema = z.looseObject({
  payload: z.looseObject({ id: z.string() }),
  failure: z.string().nullable(),
});
type Item = z.infer<typeof itemSchema>;

/** All that 1.1.0 noted when the rules refused it, as they do once the laboratory is migrated. */
const REFUSED_BY_RULES = 'Your account is not allowed to do this.';

const unsent =
  (change: (payload: Item['payload'], caches: unknown[]) => object) =>
  ({ payload, failure, ...rest }: Item, caches: unknown[]) => ({
    ...rest,
    payload: change(payload, caches),
    failure: failure === REFUSED_BY_RULES ? null : failure,
  });

/** An outbox was one list. Of a damaged one, each item that is still whole is kept. */
function splitOutbox(kind: string, text: string): Entry[] {
  // Quotation marks are escaped inside a user's text, so this matches only where an item starts.
  const pieces = text.split(/(?=\{"payload":)/).map(it => it.slice(0, it.lastIndexOf('}') + 1));
  const whole = parseJson(z.array(itemSchema), text);
  const items = whole ?? pieces.flatMap(piece => parseJson(itemSchema, piece) ?? []);
  const entries = items.map((item, at): Entry => [itemEntry(kind, at, item.payload.id), item]);
  return whole ? entries : [...entries, [itemEntry(kind, items.length, UNCOUNTED), 'damaged']];
}

const oldHandover = z.looseObject({ kind: z.string(), samples: z.array(z.looseObject({})) });

/** 1.1.0 noted neither the time of a handover nor the number shown. */
function withTimeAndMobile(payload: object) {
  const old = oldHandover.safeParse(payload).data;
  if (!old) return payload;
  const samples = old.samples.map(sample => ({ mobile: null, ...sample }));
  return { at: null, ...old, kind: old.kind === 'share' ? 'send' : old.kind, samples };
}

const samplesCache = z.object({ rows: z.array(z.object({ id: z.string(), code: z.string() })) });

/**
 * A draft or a message had only its sample's code. On the server that code may be another patient's
 * by now, so the id comes from the phone's old samples. Without one, the code goes as plain words.
 */
function withSampleId(old: Record<string, unknown>, caches: unknown[]) {
  const samples = caches.flatMap(cache => samplesCache.safeParse(cache).data?.rows ?? []);
  return { ...old, sampleId: samples.find(it => it.code === old.sampleCode)?.id ?? null };
}

const withId = z.looseObject({ id: z.string() });
const quotesCache = z.object({ rows: z.array(withId.extend({ discountPct: z.number() })) });

/** A change to a quote did not say which version it replaces. That is the one the phone held. */
function withReplaced(old: Record<string, unknown>, caches: unknown[]) {
  const quotes = caches.flatMap(cache => quotesCache.safeParse(cache).data?.rows ?? []);
  const quote = withId.safeParse(old.quote).data;
  const held = quotes.filter(it => it.id === quote?.id);
  const isNew = held.length === 0 && quote?.updatedAt === 0;
  return { ...old, replaces: isNew ? [null] : held };
}

export const TO_FORMAT_2: PhoneStep = {
  to: 2,
  fetchedAgain: ['cache/', 'kept/menu'],
  consults: ['cache/samples', 'cache/quotes'],

  read(name, [own, ...parts]) {
    // An entry's own row held only the number of its parts.
    const text = name === 'profile' ? own : parts.join('');
    const [area, kind = ''] = name.split('/');
    return area === 'unsent'
      ? splitOutbox(kind, text ?? '')
      : [[name, parseJson(z.unknown(), text)]];
  },

  changes: {
    'unsent/messages/': unsent(withSampleId),
    'kept/draft/': withSampleId,
    'unsent/quotes/': unsent(withReplaced),
    'unsent/handovers/': unsent(withTimeAndMobile),
  },
};
