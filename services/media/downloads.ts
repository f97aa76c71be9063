import { z } from 'zod';

import { mediaPathSchema, parseMediaPath } from '@/lib/media/paths';
import { onceUnlessFailed } from '@/lib/promises';
import { createEmitter } from '@/lib/signal';
import { mediaOf, type Session } from '@/services/session/session';

import { downloadFile } from './download-file';

const FILES_KEPT = 400;
const LIST = 'kept/downloads';

const fileNameOf = (path: string) => parseMediaPath(path).fileId;

/** Stored files, fetched once and kept on the phone. The least recently opened give way. */
export const downloadsOf = (session: Session) =>
  session.own('downloads', () => {
    const { files } = session.ports.device;
    const folder = `${session.user.id}/cache/media`;
    const localPath = (path: string) => `${folder}/${fileNameOf(path)}`;
    const running = new Map<string, { uri: Promise<string>; stopper: AbortController }>();
    const added = createEmitter();
    let prepared: { path: string; link: Promise<string | null> } | undefined;

    const recent = onceUnlessFailed(async () => {
      const listed = (await session.mirror.read(LIST, z.array(mediaPathSchema))) ?? [];
      const unlisted = new Set(await files.list(folder));
      const paths = new Set(listed.filter(path => unlisted.delete(fileNameOf(path))));
      // No recall could reach a report that is not on the list.
      for (const name of unlisted) await files.remove(`${folder}/${name}`);
      return paths;
    });
    recent().catch(() => {});

    async function noteUse(path: string) {
      const paths = await recent();
      paths.delete(path);
      paths.add(path);
      await Promise.all([...paths].slice(0, -FILES_KEPT).map(drop));
    }

    async function drop(path: string) {
      const opening = running.get(path);
      opening?.stopper.abort();
      await opening?.uri.catch(() => {});
      await files.remove(localPath(path));
      (await recent()).delete(path);
    }

    async function add(path: string, write: (to: string) => Promise<string>) {
      const paths = await recent();
      const uri = await write(localPath(path));
      // A sign-out may have wiped the folder while this was on its way.
      if (session.ended) await files.remove(folder);
      await session.mirror.write(LIST, [...paths.add(path)]).catch(() => {});
      added.emit();
      return uri;
    }

    async function findOrDownload(path: string, stopper: AbortController) {
      const found = (await recent()).has(path) && (await files.find(localPath(path)));
      if (found) return found;
      // A prepared link serves one attempt, so that Retry never waits for the same answer.
      const link = prepared?.path === path ? prepared.link : undefined;
      if (link) prepared = undefined;
      return add(path, to => downloadFile(session, { path, to, link, stopper }));
    }

    function startOpening(path: string) {
      const stopper = new AbortController();
      const uri = findOrDownload(path, stopper).finally(() => running.delete(path));
      running.set(path, { uri, stopper });
      return uri;
    }

    return {
      /** The uri of the phone's copy of a stored file. */
      async open(path: string): Promise<string> {
        const uri = await (running.get(path)?.uri ?? startOpening(path));
        await noteUse(path);
        return uri;
      },

      /** Gets the link for a file that is about to be opened, which saves that a round trip. */
      async prepare(path: string) {
        if ((await recent().catch(() => null))?.has(path)) return;
        prepared = {
          path,
          link: mediaOf(session)
            .getUrl(path)
            .catch(() => null),
        };
        await prepared.link;
      },

      /** Keeps a file that this phone is sending, so that it never has to fetch it. */
      keep: (path: string, bytes: Uint8Array) => add(path, to => files.write(to, bytes)),

      drop,

      /** The stored paths that the phone has copies of. */
      paths: async () => [...(await recent())],
      /** Fires when the phone has one more. */
      added,

      stop: () => running.forEach(({ stopper }) => stopper.abort()),
    };
  });
