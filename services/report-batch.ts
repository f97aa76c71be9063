import pLimit from 'p-limit';

import { reportCalls } from '@/lib/contract/reports';
import { AppError, toAppError } from '@/lib/errors';
import {
  judgeFile,
  type MatchedFile,
  type ReportMatch,
  type Verdict,
} from '@/lib/samples/report-batch';
import type { Sample } from '@/lib/schemas/sample';
import { createSignal } from '@/lib/signal';
import type { LocalFile } from '@/ports/device';

import type { Session } from './session/session';
import { newMediaPath, uploadFile } from './uploads';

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
  const limit = pLimit(FILES_AT_ONCE);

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

  async function attempt(
    { id }: BatchFile,
    stage: BatchFile['stage'],
    work: () => Promise<Partial<BatchFile>>
  ) {
    update(id, { stage, error: null });
    const outcome = await limit(work).catch(error => ({ error: toAppError(error) }));
    update(id, { stage: 'waiting', ...outcome });
  }

  const match = (entry: BatchFile) =>
    attempt(entry, 'matching', async () => {
      await uploadFile(session, entry.id, entry.file);
      return {
        match: await session.call(reportCalls.match, { path: entry.id, fileName: entry.file.name }),
      };
    });

  const publish = (entry: BatchFile) =>
    attempt(entry, 'publishing', async () => {
      const { doubt } = await session.call(reportCalls.publish, {
        sampleId: entry.verdict?.sample?.id ?? '',
        path: entry.id,
        seenVersion: 0,
        confirmed: entry.vouchedFor !== null,
      });
      if (doubt) throw new AppError('conflict', doubt);
      return { stage: 'published' };
    });

  return {
    files,
    retryFailed: () => Promise.all(files.get().filter(canRetry).map(match)),
    vouch: (id: string, sample: Sample) => update(id, { vouchedFor: sample, error: null }),
    remove: (id: string) => show(files.get().filter(entry => entry.id !== id)),
    publishReady: () => Promise.all(files.get().filter(isReady).map(publish)),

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
