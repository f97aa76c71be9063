import { PROJECT_ID } from '@/dev/addresses';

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

/** The index that each query would use in production. The emulator notes them but needs none. */
export async function indexesUsed(): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const usage: { reports?: { index: ListedIndex }[] } = await (await fetch(url)).json();
  return (usage.reports ?? []).map(({ index }) => declaredForm(index));
}

export function missingIndexes(used: Index[], declared: Index[]): Index[] {
  const known = declared.map(describeIndex);
  return used.filter(index => index.fields.length > 1 && !known.includes(describeIndex(index)));
}
