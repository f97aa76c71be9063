import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { id } from '@/lib/fields';
import { mediaPathSchema } from '@/lib/media/paths';
import type { LocalFile } from '@/ports/device';
import { downloadsOf } from '@/services/media/downloads';

const sentSchema = z.object({
  account: id,
  path: mediaPathSchema,
  name: z.string(),
  mime: z.string(),
  size: z.coerce.number(),
});

/** The file that a client sent in chat, if the route names one. */
export function useSentManifest() {
  const session = useSession();
  const sent = sentSchema.safeParse(useLocalSearchParams()).data;
  if (!sent) return null;
  const { account, path, ...file } = sent;
  const download = async (): Promise<LocalFile> => ({
    ...file,
    uri: await downloadsOf(session).open(path),
  });
  return { account, download };
}
