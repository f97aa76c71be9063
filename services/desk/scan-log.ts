import { uniq } from 'es-toolkit/array/uniq';

import { serverNow } from '@/lib/clock';
import {
  oncePerSample,
  openBoxSchema,
  sortIntoPiles,
  type Outcome,
  type Scan,
} from '@/lib/desk/open-box';
import { MAX_BATCH, sampleCalls } from '@/lib/samples/contract';
import { createEmitter } from '@/lib/signal';
import { savedWork } from '@/services/outbox/saved-work';
import type { Session } from '@/services/session/session';

const LONGEST_SCAN = 200;
const CHECKING = { outcome: 'checking' } as const;

function createScanLog(session: Session) {
  const { call, ports, connection } = session;
  const box = savedWork(session, {
    entry: 'unsent/open-box',
    schema: openBoxSchema.nullable(),
    initial: null,
    whenLost:
      'The list of the box that you were receiving could not be opened, and some scans may not have been sent. Scan its tubes again.',
  });
  const answered = createEmitter<[Scan['answer'][]]>();
  const notSaved = createEmitter<[unknown]>();
  let sending: Promise<void> | null = null;

  const opened = new Promise<void>(resolve => {
    box.subscribe(resolve);
  });
  const scans = () => box.get().value?.scans ?? [];
  const codesThat = (outcome: Outcome) =>
    scans().flatMap(scan => (scan.answer.outcome === outcome ? [scan.id] : []));

  function save(next: Scan[], requestId = box.get().value?.requestId ?? ports.newId()) {
    if (session.ended) return;
    const startedAt = box.get().value?.startedAt ?? serverNow();
    box.set(next.length > 0 ? { startedAt, requestId, scans: next } : null).catch(notSaved.emit);
  }

  async function sendBatch(requestId: string, codes: string[]) {
    const heard = await call(sampleCalls.receiveByCode, { requestId, codes }).catch(() => null);
    const answers = heard ?? codes.map((): Scan['answer'] => ({ outcome: 'failed' }));
    const next = scans().map(it => ({ ...it, answer: answers[codes.indexOf(it.id)] ?? it.answer }));
    save(oncePerSample(next), heard ? ports.newId() : requestId);
    answered.emit(answers);
  }

  /** Codes that are scanned while a call is on its way go together in the next. */
  async function send(): Promise<void> {
    const { value } = box.get();
    const codes = codesThat('checking').slice(-MAX_BATCH);
    if (!value || codes.length === 0 || session.ended) return;
    await (sending ??= sendBatch(value.requestId, codes).finally(() => (sending = null)));
    return send();
  }

  /** Waits for the saved list, which an early scan would otherwise replace. */
  async function change(next: (known: Scan[]) => Scan[]) {
    await opened;
    save(next(scans()));
    await send();
  }

  /** `instead` names a scan that these put right. */
  function add(scanned: string[], instead?: string) {
    const codes = uniq(scanned.filter(Boolean).map(code => code.slice(0, LONGEST_SCAN)));
    const replaced = new Set([...codes, instead]);
    return change(known => [
      ...codes.map(id => ({ id, answer: CHECKING })),
      ...known.filter(scan => !replaced.has(scan.id)),
    ]);
  }

  const askAgain = (outcome: 'failed' | 'unknown') =>
    change(known =>
      known.map(scan => (scan.answer.outcome === outcome ? { ...scan, answer: CHECKING } : scan))
    );

  const unsentCount = () => sortIntoPiles(scans()).unsent.length;
  const resume = async () => unsentCount() > 0 && askAgain('failed');
  opened.then(resume);

  return {
    get: box.get,
    subscribe: box.subscribe,
    onAnswers: answered.subscribe,
    onNotSaved: notSaved.subscribe,
    add,
    askAgain,
    remove: (code: string) => add([], code),
    finish: () => change(() => []),
    unsentCount,
    stop: connection.offline.subscribe(() => connection.offline.get() || resume()),
  };
}

/** The box being received. It stays on the phone, unanswered scans too, until it is finished. */
export const scanLogOf = (session: Session) =>
  session.own('scan-log', () => createScanLog(session));
