import type { EntryName } from '@/services/storage/mirror';

/** In place of an id: an item that the user gave up, and so would not miss. */
export const DISCARDED = 'discarded';
/** In place of an id: damage that took an unknown number of items. */
export const UNCOUNTED = 'uncounted';

/** Each item is an entry. Names sort in the queue's order, and still tell of one that is damaged. */
export const itemEntry = (kind: string, place: number, id: string): EntryName =>
  `unsent/${kind}/${String(place).padStart(9, '0')}/${id}`;

export function parseItemEntry(entry: EntryName) {
  const [, , place, id] = entry.split('/');
  return { place: Number(place), id };
}
