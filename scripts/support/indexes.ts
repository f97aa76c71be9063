import { appendFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { uniq } from 'es-toolkit/array/uniq';

import { PROJECT_ID } from '@/dev/addresses';

import { ROOT } from './processes';

interface Field {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: Field[];
}

export const describeIndex = ({ collectionGroup, queryScope, fields }: Index) =>
  `${collectionGroup} (${queryScope}): ${fields.map(it => `${it.fieldPath} ${it.order ?? it.arrayConfig}`).join(', ')}`;

/** As Firestore lists one: its collection is in its name, and the document's id is its last field. */
export type ListedIndex = Omit<Index, 'collectionGroup'> & { name: string };

export const declaredForm = ({ name, queryScope, fields }: ListedIndex): Index => ({
  collectionGroup: name.split('/')[5] ?? '',
  queryScope,
  fields: fields.filter(field => field.fieldPath !== '__name__'),
});

const usageFile = () => join(ROOT, `.work/indexes-${process.env.VIALINE_PORT}.jsonl`);

export const forgetIndexUsage = () => rmSync(usageFile(), { force: true });

/** The emulator notes the index that each query would need, but only until it is reset. */
export async function keepIndexUsage() {
  const project = `projects/${PROJECT_ID}`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const usage: { reports?: { index: ListedIndex }[] } = await (await fetch(url)).json();
  const lines = (usage.reports ?? []).map(it => `${JSON.stringify(declaredForm(it.index))}\n`);
  appendFileSync(usageFile(), lines.join(''));
}

/** The index that each query since the emulators started would use in production. */
export async function indexesUsed(): Promise<Index[]> {
  await keepIndexUsage();
  const lines = readFileSync(usageFile(), 'utf8').split('\n');
  return uniq(lines.filter(Boolean)).map(line => JSON.parse(line));
}

export function missingIndexes(used: Index[], declared: Index[]): Index[] {
  const known = declared.map(describeIndex);
  return used.filter(index => index.fields.length > 1 && !known.includes(describeIndex(index)));
}
