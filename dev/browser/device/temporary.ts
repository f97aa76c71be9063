import type { LocalFile } from '@/ports/device';

const uris = new Set<string>();

/** Holds a blob as a phone holds a file in its cache: for now, and not across a restart. */
export function temporaryFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  uris.add(uri);
  return { uri, name, mime: blob.type || 'application/octet-stream', size: blob.size };
}

export async function clearTemporary(): Promise<void> {
  for (const uri of uris) URL.revokeObjectURL(uri);
  uris.clear();
}
