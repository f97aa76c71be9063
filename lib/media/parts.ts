const KB = 1024;

/** As base64, this much still crosses a 2G link within a call's 70 seconds. */
export const INLINE_BYTES = 48 * KB;

const SMALLEST_PART = 256 * KB;
/** A Firestore document holds 1 MiB. */
const LARGEST_PART = 900 * KB;

/** About eight parts a file, so that a cut on a weak network costs little of it. */
const partSize = (size: number): number =>
  Math.min(LARGEST_PART, Math.max(SMALLEST_PART, Math.ceil(size / 8)));

export const partNumbers = (size: number): number[] =>
  Array.from({ length: Math.ceil(size / partSize(size)) }, (_, part) => part);

export function partRange(size: number, part: number): [start: number, end: number] {
  const start = part * partSize(size);
  return [start, Math.min(size, start + partSize(size))];
}
