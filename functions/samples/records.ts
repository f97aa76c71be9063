import { uniq } from 'es-toolkit/array/uniq';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { db, serverTime, toStored, type Writer } from '@/functions/core/firestore';
import { codeKey } from '@/lib/codes';
import type { Changed } from '@/lib/samples/change';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { sampleKeys } from '@/lib/samples/search';
import { readStored } from '@/lib/stored';

export const sampleRef = (id: string) => db.collection('samples').doc(id);

/** The code registry: one document a code is what keeps codes unique. */
export const codeRef = (code: string) => db.collection('sampleCodes').doc(codeKey(code));

/** Firestore itself, or a transaction. */
type Reader = { getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]> };

export async function readSamples(reader: Reader, ids: string[]): Promise<Map<string, Sample>> {
  const documents = ids.length > 0 ? await reader.getAll(...uniq(ids).map(sampleRef)) : [];
  return new Map(
    documents.filter(it => it.exists).map(it => [it.id, readStored(sampleSchema, it)])
  );
}

/** The sample id of each of these normalised codes that is registered. */
export async function lookUpCodes(reader: Reader, codes: string[]): Promise<Map<string, string>> {
  const entries = codes.length > 0 ? await reader.getAll(...uniq(codes).map(codeRef)) : [];
  return new Map(
    entries.filter(it => it.exists).map(it => [decodeURIComponent(it.id), it.get('sampleId')])
  );
}

export const storedSample = (sample: Sample) => ({
  ...toStored(sample),
  searchKeys: sampleKeys(sample),
});

export function writeChange(writer: Writer, { sample, event }: Changed) {
  const ref = sampleRef(sample.id);
  const created = event.kind === 'register' && { createdAt: serverTime() };
  writer.set(ref, { ...storedSample(sample), ...created, updatedAt: serverTime() });
  writer.create(ref.collection('events').doc(event.id), {
    ...toStored(event),
    sampleId: sample.id,
  });
  if (created) writer.create(codeRef(sample.code), { sampleId: sample.id });
}
