import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import type { Purpose } from '@/lib/media/paths';
import type { LocalFile } from '@/ports/device';
import { newMediaPath, readChecked, uploadFile } from '@/services/uploads';

/** One file that the user picks for the laboratory. Sending it again resumes the same upload. */
export function useUpload(purpose: Purpose, mimes: string[]) {
  const session = useSession();
  const [picked, setPicked] = useState<(LocalFile & { path: string }) | null>(null);
  const [fraction, setFraction] = useState(0);
  return {
    picked,
    fraction,
    clear: () => setPicked(null),

    async pick() {
      const [file] = await session.ports.device.pick.documents({ mimes, multiple: false });
      if (!file) return null;
      const { bytes } = await readChecked(session, purpose, file);
      const chosen = { ...file, size: bytes.length, path: newMediaPath(session, purpose) };
      setPicked(chosen);
      setFraction(0);
      return chosen;
    },

    send: (file: LocalFile & { path: string }) =>
      uploadFile(session, file.path, file, { onProgress: sent => setFraction(sent / file.size) }),
  };
}
