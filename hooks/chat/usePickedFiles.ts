import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import { useShowError } from '@/hooks/useShowError';
import type { LocalFile, Picker } from '@/ports/device';
import { prepareFile, type PreparedFile } from '@/services/chat/attachments';

const SOURCES = {
  camera: pick => pick.camera(),
  photos: pick => pick.photos({ limit: 10 }),
  // Phones label CSV and Office files with all sorts of types, so the content alone decides.
  documents: pick => pick.documents({ mimes: ['*/*'], multiple: true }),
} satisfies Record<string, (pick: Picker) => Promise<LocalFile[]>>;

export type FileSource = keyof typeof SOURCES;

/** Files on their way into a message. One that is refused says why, and the rest carry on. */
export function usePickedFiles() {
  const session = useSession();
  const showError = useShowError();
  const [files, setFiles] = useState<PreparedFile[]>([]);

  const pick = useAction(async (source: FileSource) => {
    const prepared: PreparedFile[] = [];
    // One at a time: a cheap phone cannot hold several 20 MB files.
    for (const file of await SOURCES[source](session.ports.device.pick)) {
      await prepareFile(session, file).then(ready => prepared.push(ready), showError);
    }
    setFiles(prepared);
  });

  return {
    files,
    pick,
    remove: (file: PreparedFile) => setFiles(all => all.filter(it => it !== file)),
  };
}
