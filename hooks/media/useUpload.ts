import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import type { Purpose } from '@/lib/media/paths';
import type { LocalFile } from '@/ports/device';
import { newMediaPath, readChecked, type Sending } from '@/services/media/uploads';
import { mediaOf } from '@/services/session/session';

interface Upload extends LocalFile, Sending {
  stop(): void;
}

/** One file for the laboratory. It starts to upload once picked, while the user looks it over. */
export function useUpload(purpose: Purpose, mimes: string[]) {
  const session = useSession();
  const [picked, setPicked] = useState<Upload | null>(null);
  const [fraction, setFraction] = useState(0);
  useEffect(() => picked?.stop, [picked]);

  async function pick() {
    const [file] = await session.ports.device.pick.documents({ mimes, multiple: false });
    if (!file) return null;
    const { bytes, mime } = await readChecked(session, purpose, file);
    const path = newMediaPath(session, purpose);
    const stopper = new AbortController();
    const put = () =>
      mediaOf(session).put(path, bytes, mime, {
        signal: stopper.signal,
        onProgress: sent => setFraction(sent / bytes.length),
      });

    setFraction(0);
    const firstTry = put().then(
      () => true,
      () => false
    );
    const upload: Upload = {
      ...file,
      path,
      firstTry,
      sent: async () => void ((await firstTry) || (await put())),
      stop: () => stopper.abort(),
    };
    setPicked(upload);
    return upload;
  }

  return { picked, fraction, pick, clear: () => setPicked(null) };
}
