import { downloadError } from '@/adapters/device/errors';
import { AppError } from '@/lib/errors';
import { requestFor } from '@/lib/media/links';
import type { DownloadWatch } from '@/ports/device';

function offline(): never {
  throw new AppError('offline');
}

/** The network half of `Files.download`, for a browser and for tests. */
export async function fetchFile(
  link: string,
  { signal, onProgress }: DownloadWatch
): Promise<Blob> {
  const { url, headers: ticket } = requestFor(link);
  const { ok, status, body, headers } = await fetch(url, { headers: ticket, signal }).catch(
    offline
  );
  if (!ok) throw downloadError(status);
  const counted = new TransformStream({
    transform(bytes, stream) {
      onProgress();
      stream.enqueue(bytes);
    },
  });
  return new Response(body?.pipeThrough(counted), { headers }).blob().catch(offline);
}
