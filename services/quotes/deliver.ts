import { doc, serverTimestamp, type DocumentReference, type Transaction } from 'firebase/firestore';

import { AppError, toAppError } from '@/lib/errors';
import { describeCap } from '@/lib/quotes/draft';
import type { Quote } from '@/lib/quotes/quote';
import { storedFields } from '@/lib/quotes/stored-fields';
import { quoteChangeSchema, type QuoteChange } from '@/lib/quotes/unsent';
import type { OutboxKind } from '@/services/outbox/outbox';
import { tryOnce } from '@/services/outbox/try-once';
import { withFormat } from '@/services/session/format';
import type { Session } from '@/services/session/session';

import { quotesOf } from './store';

type Write = (tx: Transaction, ref: DocumentReference, quote: Quote) => unknown;

const MICROSECOND = 0.001;

const create: Write = (tx, ref, quote) =>
  tx.set(
    ref,
    withFormat({
      ...storedFields(quote),
      clientAccountId: quote.clientAccountId,
      createdBy: quote.createdBy,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    })
  );

const update: Write = (tx, ref, quote) =>
  tx.update(ref, withFormat({ ...storedFields(quote), updatedAt: serverTimestamp() }));

/** Resolves to whether the rules let the write through. */
const tryTo = (write: Write, session: Session, quote: Quote) =>
  tryOnce(session, tx => write(tx, doc(session.db, 'quotes', quote.id), quote)).then(
    () => true,
    error => (toAppError(error).kind === 'forbidden' ? false : Promise.reject(error))
  );

/** From the server, since the account's listener can be behind. Rejects for a locked-out user. */
const readAccount = (session: Session, { clientAccountId }: Quote) =>
  tryOnce(session, tx => tx.get(doc(session.db, 'clientAccounts', clientAccountId)));

async function save(session: Session, quote: Quote) {
  const { rows } = quotesOf(session);
  const known = rows.get(quote.id);
  // A new quote is there already if an answer was lost, and an old one is gone if another phone
  // deleted it. The rules refuse both as they do a bad quote.
  const [likely, otherwise] = known ? [update, create] : [create, update];
  if (!(await tryTo(likely, session, quote)) && !(await tryTo(otherwise, session, quote))) {
    const cap: number = (await readAccount(session, quote)).get('maxDiscountPct');
    if (quote.discountPct <= cap) throw new AppError('forbidden');
    throw new AppError('invalid', `The discount limit has changed. ${describeCap(cap)}`);
  }
  // Just new enough to show until the listener brings the server's copy.
  rows.put({ ...quote, updatedAt: (known?.updatedAt ?? 0) + MICROSECOND });
}

async function remove(session: Session, quote: Quote) {
  const deleted = await tryTo((tx, ref) => tx.delete(ref), session, quote);
  // A creator in good standing is refused only what is gone already.
  if (!deleted) await readAccount(session, quote);
  quotesOf(session).rows.remove(quote.id, Infinity);
}

export const QUOTE_CHANGES: OutboxKind<QuoteChange> = {
  name: 'quotes',
  schema: quoteChangeSchema,
  whenLost: { one: 'change to a quote', many: 'changes to quotes', advice: 'Check your quotes.' },
  laneOf: change => change.quote.id,

  async send(session, { action, quote }) {
    await (action === 'save' ? save : remove)(session, quote);
    quotesOf(session).commit();
  },
};
