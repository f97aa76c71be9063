import { AppError, toAppError } from '@/lib/errors';
import { unlessAborted } from '@/lib/promises';
import { mediaOf, type Session } from '@/services/session/session';

/** A download may take any time, so long as something arrives this often. */
export const LONGEST_SILENCE = 30_000;

export const STALLED = new AppError(
  'offline',
  'The download has stalled. Check your connection and try again.'
);

interface Download {
  path: string;
  to: string;
  /** A link that was asked for ahead of time. */
  link?: Promise<string | null>;
  stopper: AbortController;
}

/** One attempt to copy a stored file to the phone. Once it has failed, it writes nothing. */
export async function downloadFile(session: Session, { path, to, link, stopper }: Download) {
  const { signal } = stopper;
  const letSleep = session.ports.keepAwake();
  let stalled = false;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function onProgress() {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      stalled = true;
      stopper.abort();
    }, LONGEST_SILENCE);
  }

  async function fetchWith(known?: string | null) {
    onProgress();
    const url = known ?? (await unlessAborted(signal, mediaOf(session).getUrl(path)));
    onProgress();
    return session.ports.device.files.download(url, to, { signal, onProgress });
  }

  try {
    onProgress();
    return await fetchWith(link && (await unlessAborted(signal, link))).catch(error => {
      // The link ran out before it was used, so it is renewed unseen.
      if (toAppError(error).kind === 'forbidden') return fetchWith();
      throw error;
    });
  } catch (error) {
    if (stalled) throw STALLED;
    throw signal.aborted ? new AppError('not_found', 'This file is no longer available.') : error;
  } finally {
    letSleep();
    clearTimeout(watchdog);
  }
}
