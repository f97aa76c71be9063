import { uniq } from 'es-toolkit/array/uniq';

import type { LabTest } from './lab-test';
import { isInScope, type Menu, type MenuScope } from './menu';
import type { FindOptions, MenuHit, MenuSearch } from './search';
import { SHORTLISTED, shortlists, type Usage } from './usage';

/** A test in a list, with its marks if a search found it. */
export type Listing = Pick<MenuHit, 'test'> & Partial<MenuHit>;

/** A section's first line carries its heading, which may be empty. */
export type MenuLine = Listing & { id: string; heading?: string };

const section = (heading: string, listings: Listing[]): MenuLine[] =>
  listings.map((it, index) => ({ ...it, id: it.test.code, ...(index === 0 && { heading }) }));

const withoutHighlights = (test: LabTest): Listing => ({ test });

interface Favourites {
  usage: Usage;
  /** Codes, likeliest first, for as much of the first screen as `usage` leaves empty. */
  usual?: string[];
  everyday?: string[];
}

/** A screenful of the likeliest tests, then the others among the first `limit`. None comes twice. */
export function browseLines(
  tests: LabTest[],
  { usage, usual = [], everyday = [] }: Favourites,
  limit?: number
): MenuLine[] {
  const wanted = new Set([...usage.map(use => use.code), ...usual, ...everyday]);
  const offered = new Map(tests.filter(it => wanted.has(it.code)).map(it => [it.code, it]));
  const { recent, mostUsed } = shortlists(usage.filter(use => offered.has(use.code)));
  const listed = new Set<LabTest>();
  function shortlist(heading: string, codes: string[]) {
    const fresh = uniq(codes.flatMap(code => offered.get(code) ?? []))
      .filter(test => !listed.has(test))
      .slice(0, SHORTLISTED - listed.size);
    fresh.forEach(test => listed.add(test));
    return section(heading, fresh.map(withoutHighlights));
  }
  const first = [
    ...shortlist('Recent', recent),
    ...shortlist('Most used', mostUsed),
    ...shortlist('Often ordered', usual),
    ...shortlist('Everyday tests', everyday),
  ];
  const others = tests.slice(0, limit).filter(test => !listed.has(test));
  return [
    ...first,
    ...section(listed.size > 0 ? 'Others, A to Z' : '', others.map(withoutHighlights)),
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
