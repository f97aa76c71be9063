import { doc, serverTimestamp, type DocumentReference, type Transaction } from 'firebase/firestore';

import { CHECKED_BY_RULES } from '@/lib/checked-lists';
import { AppError, toAppError } from '@/lib/errors';
import { quoteCalls } from '@/lib/quotes/contract';
import { describeCap } from '@/lib/quotes/draft';
import { quoteContentSchema, sameContent, type Quote } from '@/lib/quotes/quote';
import { storedFields } from '@/lib/quotes/stored-fields';
import { CONFLICTS, mayReplace, quoteChangeSchema, type QuoteChange } from '@/lib/quotes/unsent';
import { tombstoneId } from '@/lib/stored';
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
      // An earlier version may have been shared before either reached the server.
      revisedAt: quote.revisedAt ? serverTimestamp() : null,
      updatedAt: serverTimestamp(),
    })
  );

const update: Write = (tx, ref, quote) =>
  tx.update(
    ref,
    withFormat({
      ...storedFields(quote),
      revisedAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    })
  );

/** Resolves to whether the rules let the write through. */
const tryTo = (write: Write, session: Session, quote: Quote) =>
  tryOnce(session, tx => write(tx, doc(session.db, 'quotes', quote.id), quote)).then(
    () => true,
    error => (toAppError(error).kind === 'forbidden' ? false : Promise.reject(error))
  );

/** From the server, since the account's listener can be behind. Rejects for a locked-out user. */
const readAccount = (session: Session, { clientAccountId }: Quote) =>
  tryOnce(session, tx => tx.get(doc(session.db, 'clientAccounts', clientAccountId)));

/** Writes over the stored quote, unless that is a version which the user has not seen. */
async function tryOverStored(write: Write, session: Session, change: QuoteChange) {
  let found = false;
  const checked: Write = async (tx, ref, quote) => {
    // The rules refuse to read a quote that is not there.
    const stored = quoteContentSchema.parse((await tx.get(ref)).data());
    found = true;
    if (!mayReplace(change, stored)) throw new AppError('conflict', CONFLICTS.changed);
    // A save that changes nothing, as after a lost answer, is no revision.
    if (change.action === 'delete' || !sameContent(stored, quote)) write(tx, ref, quote);
  };
  const written = await tryTo(checked, session, change.quote);
  return { written, found };
}

/** Saves for which the user saw no quote, until their first try. They need no look for a deletion. */
export const neverTried = new WeakSet<QuoteChange>();

/** An earlier try may have arrived unheard, and another phone may have deleted it since. */
async function isNew(session: Session, change: QuoteChange) {
  if (neverTried.delete(change)) return true;
  const { id, clientAccountId } = change.quote;
  const tombstone = doc(session.db, 'tombstones', tombstoneId('quotes', id, clientAccountId));
  return mayReplace(change, null) && !(await tryTo(tx => tx.get(tombstone), session, change.quote));
}

async function store(session: Session, change: QuoteChange) {
  const { quote } = change;
  if (quote.items.length > CHECKED_BY_RULES) {
    await session.call(quoteCalls.checkItems, { id: quote.id, list: quote.items });
  }
  const mayCreate = await isNew(session, change);
  if (mayCreate && (await tryTo(create, session, quote))) return;
  // Also for a new quote, which is there already if an answer was lost.
  const { written, found } = await tryOverStored(update, session, change);
  if (written) return;
  const cap: number = (await readAccount(session, quote)).get('maxDiscountPct');
  if (!found && !mayCreate) throw new AppError('conflict', CONFLICTS.deleted);
  if (quote.discountPct <= cap) throw new AppError('forbidden');
  throw new AppError('invalid', `The discount limit has changed. ${describeCap(cap)}`);
}

async function save(session: Session, change: QuoteChange) {
  const { rows } = quotesOf(session);
  const known = rows.get(change.quote.id);
  await store(session, change);
  // Just new enough to show until the listener brings the server's copy.
  rows.put({ ...change.quote, updatedAt: (known?.updatedAt ?? 0) + MICROSECOND });
}

async function remove(session: Session, change: QuoteChange) {
  const { written } = await tryOverStored((tx, ref) => tx.delete(ref), session, change);
  // A creator in good standing is refused only what is gone already.
  if (!written) await readAccount(session, change.quote);
  quotesOf(session).rows.remove(change.quote.id, Infinity);
}

export const QUOTE_CHANGES: OutboxKind<QuoteChange> = {
  name: 'quotes',
  schema: quoteChangeSchema,
  whenLost: { one: 'change to a quote', many: 'changes to quotes', advice: 'Check your quotes.' },
  laneOf: change => change.quote.id,

  async send(session, change) {
    await (change.action === 'save' ? save : remove)(session, change);
    quotesOf(session).commit();
  },
};
