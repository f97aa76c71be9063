import { omitBy } from 'es-toolkit/object/omitBy';
import { pick } from 'es-toolkit/object/pick';
import { isNil } from 'es-toolkit/predicate/isNil';

import { normalizeCode } from '@/lib/codes';
import { formerNamesAfter, type LabTest, labTestSchema } from '@/lib/menu/lab-test';
import { oneLine } from '@/lib/tables';

import type { MenuRow } from './read-row';

const TURNAROUND = ['turnaroundHours', 'inWorkingDays', 'reportBy'] as const;
const CUT_OFF = ['cutOff', 'runsFrom'] as const;

const COMPARED = [
  'name',
  'mrp',
  'sampleType',
  ...TURNAROUND,
  'runDays',
  ...CUT_OFF,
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
  // A tube stands in for a sample type only where nothing better is known.
  const takesSample = states.sampleType || ['', stored.tube].includes(stored.sampleType);
  const optional = {
    tube: read.tube ?? stored.tube,
    preparation: read.preparation ?? stored.preparation,
    runDays: (states.runDays ? read : stored).runDays,
  };
  return {
    ...read,
    code: stored.code,
    aliases: mergeAliases(stored.aliases, row),
    sampleType: (takesSample && read.sampleType) || stored.sampleType,
    active: states.active ? read.active : stored.active,
    ...pick(isNil(read.turnaroundHours) ? stored : read, TURNAROUND),
    ...pick(isNil(read.cutOff) ? stored : read, CUT_OFF),
    ...omitBy(optional, isNil),
    ...formerNamesAfter(stored, read.name),
  };
}
