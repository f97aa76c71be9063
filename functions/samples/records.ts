import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { incrementsOf } from '@/functions/core/counters';
import {
  db,
  readPaths,
  serverTime,
  toStored,
  type Reader,
  type Writer,
} from '@/functions/core/firestore';
import { codeKey } from '@/lib/codes';
import { LAB_SETTINGS_PATH, labSettingsSchema } from '@/lib/laboratory/settings';
import { monthKeysOf } from '@/lib/month/tally';
import type { Changed } from '@/lib/samples/change';
import { idsOnSameTube } from '@/lib/samples/follow-on';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import type { TimelineEvent } from '@/lib/samples/sample-event';
import { storedKeys } from '@/lib/samples/stored-keys';
import { fieldsOf, readStored } from '@/lib/stored';

import { countSample } from './month-counts';

const samplePath = (id: string) => `samples/${id}`;
const eventPath = (sampleId: string, id: string) => `${samplePath(sampleId)}/events/${id}`;

export const sampleRef = (id: string) => db.doc(samplePath(id));

/** The code registry: one document a code is what keeps codes unique. */
export const codeRef = (code: string) => db.collection('sampleCodes').doc(codeKey(code));

const samplesIn = (documents: DocumentSnapshot[]) =>
  new Map(documents.filter(it => it.exists).map(it => [it.id, readStored(sampleSchema, it)]));

export const readSamples = async (reader: Reader, ids: string[]): Promise<Map<string, Sample>> =>
  samplesIn(await readPaths(reader, uniq(ids).map(samplePath)));

/** The other samples on this one's tube. For most there are none, and nothing is read. */
export async function readSameTube(reader: Reader, sample: Sample): Promise<Sample[]> {
  const { followsId } = sample;
  const first = (followsId && (await readSamples(reader, [followsId])).get(followsId)) || sample;
  return [...(await readSamples(reader, idsOnSameTube(sample, first))).values()];
}

/** What a request reads first: the settings, each sample, and any event that it left there. */
export const requestPaths = (ids: string[], requestId: string) => [
  LAB_SETTINGS_PATH,
  ...uniq(ids).flatMap(id => [samplePath(id), eventPath(id, requestId)]),
];

/** The documents at `requestPaths`: `handled` has the samples that an earlier try changed. */
export function parseRequestReads([settings, ...documents]: DocumentSnapshot[]) {
  const [events, samples] = partition(documents, it => it.ref.parent.id === 'events');
  const handled = new Set<string>(events.filter(it => it.exists).map(it => it.get('sampleId')));
  return {
    samples: samplesIn(samples),
    handled,
    lab: labSettingsSchema.parse(settings && fieldsOf(settings)),
  };
}

export const readForRequest = async (reader: Reader, ids: string[], requestId: string) =>
  parseRequestReads(await readPaths(reader, requestPaths(ids, requestId)));

/** The sample id of each of these normalised codes that is registered. */
export async function lookUpCodes(reader: Reader, codes: string[]): Promise<Map<string, string>> {
  const entries = codes.length > 0 ? await reader.getAll(...uniq(codes).map(codeRef)) : [];
  return new Map(
    entries.filter(it => it.exists).map(it => [decodeURIComponent(it.id), it.get('sampleId')])
  );
}

export const storedSample = (sample: Sample) => ({
  ...toStored(sample),
  ...storedKeys(sample),
  monthKeys: monthKeysOf(sample),
});

export function writeChange(tx: Transaction, { before, sample, event }: Changed) {
  const ref = sampleRef(sample.id);
  const created = event.kind === 'register' && { createdAt: serverTime() };
  tx.set(ref, { ...storedSample(sample), ...created, updatedAt: serverTime() });
  writeEvent(tx, sample.id, event);
  if (created) tx.create(codeRef(sample.code), { sampleId: sample.id });
  else countSample(incrementsOf(tx), before, -1);
  countSample(incrementsOf(tx), sample);
}

export function writeEvent(writer: Writer, sampleId: string, event: TimelineEvent) {
  writer.create(db.doc(eventPath(sampleId, event.id)), { ...toStored(event), sampleId });
}
