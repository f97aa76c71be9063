import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array/chunk';

import { DEMO_MENU } from '@/dev/demo/menu';
import { db, toStored } from '@/functions/core/firestore';
import type { User } from '@/lib/people/profile';
import { toItem } from '@/lib/quotes/items';
import { quoteSchema, type Quote } from '@/lib/quotes/quote';
import { storedFields } from '@/lib/quotes/stored-fields';
import { MINUTE } from '@/lib/time';

export const demoItems = (...codes: string[]) =>
  codes.flatMap(code => DEMO_MENU.filter(test => test.code === code)).map(toItem);

/** Writes a user's past quotes, newest first. Add them before a phone signs in, as with samples. */
export async function addQuotes(creator: User, wanted: Partial<Quote>[]): Promise<Quote[]> {
  const now = Date.now();
  const quotes = wanted.map((fields, index) => {
    const { createdAt = now - (index + 1) * MINUTE } = fields;
    return quoteSchema.parse({
      id: randomUUID(),
      clientAccountId: creator.clientAccountId,
      createdBy: creator.id,
      recipientName: null,
      items: demoItems('LIP', 'A1C', 'GLU-F'),
      discountPct: 0,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    });
  });
  for (const group of chunk(quotes, 200)) {
    const batch = db.batch();
    for (const quote of group) {
      batch.create(db.doc(`quotes/${quote.id}`), toStored({ ...quote, ...storedFields(quote) }));
    }
    await batch.commit();
  }
  return quotes;
}
