import { uniq } from 'es-toolkit/array/uniq';

import { nameOrBlank, oneLine } from '@/lib/tables';

/** A quoted alias, or text up to a separator. The comma in "1,25-dihydroxy" is not one. */
const ALIAS = /\s*"((?:[^"]|"")*)"|((?:\d,(?=\d)|[^,;|\n])+)/g;

export function splitAliases(cell: string): string[] {
  const aliases = [...cell.matchAll(ALIAS)].map(([, inQuotes, plain = '']) =>
    oneLine(inQuotes?.replace(/""/g, '"') ?? plain)
  );
  return uniq(aliases).filter(Boolean);
}

/** Quotes also keep sodium's "NA" from reading as a blank. */
const needsQuotes = (alias: string) => /[",;|\n]/.test(alias) || !nameOrBlank(alias);

export const joinAliases = (aliases: string[]): string =>
  aliases.map(alias => (needsQuotes(alias) ? `"${alias.replace(/"/g, '""')}"` : alias)).join('; ');
