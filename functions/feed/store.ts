import { chunk } from 'es-toolkit/array/chunk';
import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { db, serverTime, toStored } from '@/functions/core/firestore';
import { sha256Of } from '@/functions/media/files';
import { feedMessageSchema, type FeedMessage } from '@/lib/feed/message';
import { clip } from '@/lib/feed/plan/asks';
import { ownCodes } from '@/lib/feed/plan/label';
import { orderAt } from '@/lib/feed/plan/stamps';
import { criticalsIn } from '@/lib/feed/plan/words';
import type { ITEM_KINDS } from '@/lib/feed/protocol';
import type { LabUpdate } from '@/lib/feed/update';
import { dateAt } from '@/lib/laboratory/time-zone';
import { MIME } from '@/lib/media/file-types';
import { MINUTE } from '@/lib/time';

import { keepFile, placeFor, stageFile } from './files';
import { readContent, type Job } from './job';
import { keysOf } from './locate';
import { bodies, idFrom, messages, sources } from './records';
import type { Run } from './run';

/** If a message is not finished this long after work on it began, that work has died. */
export const LEASE = 2 * MINUTE;
export const MOST_WAIT_KEYS = 500;
export const MOST_CRITICALS = 10;

/** A commit takes 10 MB. */
const [SMALL_BYTES, PER_COMMIT] = [32_000, 200];
const MOST_FIELDS = 30;

export interface Item {
  kind: (typeof ITEM_KINDS)[number];
  fileName?: string | undefined;
  originAt?: number | null;
  bytes: Uint8Array;
}

/** A message that has just come. */
export interface Arrival extends Required<Job> {
  bytes: Uint8Array;
  files: { path: string; bytes: Uint8Array; mime: string }[];
  /** It takes the place of a copy that was set aside. */
  revives?: boolean;
}

const examples = (fields: LabUpdate['idFields'] = []) =>
  uniqBy(fields, it => it.field)
    .slice(0, MOST_FIELDS)
    .map(({ field, value }) => ({ field: clip(field), value: clip(value) }));

export async function arrivalOf(run: Run, item: Item, now: number, position: number) {
  const { source } = run;
  const { kind, bytes, fileName, originAt } = item;
  const id = idFrom(source.id, source.trial, kind, sha256Of(bytes));
  const content = await readContent(run, { id, item: kind, files: [] }, bytes);
  const files: Arrival['files'] = content.parts.flatMap(({ update, pdfs }) =>
    pdfs.map(({ path }, n) => ({ path, bytes: update.pdfs[n]!, mime: MIME.pdf }))
  );
  const bodyPath =
    kind !== 'message' || bytes.length > SMALL_BYTES ? placeFor(id, bytes).path : null;
  if (bodyPath) files.push({ path: bodyPath, bytes, mime: 'application/octet-stream' });
  const distinct = uniqBy(files, it => it.path);

  const first = content.parts[0]?.update;
  const waitKeys = content.parts.flatMap(it => keysOf(source, it.update));
  // Noted now, so that they are pinned at the Desk even if work on the message never ends.
  const criticals = content.parts.flatMap(({ update }) =>
    criticalsIn(update, ownCodes(update, source)[0])
  );
  const message = feedMessageSchema.parse({
    ...{ id, sourceId: source.id, item: kind, trial: source.trial, state: 'pending', bodyPath },
    ...{ receivedAt: now, order: orderAt(now, position), updatedAt: now, dueAt: now + LEASE },
    originAt,
    kind: clip(first?.kind ?? 'Unknown'),
    fileName: fileName && clip(fileName),
    controlId: first?.controlId && clip(first.controlId),
    patientName: first?.patientName && clip(first.patientName),
    idFields: examples(first?.idFields),
    clientFields: examples(first?.clientFields),
    files: distinct.map(it => it.path),
    criticals: source.trial ? [] : criticals.slice(0, MOST_CRITICALS),
    waitKeys: source.trial ? [] : waitKeys.slice(0, MOST_WAIT_KEYS),
  });
  return { message, content, bytes, files: distinct } satisfies Arrival;
}

/** A message that was set aside and has come again. It is no newer for that, so it keeps its place. */
export function revived(
  arrival: Arrival,
  { order, originAt, outcome, files }: FeedMessage
): Arrival {
  const kept = { order, originAt, outcome, files: union(files, arrival.message.files) };
  return { ...arrival, message: { ...arrival.message, ...kept }, revives: true };
}

export const startsMinute = ({ source }: Run) => Date.now() - source.minute.startedAt >= MINUTE;

function tally(run: Run, count: number, isFirst: boolean) {
  const today = dateAt(Date.now(), run.lab.timeZone);
  const past = Object.keys(run.source.days).filter(date => date < today);
  return {
    ...Object.fromEntries(past.map(date => [`days.${date}`, FieldValue.delete()])),
    [`days.${today}.received`]: FieldValue.increment(count),
    ...(isFirst && startsMinute(run)
      ? { minute: { startedAt: new Date(), count } }
      : { 'minute.count': FieldValue.increment(count) }),
    lastMessageAt: serverTime(),
    updatedAt: serverTime(),
  };
}

async function commit(run: Run, arrivals: Arrival[], unpublished: Set<string>, isFirst: boolean) {
  if (arrivals.length === 0) return;
  const batch = db.batch();
  for (const { message, bytes, revives } of arrivals) {
    const record = { ...toStored(message), updatedAt: serverTime() };
    if (revives) batch.set(messages.doc(message.id), record);
    else batch.create(messages.doc(message.id), record);
    if (!message.bodyPath) batch.set(bodies.doc(message.id), { bytes: Buffer.from(bytes) });
    for (const path of message.files) if (unpublished.has(path)) keepFile(batch, path);
  }
  batch.update(sources.doc(run.source.id), tally(run, arrivals.length, isFirst));
  try {
    await batch.commit();
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    // Another request has brought some of the same messages meanwhile.
    const stored = await db.getAll(...arrivals.map(it => messages.doc(it.message.id)));
    const rest = arrivals.filter((it, n) => it.revives || !stored[n]?.exists);
    await commit(run, rest, unpublished, isFirst);
  }
}

/** Once this resolves, the messages are safe and may be acknowledged. */
export async function store(run: Run, arrivals: Arrival[]) {
  const unpublished = new Set<string>();
  const few = pLimit(8);
  await Promise.all(
    arrivals
      .flatMap(it => it.files)
      .map(async ({ path, bytes, mime }) => {
        if (await few(stageFile, path, bytes, mime)) unpublished.add(path);
      })
  );
  for (const [n, group] of chunk(arrivals, PER_COMMIT).entries()) {
    await commit(run, group, unpublished, n === 0);
  }
}
