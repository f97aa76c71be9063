import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Turns work on many items into a function of one. The calls of one turn of the event loop are done
 * together, which is what makes a backlog quick without a second way through the code.
 */
export function batched<Item, Result>(work: (items: Item[]) => Promise<Result[]>, most = 500) {
  let open: { items: Item[]; results: Promise<Result[]> } | null = null;
  return async (item: Item): Promise<Result> => {
    if (!open || open.items.length >= most) {
      const items: Item[] = [];
      const results = nextTurn().then(() => {
        if (open?.items === items) open = null;
        return work(items);
      });
      open = { items, results };
    }
    const position = open.items.push(item) - 1;
    return (await open.results)[position] as Result;
  };
}
