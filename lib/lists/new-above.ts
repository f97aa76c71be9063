export interface ListItem {
  id: string;
  updatedAt?: number;
}

interface Change<Item> {
  before: readonly Item[];
  after: readonly Item[];
  /** The index, in `before`, of the first row in view. */
  place: number;
  /** The rows that were new already, and have not been seen since. */
  unseen: ReadonlySet<string>;
}

const versionOf = (item: ListItem | undefined) => item?.updatedAt ?? item;

/**
 * The rows that are new above the reader's place: those that arrived there, and those that changed
 * and rose there from below. A further page lands under the place, so it is never among them.
 */
export function newAbove<Item extends ListItem>({ before, after, place, unseen }: Change<Item>) {
  const oldIndex = new Map(before.map((item, index) => [item.id, index]));
  const newIndex = new Map(after.map((item, index) => [item.id, index]));
  // NaN for a row that has left, which is then neither before nor after any other.
  const nowAt = (was: number) => newIndex.get(before[was]?.id ?? '') ?? NaN;
  const changed = (was: number) => versionOf(before[was]) !== versionOf(after[nowAt(was)]);
  const moved = (was: number) =>
    changed(was) && (nowAt(was - 1) > nowAt(was) || nowAt(was + 1) < nowAt(was));

  const anchor = before.findIndex(({ id }, was) => was >= place && newIndex.has(id) && !moved(was));
  const rows = after.slice(0, nowAt(anchor) || 0).filter(({ id }) => {
    const was = oldIndex.get(id);
    return was === undefined || unseen.has(id) || (was >= place && changed(was));
  });
  return { rows, firstInViewMoved: moved(place) };
}
