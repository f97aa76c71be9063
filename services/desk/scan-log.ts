import { uniq } from 'es-toolkit/array/uniq';

import { normalizeCode } from '@/lib/codes';
import { MAX_BATCH, sampleCalls, type Scanned } from '@/lib/samples/contract';
import { createSignal } from '@/lib/signal';
import type { Session } from '@/services/session/session';

export interface Scan {
  /** The code. */
  id: string;
  answer: Scanned | { outcome: 'checking' | 'failed' };
}

const LONGEST_SCAN = 200;

/** The codes in what a scanner typed or an agent pasted. */
const splitCodes = (text: string) =>
  uniq(
    text
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(code => normalizeCode(code).slice(0, LONGEST_SCAN))
  );

/** Receives a box. Codes that are scanned while a call is on its way go together in the next. */
export function createScanLog(
  { call, ports }: Session,
  onAnswers: (answers: Scan['answer'][]) => void
) {
  const scans = createSignal<Scan[]>([]);
  const waiting: string[] = [];
  let requestId = ports.newId();
  let sending: Promise<void> | null = null;

  async function send() {
    while (waiting.length > 0) {
      const codes = waiting.splice(0, MAX_BATCH);
      let answers: Scan['answer'][];
      try {
        answers = await call(sampleCalls.receiveByCode, { requestId, codes });
        requestId = ports.newId();
      } catch {
        answers = codes.map(() => ({ outcome: 'failed' }));
      }
      scans.set(
        scans.get().map(({ id, answer }) => ({ id, answer: answers[codes.indexOf(id)] ?? answer }))
      );
      onAnswers(answers);
    }
  }

  function add(text: string) {
    const checking = scans.get().filter(scan => scan.answer.outcome === 'checking');
    const codes = splitCodes(text).filter(code => !checking.some(scan => scan.id === code));
    waiting.push(...codes);
    scans.set([
      ...codes.map((id): Scan => ({ id, answer: { outcome: 'checking' } })),
      ...scans.get().filter(scan => !codes.includes(scan.id)),
    ]);
    return (sending ??= send().finally(() => (sending = null)));
  }

  return {
    scans,
    add,
    retry: () =>
      add(
        scans
          .get()
          .filter(scan => scan.answer.outcome === 'failed')
          .map(scan => scan.id)
          .join(' ')
      ),
  };
}
