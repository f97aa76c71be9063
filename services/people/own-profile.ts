import { peopleCalls } from '@/lib/people/contract';
import type { Session } from '@/services/session/session';
import { nextAuthTime, reauthenticate } from '@/services/session/sign-in';

import { ask } from './ask';

/** The server does it, since it logs the change and keeps the keys that find the user. */
export const rename = ({ call }: Session, displayName: string) =>
  ask(call(peopleCalls.renameSelf, { displayName }));

/**
 * This phone signs in afresh, and the server ends every sign-in before that one. Firebase can only
 * revoke all of a user's tokens, so the phone then fetches new ones. Resolves to whether it could.
 */
export async function signOutOtherPhones(session: Session, password: string): Promise<boolean> {
  const credentials = { email: session.profile.get().email, password };
  const signInAfresh = () => ask(reauthenticate(session.ports.firebase, credentials));
  await nextAuthTime();
  await signInAfresh();
  // The tokens may be revoked even if the answer is lost.
  const [ended] = await Promise.allSettled([ask(session.call(peopleCalls.signOutOtherPhones, {}))]);
  const [renewed] = await Promise.allSettled([signInAfresh()]);
  if (ended.status === 'rejected') throw ended.reason;
  return renewed.status === 'fulfilled';
}
