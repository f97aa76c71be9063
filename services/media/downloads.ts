import { z } from 'zod';

import { toAppError } from '@/lib/errors';
import { parseMediaPath } from '@/lib/media/paths';
import { createEmitter } from '@/lib/signal';
import { mediaOf, type Session } from '@/services/session/session';

const FILES_KEPT = 400;

/** Stored files, fetched once and kept on the phone. The least recently opened give way. */
export const downloadsOf = (session: Session) =>
  session.own('downloads', () => {
    const { files } = session.ports.device;
    const folder = `${session.user.id}/cache/media`;
    const localPath = (path: string) => `${folder}/${parseMediaPath(path).fileId}`;
    const running = new Map<string, Promise<string>>();
    const added = createEmitter();
    const recent = session.mirror
      .read('kept/downloads', z.array(z.string()))
      .then(paths => new Set(paths));

    let prepared: { path: string; url: Promise<string | null> } | undefined;

    async function noteUse(path: string) {
      const paths = await recent;
      paths.delete(path);
      paths.add(path);
      await Promise.all([...paths].slice(0, -FILES_KEPT).map(drop));
    }

    async function drop(path: string) {
      await running.get(path)?.catch(() => {});
      await files.remove(localPath(path));
      (await recent).delete(path);
    }

    async function download(path: string) {
      const attempt = async (url?: string | null) =>
        files.download(url ?? (await mediaOf(session).getUrl(path)), localPath(path));
      return attempt(prepared?.path === path ? await prepared.url : null).catch(error => {
        // The link ran out before it was used, so it is renewed unseen.
        if (toAppError(error).kind === 'forbidden') return attempt();
        throw error;
      });
    }

    async function add(path: string, arriving: Promise<string>) {
      const uri = await arriving;
      // A sign-out may have wiped the folder while this was on its way.
      if (session.ended) await files.remove(folder);
      await session.mirror.write('kept/downloads', [...(await recent).add(path)]).catch(() => {});
      added.emit();
      return uri;
    }

    return {
      /** The uri of the phone's copy of a stored file. */
      async open(path: string): Promise<string> {
        const opening =
          running.get(path) ??
          files
            .find(localPath(path))
            .then(uri => uri ?? add(path, download(path)))
            .finally(() => running.delete(path));
        running.set(path, opening);
        const uri = await opening;
        await noteUse(path);
        return uri;
      },

      /** Gets the link for a file that is about to be opened, which saves that a round trip. */
      async prepare(path: string) {
        if ((await recent).has(path)) return;
        prepared = {
          path,
          url: mediaOf(session)
            .getUrl(path)
            .catch(() => null),
        };
        await prepared.url;
      },

      /** Keeps a file that this phone is sending, so that it never has to fetch it. */
      keep: (path: string, bytes: Uint8Array) => add(path, files.write(localPath(path), bytes)),

      drop,

      /** Fires when the phone gains a copy. */
      added,

      /** The stored paths that the phone has copies of. */
      paths: async () => [...(await recent)],
    };
  });
