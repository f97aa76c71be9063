import type { LabTest } from './lab-test';
import { isInScope, type Menu, type MenuScope } from './menu';
import type { FindOptions, MenuHit, MenuSearch } from './search';
import { shortlists, type Usage } from './usage';

/** A test in a list, with its marks if a search found it. */
export type Listing = Pick<MenuHit, 'test'> & Partial<MenuHit>;

export type MenuLine = { id: string } & (Listing | { heading: string });

function section(heading: string, listings: Listing[]): MenuLine[] {
  const lines = listings.map(it => ({ ...it, id: `${heading}/${it.test.code}` }));
  return heading && lines.length > 0 ? [{ id: heading, heading }, ...lines] : lines;
}

const withoutHighlights = (test: LabTest): Listing => ({ test });

/** Those of the tests that are recent or most used, then the first `limit` of them all. */
export function browseLines(tests: LabTest[], usage: Usage, limit?: number): MenuLine[] {
  const codes = new Set(usage.map(use => use.code));
  const used = new Map(
    tests.filter(it => codes.has(it.code)).map(it => [it.code, withoutHighlights(it)])
  );
  const { recent, mostUsed } = shortlists(usage.filter(use => used.has(use.code)));
  const listed = (shortlist: string[]) => shortlist.flatMap(code => used.get(code) ?? []);
  return [
    ...section('Recent', listed(recent)),
    ...section('Most used', listed(mostUsed)),
    ...section(used.size > 0 ? 'A to Z' : '', tests.slice(0, limit).map(withoutHighlights)),
  ];
}

/** The hits for a query or, with none, close tests under a heading that says so. */
export function searchLines(
  search: MenuSearch,
  query: string,
  { menu, scope, ...options }: FindOptions & { menu: Menu; scope: MenuScope }
) {
  // The index trails the menu while it is rebuilt, and a price must not.
  const upToDate = (listing: Listing) => {
    const test = menu.get(listing.test.code);
    return test && isInScope(test, scope) ? { ...listing, test } : [];
  };
  const hits = search(query, options).flatMap(upToDate);
  if (hits.length > 0) return { count: hits.length, lines: section('', hits) };
  const close = search.suggest(query, options).map(withoutHighlights).flatMap(upToDate);
  return { count: 0, lines: section('No exact match. These are close:', close) };
}
