const KB = 1024;

export const INLINE_BYTES = 256 * KB;

/** A Firestore document holds 1 MiB. */
const LARGEST_PART = 900 * KB;

/** About eight parts a file, so that a cut on a weak network costs little of it. */
const partSize = (size: number): number =>
  Math.min(LARGEST_PART, Math.max(INLINE_BYTES, Math.ceil(size / 8)));

export const partNumbers = (size: number): number[] =>
  Array.from({ length: Math.ceil(size / partSize(size)) }, (_, part) => part);

export function partRange(size: number, part: number): [start: number, end: number] {
  const start = part * partSize(size);
  return [start, Math.min(size, start + partSize(size))];
}
