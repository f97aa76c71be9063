import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';

import { fromRefusal } from '@/lib/contract';
import { AppError, toAppError } from '@/lib/errors';
import { judgeFile, type MatchedFile, type ReportMatch, type Verdict } from '@/lib/reports/batch';
import { reportCalls, REPORTS_PER_CALL } from '@/lib/reports/contract';
import type { Sample } from '@/lib/samples/sample';
import { createSignal } from '@/lib/signal';
import type { LocalFile } from '@/ports/device';
import { newMediaPath, uploadFile } from '@/services/media/uploads';
import type { Session } from '@/services/session/session';

export const MAX_BATCH_FILES = 100;
const FILES_AT_ONCE = 5;

export interface BatchFile {
  /** Its stored path. */
  id: string;
  file: LocalFile;
  stage: 'matching' | 'waiting' | 'publishing' | 'published';
  match: ReportMatch | null;
  vouchedFor: Sample | null;
  verdict: Verdict | null;
  error: AppError | null;
}

const isMatched = (entry: BatchFile): entry is BatchFile & MatchedFile => entry.match !== null;
export const isReady = ({ stage, verdict }: BatchFile) =>
  stage === 'waiting' && Boolean(verdict?.sample);

export const canRetry = ({ match, error }: BatchFile) => !match && error?.retryable === true;

/** PDFs on their way to being reports. Each file succeeds or fails by itself. */
export function createReportBatch(session: Session) {
  const files = createSignal<BatchFile[]>([]);
  // Only a file that is being sent is in memory, and the next is sent while the server reads it.
  const [sending, reading] = [pLimit(FILES_AT_ONCE), pLimit(FILES_AT_ONCE)];

  function show(entries: BatchFile[]) {
    const matched = entries.filter(isMatched);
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
      await sending(uploadFile, session, id, file);
      const request = { path: id, fileName: file.name };
      const found = await reading(() => session.call(reportCalls.match, request));
      update(id, { stage: 'waiting', match: found });
    } catch (error) {
      update(id, { stage: 'waiting', error: toAppError(error) });
    }
  }

  async function publish(group: BatchFile[]) {
    const reports = group.map(({ id, verdict, vouchedFor }) => ({
      sampleId: verdict?.sample?.id ?? '',
      path: id,
      seenVersion: 0,
      confirmed: vouchedFor !== null,
    }));
    const errors = await session.call(reportCalls.publishMany, { reports }).then(
      refusals => refusals.map(refusal => refusal && fromRefusal(refusal)),
      error => group.map(() => toAppError(error))
    );
    group.forEach(({ id }, index) => {
      const error = errors[index] ?? null;
      update(id, { stage: error ? 'waiting' : 'published', error });
    });
  }

  return {
    files,
    retryFailed: () => Promise.all(files.get().filter(canRetry).map(match)),
    vouch: (id: string, sample: Sample) => update(id, { vouchedFor: sample, error: null }),
    remove: (id: string) => show(files.get().filter(entry => entry.id !== id)),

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
        match: null,
        vouchedFor: null,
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
