import { range } from 'es-toolkit/math/range';

import { FORMAT } from '@/lib/format';

/** Every key names its format, so no release reads, or writes over, what another has stored. */
export const rootOf = (format: number) => `vialine/v${format}/`;

export const userRoot = (userId: string) => `${rootOf(FORMAT)}${userId}/`;
export const PROFILE_KEY = `${rootOf(FORMAT)}profile`;

/** The format is NaN for a key that is not the app's own, such as Firebase's. */
export function parseKey(key: string) {
  const [, format, userId, name = ''] = /^vialine\/v(\d+)\/(?:([^/]+)\/)?(.*)/.exec(key) ?? [];
  return { format: Number(format), userId, name };
}

// An Android row fails near 2 MB, and a character can take three bytes.
const PART_LENGTH = 500_000;
const HEADER = /^(\d{1,9}):/;
const LATER_PART = /#\d+$/;

const partKeys = (key: string, length: number) => [
  key,
  ...range(1, Math.ceil(length / PART_LENGTH)).map(part => `${key}#${part}`),
];

/** The key of the entry that a row belongs to. */
export const entryKeyOf = (key: string) => key.replace(LATER_PART, '');

/** The keys of all an entry's rows, given what the first holds. */
export const rowKeys = (key: string, first: string) =>
  partKeys(key, Number(HEADER.exec(first)?.[1] ?? 0));

/** A text as rows of storage. The first starts with the text's length, so that any cut shows. */
export function toRows(key: string, text: string): [key: string, value: string][] {
  // Half an emoji would not survive the trip to native storage.
  const edge = (at: number) => (/[\udc00-\udfff]/.test(text.charAt(at)) ? at + 1 : at);
  return partKeys(key, text.length).map((partKey, part) => [
    partKey,
    (part === 0 ? `${text.length}:` : '') +
      text.slice(edge(part * PART_LENGTH), edge((part + 1) * PART_LENGTH)),
  ]);
}

/** The text that `toRows` stored in these rows, or null if it is not all there. */
export function joinRows(rows: (string | null | undefined)[]): string | null {
  const text = rows.join('').replace(HEADER, '');
  return rows[0]?.startsWith(`${text.length}:`) ? text : null;
}

export const fromRows = (key: string, rows: Map<string, string | null>) =>
  joinRows(rowKeys(key, rows.get(key) ?? '').map(partKey => rows.get(partKey)));
