import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  FieldPath,
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { newIncrements, type Increments } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';

import type { Pass, PassContext } from './pass';

export interface SweepOptions {
  dryRun?: boolean;
  pageSize?: number;
  /** Called after each page, with how many of the collection's documents were read and changed. */
  onPage?(collection: string, read: number, changed: number): unknown;
}

/** A page of the longest samples still fits Firestore's 10 MiB for one commit. */
const PAGE_SIZE = 200;
const TRIES_PER_PAGE = 5;
const OVERTAKEN = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

const changedFields = (before: DocumentData, after: DocumentData) =>
  Object.keys({ ...before, ...after }).filter(field => !isEqual(before[field], after[field]));

async function planFor(document: QueryDocumentSnapshot, passes: Pass[]) {
  const stored = document.data();
  const others: ((batch: WriteBatch, increments: Increments) => unknown)[] = [];
  const context: PassContext = {
    ref: document.ref,
    alsoUpdate: (ref, fields) => void others.push(batch => batch.update(ref, fields)),
    alsoSet: (ref, fields) => void others.push(batch => batch.set(ref, fields)),
    alsoCount: (...counted) => void others.push((_, increments) => increments.add(...counted)),
  };
  const changedBy: Pass[] = [];
  let fields = stored;
  for (const pass of passes) {
    const update = await pass.update(fields, context);
    const next = omitBy({ ...fields, ...update }, value => value === undefined);
    if (changedFields(fields, next).length > 0) changedBy.push(pass);
    fields = next;
  }
  const changed = changedFields(stored, fields);
  if (stored.updatedAt && changed.includes('updatedAt')) {
    throw new Error('A pass must leave updatedAt alone, since rows show it.');
  }
  const update = Object.fromEntries(
    changed.map(field => [field, field in fields ? fields[field] : FieldValue.delete()])
  );
  return changed.length > 0 ? [{ document, update, others, changedBy }] : [];
}

/** One commit. If a document is written after it was read, the commit fails and all is read again. */
async function migratePage(page: Query, passes: Pass[], dryRun = false) {
  for (let tries = 1; ; tries++) {
    const { docs } = await page.get();
    const failures: string[] = [];
    const planned = docs.map(document =>
      planFor(document, passes).catch((error: Error) => {
        failures.push(`${document.ref.path}: ${error.message}`);
        return [];
      })
    );
    const plans = (await Promise.all(planned)).flat();
    const batch = db.batch();
    const increments = newIncrements();
    for (const { document, update, others } of plans) {
      batch.update(document.ref, update, { lastUpdateTime: document.updateTime });
      for (const write of others) write(batch, increments);
    }
    // Always the same shard, so that every run ends the same.
    increments.writeTo(batch, 0);
    try {
      if (!dryRun && plans.length > 0) await batch.commit();
      return { docs, plans, failures };
    } catch (error) {
      const { code } = error as { code: GrpcStatus };
      if (!OVERTAKEN.includes(code) || tries === TRIES_PER_PAGE) throw error;
    }
  }
}

/** Takes every document of a collection through its passes, a page at a time. */
export async function sweep(collection: string, passes: Pass[], options: SweepOptions) {
  const { dryRun, pageSize = PAGE_SIZE, onPage } = options;
  const first = db.collectionGroup(collection).orderBy(FieldPath.documentId()).limit(pageSize);
  const byPass = new Map(passes.map(pass => [pass, 0]));
  const tally = { read: 0, changed: 0, byPass, failures: [] as string[] };

  for (let page = first; ;) {
    const { docs, plans, failures } = await migratePage(page, passes, dryRun);
    tally.read += docs.length;
    tally.changed += plans.length;
    tally.failures.push(...failures);
    for (const pass of plans.flatMap(plan => plan.changedBy)) {
      byPass.set(pass, (byPass.get(pass) ?? 0) + 1);
    }
    await onPage?.(collection, tally.read, tally.changed);
    if (docs.length < pageSize) return tally;
    page = first.startAfter(docs.at(-1));
  }
}
