import type { Actor } from '@/functions/core/actor';
import { serverTime } from '@/functions/core/firestore';
import { names } from '@/functions/core/records';
import { STAFF_TEAM, systemId } from '@/lib/people/profile';

/** An actor that is no user. It has no profile and cannot sign in, but timelines show its name. */
export async function enrolSystemActor(
  key: string,
  displayName: string,
  access: Omit<Actor, 'id'>
): Promise<Actor> {
  const name = await names.doc(systemId(key)).get();
  // Every phone follows the names, so an unchanged one is not written again.
  if (name.get('displayName') !== displayName) {
    await name.ref.set({ displayName, team: STAFF_TEAM, updatedAt: serverTime() });
  }
  return { ...access, id: name.id };
}
