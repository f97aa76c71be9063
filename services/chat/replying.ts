import { maxBy } from 'es-toolkit/array/maxBy';
import pLimit from 'p-limit';

import {
  handlerAt,
  moveHandler,
  presenceOn,
  type HandlerMove,
  type Presence,
} from '@/lib/chat/handler';
import { previewOf } from '@/lib/chat/preview';
import type { Thread } from '@/lib/chat/thread';
import { serverNow } from '@/lib/clock';
import { withinTime } from '@/lib/promises';
import type { Session } from '@/services/session/session';

import { handleThread, receivedMessages, receivedUpTo } from './inbox';
import { threadsOf } from './stores';

/** How long Send waits to learn who has the thread. */
const PATIENCE = 15_000;

/** A reason to ask before sending. The agent is asked once about each `key`. */
export type Objection = { key: string } & (
  | ({ kind: 'present' } & Presence)
  | { kind: 'answered'; userId: string; preview: string }
  | { kind: 'unchecked' }
);

function createReplying(session: Session, accountId: string) {
  const { user, connection } = session;
  const inTurn = pLimit(1);
  const overruled = new Set<string>();
  /** The server's last answer, which can be ahead of the listener. */
  let answer: Thread | null = null;
  let taking: Promise<unknown> | null = null;
  /** How far the thread went when this reply was begun. Null between replies. */
  let begunAfter: number | null = null;
  /** Whether the thread is the user's for more than an opened composer. */
  let keeps = false;

  function thread() {
    const row = threadsOf(session).rows.get(accountId) ?? null;
    return answer && answer.updatedAt >= (row?.updatedAt ?? 0) ? answer : row;
  }

  const move = (name: HandlerMove) =>
    inTurn(async () => void (answer = await handleThread(session, accountId, name)));

  /** Asks for the thread, unless what the phone knows settles it. */
  async function take() {
    const known = thread();
    if (known && !moveHandler(known, 'reply', user.id, serverNow())) return;
    await (taking ??= move('reply').finally(() => (taking = null)));
  }

  /** Whether the server answered. Offline it is not asked, and the screen says so already. */
  async function reaches(request: () => Promise<unknown>) {
    if (connection.offline.get()) return true;
    return withinTime(PATIENCE, request()).then(() => true, connection.offline.get);
  }

  function colleaguesAnswer(): Objection[] {
    const answers = receivedMessages(session, accountId).filter(
      it => it.side === 'support' && !it.call && it.senderId !== user.id
    );
    const newest = maxBy(answers, it => it.sentAt);
    if (!newest || newest.sentAt <= (begunAfter ?? Infinity)) return [];
    const { id: key, senderId: userId } = newest;
    return [{ kind: 'answered', key, userId, preview: previewOf(newest) }];
  }

  function colleaguesPresence(onCall: string | null): Objection[] {
    const known = thread();
    const now = serverNow();
    return [presenceOn(null, onCall, now), presenceOn(known, null, now)].flatMap(it => {
      if (!it || it.userId === user.id) return [];
      const key = `${it.userId}/${it.doing === 'calling' ? it.doing : known?.lapsesAt}`;
      return { kind: 'present', key, ...it };
    });
  }

  return {
    /** The composer was opened or typed in. It costs a request only if that would take the thread. */
    begin() {
      const known = thread();
      // A network that only looks lost gets one try, and not one for each key.
      const worthTrying = begunAfter === null || !connection.offline.get();
      if (begunAfter === null) {
        begunAfter = Math.max(
          known ? known.lastAt + 1 : serverNow(),
          receivedUpTo(session, accountId)
        );
        keeps ||= known !== null && handlerAt(known, serverNow()) === user.id;
      }
      if (known && worthTrying) take().catch(() => {});
    },

    /** Why the agent should be asked before this is sent, weightiest first. */
    async objections(onCall: string | null = null): Promise<Objection[]> {
      const checked = overruled.has('unchecked') || (await reaches(take));
      const found = [...colleaguesAnswer(), ...colleaguesPresence(onCall)];
      if (!checked) found.push({ kind: 'unchecked', key: 'unchecked' });
      return found.filter(({ key }) => !overruled.has(key));
    },

    /** The agent sends all the same, and so takes the thread. */
    async overrule(objections: Objection[]) {
      objections.forEach(({ key }) => overruled.add(key));
      if (!overruled.has('unchecked')) await reaches(() => move('overrule'));
    },

    sent() {
      [begunAfter, keeps] = [null, true];
    },

    /** The screen was left. With nothing written, colleagues are not kept waiting for a reply. */
    async leave(hasDraft: boolean) {
      overruled.clear();
      if (hasDraft) return;
      const [abandoned, kept] = [begunAfter !== null, keeps];
      [begunAfter, keeps] = [null, false];
      // If this is lost, the thread lapses.
      if (abandoned) await move(kept ? 'pause' : 'release').catch(() => {});
    },
  };
}

/** An agent's side of answering a thread: taking it, and finding who else is on it. */
export const replyingTo = (session: Session, accountId: string) =>
  session.own(`replying/${accountId}`, () => createReplying(session, accountId));
