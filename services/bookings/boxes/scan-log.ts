import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';

import { backoff } from '@/lib/backoff';
import { boxCalls, type SentScan } from '@/lib/bookings/boxes/contract';
import {
  CHECKING,
  isUnsent,
  withAnswers,
  withScans,
  type NewScan,
  type Scan,
  type ScanList,
} from '@/lib/bookings/boxes/scan-list';
import { serverNow } from '@/lib/clock';
import { LONGEST_SCAN } from '@/lib/samples/contract';
import { createEmitter } from '@/lib/signal';
import { SAMPLES_PER_CALL } from '@/services/desk/registration';
import type { Session } from '@/services/session/session';

import { openSavedScans } from './saved-scans';

const FAILED = { outcome: 'failed' } as const;

const asSent = ({ id, at, boxId, opener, seen, chosen, despite, problem }: Scan): SentScan => ({
  code: id,
  at,
  boxId: opener ? null : boxId,
  seen: seen && { sampleId: seen.sampleId, booking: seen.booking ?? null },
  chosen,
  despite,
  problem,
});

type Preview = (code: string) => Pick<NewScan, 'seen' | 'opener'>;
const UNSEEN: Preview = () => ({ seen: null, opener: false });

function createScanLog(session: Session) {
  const { ports, connection } = session;
  const saved = openSavedScans(session);
  const answered = createEmitter<[Scan[]]>();
  const notSaved = createEmitter<[unknown]>();
  let sending: Promise<boolean> | null = null;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const unsent = () => saved.get().scans.filter(isUnsent);

  function save(changes: Parameters<typeof saved.save>[0]) {
    if (!session.ended) saved.save(changes).catch(notSaved.emit);
  }

  /** Resolves to whether the server answered. */
  async function sendBatch(batch: Scan[]) {
    clearTimeout(retry);
    const input = { requestId: saved.get().requestId, scans: batch.map(asSent) };
    const heard = await session.call(boxCalls.scan, input).catch(() => null);
    const answers = heard
      ? zip(batch, heard.answers)
      : batch.filter(it => it.answer.outcome !== 'failed').map(it => [it, FAILED] as const);
    save({
      ...withAnswers(saved.get(), new Map(answers), heard?.opens ?? []),
      ...(heard && { requestId: ports.newId() }),
    });
    answered.emit(answers.map(([scan, answer]) => ({ ...scan, answer })));
    if (heard) failures = 0;
    else if (!session.ended) retry = setTimeout(send, backoff(failures++));
    return heard !== null;
  }

  /** The oldest go first. Those that are scanned while a call is on its way go together in the next. */
  async function send() {
    await sending;
    while (unsent().length > 0 && !session.ended) {
      sending ??= sendBatch(unsent().slice(-SAMPLES_PER_CALL).reverse()).finally(
        () => (sending = null)
      );
      if (!(await sending)) return;
    }
  }

  /** Waits for the saved list, which an early change would otherwise not see. */
  async function change(next: (list: ScanList) => Partial<ScanList>) {
    if (!saved.get().loaded) await saved.opened;
    save(next(saved.get()));
  }

  const stopWatching = connection.offline.subscribe(() => connection.offline.get() || send());

  return {
    get: saved.get,
    subscribe: saved.subscribe,
    opened: saved.opened.then(() => void send()),
    onAnswers: answered.subscribe,
    onNotSaved: notSaved.subscribe,

    /** Resolves once the scans have been tried. `instead` names a scan that these put right. */
    add(scanned: string[], instead?: string, preview = UNSEEN) {
      const at = serverNow();
      const codes = uniq(scanned.filter(Boolean).map(code => code.slice(0, LONGEST_SCAN)));
      const fresh = codes.map(id => ({ id, at, key: ports.newId(), ...preview(id) }));
      return change(list => withScans(list, fresh, instead)).then(send);
    },

    /** Sends a scan again with what the agent has decided. It keeps its time. */
    amend: (scan: Scan, decided: Partial<Scan>) =>
      change(({ scans }) => {
        const latest = scans.find(it => it.key === scan.key) ?? scan;
        const place = (scans[0]?.place ?? 0) + 1;
        const others = scans.filter(it => it !== latest);
        return { scans: [{ ...latest, ...decided, place, answer: CHECKING }, ...others] };
      }).then(send),

    askAgain: (outcome: 'failed' | 'unknown') =>
      change(({ scans }) => ({
        scans: scans.map(it => (it.answer.outcome === outcome ? { ...it, answer: CHECKING } : it)),
      })).then(send),

    remove: (code: string) => change(list => withScans(list, [], code)),

    /** Turns to another box, or to tubes that came in none. The scans of each stay. */
    open: (boxId: string | null) => change(() => ({ boxId })),

    /** Forgets these scans, and leaves their box unless more have been made in it since. */
    finish: (boxId: string | null, done: Scan[]) =>
      change(list => {
        const places = new Set(done.map(scan => scan.place));
        const scans = list.scans.filter(scan => !places.has(scan.place));
        const leaves = list.boxId === boxId && !scans.some(scan => scan.boxId === boxId);
        return { scans, boxId: leaves ? null : list.boxId };
      }),

    unsentCount: () => unsent().length,

    stop() {
      stopWatching();
      clearTimeout(retry);
    },
  };
}

/** An agent's scans. They stay on the phone, unanswered ones too, until their box is finished. */
export const scanLogOf = (session: Session) =>
  session.own('scan-log', () => createScanLog(session));
