// A mask is a set of word positions in a text, one bit a word.

export const hasBit = (mask: number, position: number) => (mask & (1 << position)) !== 0;

export const bitCount = (mask: number): number => (mask ? 1 + bitCount(mask & (mask - 1)) : 0);

export const neighbourBits = (mask: number) => (mask << 1) | (mask >> 1);

export const union = (items: { mask: number }[]) => items.reduce((all, { mask }) => all | mask, 0);

export const maskOf = <Item>(items: Item[], wanted: (item: Item) => boolean) =>
  items.reduce((mask, item, position) => (wanted(item) ? mask | (1 << position) : mask), 0);

export function sumOver(mask: number, values: number[]): number {
  let sum = 0;
  for (let at = 0; at < values.length; at++) if (mask & (1 << at)) sum += values[at] ?? 0;
  return sum;
}

export const total = (values: number[]) => sumOver(~0, values);
