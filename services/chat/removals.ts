import { REMOVALS } from '@/lib/chat/message';
import { time } from '@/lib/fields';
import type { Filter } from '@/lib/live/query';
import { parseMediaPath } from '@/lib/media/paths';
import { accountScope } from '@/services/live/account-scope';
import { followChanges } from '@/services/live/follow-changes';
import { downloadsOf } from '@/services/media/downloads';
import type { Session } from '@/services/session/session';

import { messagesOf } from './stores';

const CURSOR = 'kept/chat-removals';
const BRIEFLY = 5000;

function follow(session: Session, cursor: number | null) {
  const downloads = downloadsOf(session);
  const where: Filter[] = [...accountScope(session), ['removed', 'in', [...REMOVALS]]];
  let dropping: Promise<unknown> = Promise.resolve();
  return followChanges(session, { collection: 'messages', where }, cursor, {
    onChanges(messages, gap) {
      // Holding a thread for a moment brings its mirror up to date.
      for (const message of messages) {
        setTimeout(messagesOf(session, message.get('clientAccountId')).hold(), BRIEFLY);
      }
      const dropFiles = async () => {
        const paths: string[] = gap
          ? (await downloads.paths()).filter(path => parseMediaPath(path).purpose === 'chat')
          : messages.flatMap(message => message.get('removedPaths'));
        await Promise.all(paths.map(downloads.drop));
      };
      dropping = Promise.all([dropping, dropFiles()]);
    },
    // The cursor waits for the files to go, so that a start after a kill or a failure tries again.
    onCursor: reached =>
      void dropping.then(() => session.mirror.write(CURSOR, reached)).catch(() => {}),
  });
}

/** Drops this phone's copy of whatever is removed from a thread, whether it is open or not. */
export const followRemovals = (session: Session) =>
  session.own('chat removals', () => {
    let stop = () => {};
    const start = (cursor: number | null) => {
      if (!session.ended) stop = follow(session, cursor);
    };
    // A new phone has nothing to drop. One that has lost its cursor may have missed anything.
    session.mirror.readAll(CURSOR, time).then(
      ({ entries, damaged }) => start(entries.get(CURSOR) ?? (damaged.length > 0 ? 0 : null)),
      () => start(0)
    );
    return { stop: () => stop() };
  });
