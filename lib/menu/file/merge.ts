import { normalizeCode } from '@/lib/codes';
import { type LabTest, labTestSchema } from '@/lib/menu/lab-test';
import { oneLine } from '@/lib/tables';

import type { MenuRow } from './read-row';

const COMPARED = [
  'name',
  'mrp',
  'sampleType',
  'turnaroundHours',
  'aliases',
  'tube',
  'preparation',
  'active',
] as const satisfies (keyof LabTest)[];

/** Spacing alone is no change, nor is absent in place of null. */
const comparable = (value: LabTest[keyof LabTest]) =>
  [value ?? '']
    .flat()
    .map(part => oneLine(String(part)).normalize('NFC'))
    .join('\n');

export const differences = (one: LabTest, other: LabTest) =>
  COMPARED.filter(
    field => one[field] !== other[field] && comparable(one[field]) !== comparable(other[field])
  );

function mergeAliases(stored: string[], { test: { aliases }, states }: MenuRow): string[] {
  if (aliases.length === 0) return stored;
  if (states.everyAlias) return aliases;
  const known = stored.map(normalizeCode);
  const all = [...stored, ...aliases.filter(alias => !known.includes(normalizeCode(alias)))];
  return labTestSchema.shape.aliases.safeParse(all).data ?? stored;
}

/** What the row does not state stays as it is stored. */
export function merge(stored: LabTest, row: MenuRow): LabTest {
  const { test: read, states } = row;
  const tube = read.tube ?? stored.tube;
  const preparation = read.preparation ?? stored.preparation;
  // A tube stands in for a sample type only where nothing better is known.
  const takesSample = states.sampleType || ['', stored.tube].includes(stored.sampleType);
  return {
    ...read,
    code: stored.code,
    aliases: mergeAliases(stored.aliases, row),
    sampleType: (takesSample && read.sampleType) || stored.sampleType,
    turnaroundHours: read.turnaroundHours ?? stored.turnaroundHours,
    active: states.active ? read.active : stored.active,
    ...(tube && { tube }),
    ...(preparation && { preparation }),
  };
}
