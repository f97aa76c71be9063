import { isEqual } from 'es-toolkit/predicate/isEqual';

import { AppError } from '@/lib/errors';

import type { Change } from './change';
import { dropTests } from './drop-tests';
import type { News } from './news';
import { isOpen, testsWithCodes, type OrderedTest } from './ordered-test';
import type { Sample } from './sample';
import { statusLabel, type Status } from './sample-event';

interface MoveRule {
  from: Status[];
  needsReason: boolean;
  /** The words on the Desk's button. */
  verb: string;
  set(sample: Sample, now: number): Partial<Sample>;
  news: News;
}

export type Move = 'receive' | 'publish' | 'release' | 'hold' | 'reject';

/** The workflow. The server's check and the Desk's buttons both come from this table. */
export const MOVES: Record<Move, MoveRule> = {
  receive: {
    from: ['collected'],
    needsReason: false,
    verb: 'Mark received',
    set: ({ receivedAt }, now) => ({
      status: 'received',
      receivedAt: receivedAt ?? now,
      arrivedOnHold: false,
    }),
    news: { kind: 'received', title: 'Sample received' },
  },
  publish: {
    from: ['received'],
    needsReason: false,
    verb: 'Publish report',
    set: () => ({ status: 'report_ready' }),
    news: { kind: 'report_ready', title: 'Report ready' },
  },
  release: {
    from: ['on_hold'],
    needsReason: false,
    verb: 'Release hold',
    set: ({ receivedAt, heldAt, pausedMs, arrivedOnHold }, now) =>
      receivedAt === null
        ? { status: 'collected' }
        : {
            status: arrivedOnHold ? 'collected' : 'received',
            pausedMs: pausedMs + now - Math.max(heldAt ?? now, receivedAt),
          },
    news: { kind: 'on_hold', title: 'Hold released' },
  },
  hold: {
    from: ['collected', 'received'],
    needsReason: true,
    verb: 'Put on hold',
    set: (_, now) => ({ status: 'on_hold', heldAt: now }),
    news: { kind: 'on_hold', title: 'Sample on hold' },
  },
  reject: {
    from: ['collected', 'received', 'on_hold'],
    needsReason: true,
    verb: 'Reject',
    set: () => ({ status: 'rejected' }),
    news: { kind: 'rejected', title: 'Sample rejected' },
  },
};

export const legalMoves = (status: Status): Move[] =>
  (Object.keys(MOVES) as Move[]).filter(move => MOVES[move].from.includes(status));

/** Report ready and Rejected are final. */
export const isFinished = ({ status }: Pick<Sample, 'status'>) => legalMoves(status).length === 0;

/** A withdrawn test can be rejected even after the report, since that moves no status. */
export const canMove = ({ status, tests }: Sample, move: Move) =>
  MOVES[move].from.includes(status) ||
  (move === 'reject' && status === 'report_ready' && tests.some(it => it.state === 'withdrawn'));

const statusWords = (sample: Sample) => `“${statusLabel(sample)}”`;

type SeenTest = Pick<OrderedTest, 'code' | 'state'>;

export const asSeen = (tests: SeenTest[]) => tests.map(({ code, state }) => ({ code, state }));

/** The tests that a rejection takes: these, or else all the open ones. */
export const testsToReject = (sample: Sample, testCodes?: string[]) =>
  testCodes ? testsWithCodes(sample, testCodes) : sample.tests.filter(isOpen);

export interface MoveRequest {
  move: Move;
  /** The status that the agent was looking at. */
  seen: Status;
  reason?: string | null;
  note?: string | null;
  /** For a rejection: which tests. All the open ones, if left out. */
  testCodes?: string[];
  /** Those tests as the agent saw them. */
  seenTests?: SeenTest[];
}

/** Refuses a move that the sample's status has overtaken, or does not allow. */
export function checkMove(sample: Sample, { move, seen }: MoveRequest) {
  if (sample.status !== seen) {
    const message = `Someone else got there first: ${sample.code} is now ${statusWords(sample)}.`;
    throw new AppError('conflict', message);
  }
  if (!canMove(sample, move)) {
    const message = `“${MOVES[move].verb}” is not possible while ${sample.code} is ${statusWords(sample)}.`;
    throw new AppError('invalid', message);
  }
}

export function moveSample(sample: Sample, request: MoveRequest, now: number): Change {
  checkMove(sample, request);
  const { move, note = null } = request;
  const rule = MOVES[move];
  const reason = (rule.needsReason && request.reason?.trim()) || null;
  if (rule.needsReason && !reason) throw new AppError('invalid', 'Give a reason.', 'reason');
  if (move === 'reject' && reason) {
    const tests = testsToReject(sample, request.testCodes);
    if (!isEqual(asSeen(request.seenTests ?? tests), asSeen(tests))) {
      const message = `The tests of ${sample.code} have just changed. Look again before you reject.`;
      throw new AppError('conflict', message);
    }
    return dropTests(sample, tests, 'rejected', { reason, note }, now);
  }
  return {
    set: {
      statusReason: reason,
      statusNote: reason && note,
      heldAt: null,
      ...rule.set(sample, now),
    },
    event: { kind: move, reason, note },
    news: rule.news,
  };
}

/** What scanning its tube does to a sample. A held one keeps its status. */
export function recordArrival(sample: Sample, now: number): Change | null {
  const { status, receivedAt } = sample;
  if (status === 'collected') return moveSample(sample, { move: 'receive', seen: status }, now);
  if (status !== 'on_hold' || receivedAt !== null) return null;
  return { set: { receivedAt: now, arrivedOnHold: true }, event: { kind: 'arrive' } };
}

/** The same for a scan that was sent later. Its time is kept between the collection and now. */
export function recordArrivalAt(sample: Sample, scannedAt: number | undefined, now: number) {
  const at = Math.min(now, Math.max(scannedAt ?? now, sample.collectedAt));
  const change = recordArrival(sample, at);
  return change && { ...change, event: { ...change.event, at } };
}

export const AWAITED_STATUSES: Status[] = ['collected', 'on_hold'];

/** The laboratory still expects its tube. */
export const isAwaited = ({ status, receivedAt }: Sample) =>
  receivedAt === null && AWAITED_STATUSES.includes(status);

/** The move that a sample makes by itself, since its status only sums up its tube and its tests. */
export function nextMove(sample: Sample, now: number): Change | null {
  const { status, tests } = sample;
  // A hold can only go back to the status before it, so a tube that came meanwhile takes two moves.
  if (sample.arrivedOnHold) return recordArrival(sample, now);
  if (status !== 'received' || tests.some(isOpen)) return null;
  return moveSample(sample, { move: 'publish', seen: status }, now);
}
