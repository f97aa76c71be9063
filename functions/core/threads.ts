import { GrpcStatus, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';

import { NO_HANDLER } from '@/lib/chat/handler';
import { threadSchema, workListsOf, type Thread } from '@/lib/chat/thread';
import { fieldsOf, readStored } from '@/lib/stored';

import { db, serverTime, toStored } from './firestore';
import { accounts } from './records';

// Accounts, users and calls all bear on a thread, so its writing lies below those features.

export const threads = db.collection('threads');

const OVERTAKEN = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND];
/** One writer wins each round, so this many can meet at once. */
const TRIES = 50;

/**
 * Writes what `decide` asks for, and decides again if the thread changed meanwhile. It takes no
 * lock: reading a thread and starting a reply come together, and neither should wait for the other.
 */
export async function writeThread(
  id: string,
  decide: (stored: DocumentSnapshot) => Partial<Thread> | null,
  alsoStored: DocumentData = {}
): Promise<Thread | null> {
  for (let tries = 1; ; tries++) {
    const [stored, account] = await db.getAll(threads.doc(id), accounts.doc(id));
    const change = stored && decide(stored);
    if (!change) return stored?.exists ? readStored(threadSchema, stored) : null;

    const thread = threadSchema.parse({ updatedAt: 0, ...fieldsOf(stored), ...change });
    const lists = workListsOf(thread, account?.get('active') === true);
    const changed = toStored({ ...change, ...lists, id });
    const fields = { ...changed, ...alsoStored, updatedAt: serverTime() };
    const { ref, updateTime: lastUpdateTime } = stored;
    try {
      await (lastUpdateTime ? ref.update(fields, { lastUpdateTime }) : ref.create(fields));
      return { ...thread, ...lists };
    } catch (error) {
      if (!OVERTAKEN.includes((error as { code: GrpcStatus }).code) || tries === TRIES) throw error;
    }
  }
}

/** Resolves to the thread as it now is, or to null if the account has no messages. */
export const changeThread = (id: string, change: (thread: Thread) => Partial<Thread> | null) =>
  writeThread(id, stored => (stored.exists ? change(readStored(threadSchema, stored)) : null));

/** Takes a disabled account's thread off the work lists, or puts an enabled one's back. */
export async function relistThread(accountId: string) {
  await changeThread(accountId, () => ({}));
}

/** Frees the threads of someone who can no longer sign in, and says how many there were. */
export async function freeThreadsOf(userId: string): Promise<number> {
  const { docs } = await threads.where('handlerId', '==', userId).select().get();
  const free = ({ handlerId }: Thread) => (handlerId === userId ? NO_HANDLER : null);
  await Promise.all(docs.map(({ id }) => changeThread(id, free)));
  return docs.length;
}
