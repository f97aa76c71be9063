import { comparePositions, passesAll, positionOf } from '@/lib/live/query';
import { filtersOf } from '@/lib/live/view';
import { savedStore } from '@/services/live/saved-store';

/** What a restart would find of a store. */
export const onDisk = ({ session, source }) => savedStore(session.mirror, source).read();

/** Keeps a list, a row or a count open, as a screen does. */
export const watched = reader => Object.assign(reader, { close: reader.subscribe(() => {}) });

/** A view of these rows, worked out the plain way. */
export const listOf = (rows, view) =>
  [...rows]
    .filter(row => view.matches?.(row) ?? passesAll(row, filtersOf(view)))
    .sort((a, b) =>
      comparePositions(positionOf(a, view.orderBy), positionOf(b, view.orderBy), view.orderBy)
    );

/** Fetches the next page of a view into a `RowSet`, from rows that stand for the server's. */
export function addNextPage(rows, view, serverRows, limit) {
  const { where, orderBy } = view;
  const after = rows.extents.get(view)?.last ?? null;
  const page = listOf(serverRows, { where, orderBy })
    .filter(row => !after || comparePositions(after, positionOf(row, orderBy), orderBy) < 0)
    .slice(0, limit);
  page.forEach(row => rows.put({ ...row }));
  const last = page.length > 0 ? positionOf(page.at(-1), orderBy) : null;
  rows.addPage(view, { after, last, size: page.length, complete: page.length < limit });
}
