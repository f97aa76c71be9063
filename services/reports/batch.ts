import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';

import { fromRefusal } from '@/lib/contract';
import { AppError, toAppError } from '@/lib/errors';
import {
  answerFor,
  judgeFile,
  type Answer,
  type Candidate,
  type MatchedFile,
  type Verdict,
} from '@/lib/reports/batch';
import type { Choice } from '@/lib/reports/choice';
import { reportCalls, REPORTS_PER_CALL } from '@/lib/reports/contract';
import { identityOf } from '@/lib/reports/patient-check/identity';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { createSignal } from '@/lib/signal';
import type { LocalFile } from '@/ports/device';
import { newMediaPath, uploadFile } from '@/services/media/uploads';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

export const MAX_BATCH_FILES = 100;
const FILES_AT_ONCE = 5;

export interface BatchFile {
  /** Its stored path. */
  id: string;
  file: LocalFile;
  stage: 'matching' | 'waiting' | 'publishing' | 'published';
  candidates: Candidate[] | null;
  answer: Answer | null;
  verdict: Verdict | null;
  error: AppError | null;
}

const isMatched = (entry: BatchFile): entry is BatchFile & MatchedFile => entry.candidates !== null;
export const isReady = ({ stage, verdict }: BatchFile) =>
  stage === 'waiting' && Boolean(verdict?.sample);

export const canRetry = ({ candidates, error }: BatchFile) =>
  !candidates && error?.retryable === true;

/** What the server's check of a file against a sample depends on. */
const checkedAs = (sample: Sample) =>
  [identityOf(sample), versionOf(sample), sample.testCodes, sample.followOnIds].join();

/** PDFs on their way to being reports. Each file succeeds or fails by itself. */
export function createReportBatch(session: Session) {
  const files = createSignal<BatchFile[]>([]);
  const store = samplesOf(session);
  const uploaded = new Set<string>();
  /** For each file, what could be a code in it but was no sample's, and which have been tried since. */
  const strayCodes = new Map<string, { codes: string[]; tried: string[] }>();
  // Only a file that is being sent is in memory, and the next is sent while the server reads it.
  const [sending, reading] = [pLimit(FILES_AT_ONCE), pLimit(FILES_AT_ONCE)];

  function show(entries: BatchFile[]) {
    const matched = entries.filter(isMatched).filter(it => it.stage !== 'published');
    files.set(
      entries.map(it =>
        isMatched(it) && it.stage === 'waiting' ? { ...it, verdict: judgeFile(it, matched) } : it
      )
    );
  }

  const update = (id: string, fields: Partial<BatchFile>) =>
    show(files.get().map(entry => (entry.id === id ? { ...entry, ...fields } : entry)));

  async function match({ id, file }: BatchFile) {
    update(id, { stage: 'matching', error: null });
    try {
      if (!uploaded.has(id)) await sending(uploadFile, session, id, file);
      uploaded.add(id);
      const request = { path: id, fileName: file.name };
      const found = await reading(() => session.call(reportCalls.match, request));
      strayCodes.set(id, { codes: found.unknownCodes, tried: strayCodes.get(id)?.tried ?? [] });
      update(id, { stage: 'waiting', candidates: found.candidates });
    } catch (error) {
      update(id, { stage: 'waiting', candidates: null, verdict: null, error: toAppError(error) });
    }
    catchUp();
  }

  /** Whether a sample has since been registered, or corrected, to a code in a file that is held. */
  function hasNewOwner({ id, verdict }: BatchFile) {
    const { codes = [], tried = [] } = strayCodes.get(id) ?? {};
    const untried = verdict?.held ? codes.filter(code => !tried.includes(code)) : [];
    const owner = untried.length > 0 && [...store.rows.all()].find(it => untried.includes(it.code));
    if (owner) tried.push(owner.code);
    return Boolean(owner);
  }

  /** Brings each waiting file up to date with what the phone has since heard of its samples. */
  function catchUp() {
    for (const entry of files
      .get()
      .filter(isMatched)
      .filter(it => it.stage === 'waiting')) {
      if (hasNewOwner(entry)) {
        match(entry);
        continue;
      }
      const known = entry.candidates.map(it => it.sample);
      const candidates = entry.candidates.map(it => {
        const sample = store.rows.get(it.sample.id);
        return sample && sample.updatedAt > it.sample.updatedAt ? { ...it, sample } : it;
      });
      const latest = candidates.map(it => it.sample);
      if (latest.every(sample => known.includes(sample))) continue;
      // It was published, though the answer never came.
      const isOut = latest.some(({ parts }) => parts.some(part => part.plainPath === entry.id));
      if (isOut) update(entry.id, { stage: 'published', error: null });
      else if (latest.map(checkedAs).join() !== known.map(checkedAs).join()) match(entry);
      else update(entry.id, { candidates, error: null });
    }
  }

  async function publish(group: BatchFile[]) {
    const reports = group.flatMap(({ id, verdict }) =>
      verdict?.sample ? { ...verdict.request, path: id } : []
    );
    const errors = await session.call(reportCalls.publishMany, { reports }).then(
      refusals => refusals.map(refusal => refusal && fromRefusal(refusal)),
      error => group.map(() => toAppError(error))
    );
    group.forEach(({ id }, index) => {
      const error = errors[index] ?? null;
      update(id, { stage: error ? 'waiting' : 'published', error });
    });
    await Promise.all(group.filter((_, index) => errors[index]?.kind === 'conflict').map(match));
    catchUp();
  }

  return {
    files,
    match,
    retryFailed: () => Promise.all(files.get().filter(canRetry).map(match)),
    remove: (id: string) => show(files.get().filter(entry => entry.id !== id)),

    /** The agent's word that a file is this candidate's, on these tests. A correction needs its reason. */
    choose: (id: string, candidate: Candidate, reason: string | null = null, choice?: Choice) =>
      update(id, { answer: answerFor(candidate, reason, choice), error: null }),

    /** Follows the files' samples, until the returned function is called. */
    follow() {
      const stops = [store.hold(), store.updated.subscribe(catchUp)];
      return () => stops.forEach(stop => stop());
    },

    async publishReady() {
      const ready = files.get().filter(isReady);
      show(files.get().map(it => (isReady(it) ? { ...it, stage: 'publishing', error: null } : it)));
      for (const group of chunk(ready, REPORTS_PER_CALL)) await publish(group);
    },

    async add(picked: LocalFile[]) {
      if (files.get().length + picked.length > MAX_BATCH_FILES) {
        throw new AppError('too_large', `Take at most ${MAX_BATCH_FILES} reports at a time.`);
      }
      const blank = {
        stage: 'matching',
        candidates: null,
        answer: null,
        verdict: null,
        error: null,
      } as const;
      const added = picked.map(file => ({ ...blank, file, id: newMediaPath(session, 'report') }));
      show([...files.get(), ...added]);
      await Promise.all(added.map(match));
    },
  };
}

export type ReportBatch = ReturnType<typeof createReportBatch>;
