import { usersOnPhone } from '@/services/deletion/erase-from-phone';
import type { Ports } from '@/services/session/ports';
import { createMirror } from '@/services/storage/mirror';

/** Drops every user's copies of the laboratory's records and files. Drafts and unsent items stay. */
export async function forgetFetched(ports: Ports) {
  for (const userId of await usersOnPhone(ports)) {
    await ports.device.files.remove(`${userId}/cache`);
    await createMirror(ports.storage, userId).dropFetched();
  }
}
