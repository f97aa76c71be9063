import { db, leaveTombstone } from '@/functions/core/firestore';

/** Safe to run twice or late: a quote that has been saved again since is left alone. */
export const announceDeletion = (quoteId: string, clientAccountId: string) =>
  db.runTransaction(async tx => {
    const quote = await tx.get(db.collection('quotes').doc(quoteId));
    if (!quote.exists) leaveTombstone(tx, quote.ref, clientAccountId);
  });
