import { serverTimestamp } from 'firebase/firestore';

import { demoItems } from '@/dev/lab/quotes';
import { quotesMatching } from '@/lib/quotes/search';
import { openList } from '@/services/live/live-list';
import { quotesOf } from '@/services/quotes/store';
import { withFormat } from '@/services/session/format';

export const CONTENT = {
  recipientName: 'Mira Rao',
  items: demoItems('LIP', 'A1C'),
  discountPct: 10,
};

/** A quote as its creator writes it, without the outbox. */
export const plainQuote = (creator, fields) => ({
  clientAccountId: creator.clientAccountId,
  createdBy: creator.id,
  ...CONTENT,
  subtotal: 800,
  total: 720,
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  ...withFormat({}),
  ...fields,
});

export const quoteList = ({ session }, query = '') =>
  openList(quotesOf(session), quotesMatching(query));
