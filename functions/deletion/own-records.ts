import type { DocumentData, Query } from 'firebase-admin/firestore';

import type { Handler } from '@/functions/core/serve';
import type { deletionCalls } from '@/lib/deletion/contract';

import { personalDataOf } from './personal-data';

/** A busy account's user has tens of thousands of notifications, too many to hold as documents. */
const PAGE = 500;

async function* inPages(query: Query) {
  for (let page = query.limit(PAGE); ;) {
    const { docs } = await page.get();
    yield* docs;
    if (docs.length < PAGE) return;
    page = page.startAfter(docs.at(-1));
  }
}

async function inOrder<Row>(
  rows: Query | Query[],
  timeField: string,
  pick: (stored: DocumentData) => Row
) {
  const picked: (Row & { at: number })[] = [];
  for (const query of [rows].flat()) {
    for await (const row of inPages(query)) {
      picked.push({ ...pick(row.data()), at: row.get(timeField).toMillis() });
    }
  }
  return picked.sort((a, b) => a.at - b.at);
}

export const copyOwnRecords: Handler<typeof deletionCalls.copyOwnRecords> = async (_, caller) => {
  const data = personalDataOf(caller.id);
  const [messages, notifications, quotes, bookings, calls] = await Promise.all([
    inOrder(data.messages, 'sentAt', ({ body, sampleCode, attachment }) => ({
      body,
      sampleCode,
      file: attachment?.name ?? null,
    })),
    inOrder(data.notifications, 'createdAt', ({ title, sampleCode }) => ({ title, sampleCode })),
    inOrder(data.quotes, 'createdAt', ({ recipientName, items, total }) => ({
      recipientName,
      tests: items.map((item: { name: string }) => item.name),
      total,
    })),
    // The patient's details are not the user's own.
    inOrder(data.bookings, 'createdAt', ({ code, state }) => ({ code, state })),
    inOrder(data.calls, 'startedAt', ({ durationSec }) => ({ durationSec })),
  ]);
  const notUnsent = messages.filter(it => it.body ?? it.sampleCode ?? it.file);
  return { messages: notUnsent, notifications, quotes, bookings, calls };
};
