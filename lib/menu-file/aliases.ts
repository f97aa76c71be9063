import { oneLine } from '@/lib/tables';

/** A quoted alias, or text up to a separator. The comma in "1,25-dihydroxy" is not one. */
const ALIAS = /\s*"((?:[^"]|"")*)"|((?:\d,(?=\d)|[^,;|\n])+)/g;

export function splitAliases(cell: string): string[] {
  const aliases = [...cell.matchAll(ALIAS)].map(([, inQuotes, plain = '']) =>
    oneLine(inQuotes?.replace(/""/g, '"') ?? plain)
  );
  return [...new Set(aliases)].filter(Boolean);
}

export const joinAliases = (aliases: string[]): string =>
  aliases
    .map(alias => (/[",;|\n]/.test(alias) ? `"${alias.replace(/"/g, '""')}"` : alias))
    .join('; ');
