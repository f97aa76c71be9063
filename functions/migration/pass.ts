import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import type { Increments } from '@/functions/core/counters';

export interface PassContext {
  ref: DocumentReference;
  /** Changes another document in the same commit, provided that this one changes. */
  alsoUpdate(ref: DocumentReference, fields: DocumentData): void;
  /** The same, for a whole document that may not exist yet. */
  alsoSet(ref: DocumentReference, fields: DocumentData): void;
  /** The same, for a counter. */
  alsoCount: Increments['add'];
}

/** One change to the documents of one collection. It may read anything, and writes nothing. */
export interface Pass {
  /** What it does, as the run prints it. */
  summary: string;
  /** A collection's id, at any depth: `events` means every sample's events. */
  collection: string;
  /**
   * Gets a document as it is stored, with Timestamps, and as earlier passes would leave it. Returns
   * the top-level fields that it should have, with `undefined` for one to remove. Only those that
   * differ are written. It is also given documents that it has already changed, and must then ask
   * for nothing new.
   */
  update(old: DocumentData, context: PassContext): Update | Promise<Update>;
}

type Update = DocumentData | null;

/** All that takes a project from the format before to this one. */
export interface Step {
  format: number;
  passes: Pass[];
}
