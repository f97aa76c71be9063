import type { InputOf } from '@/lib/contract';
import { peopleCalls } from '@/lib/people/contract';
import type { Session } from '@/services/session/session';
import { emailPasswordLink } from '@/services/session/sign-in';

import { ask, askTwice } from './ask';

/** Until the server hears that the email went, the user's row and page ask staff to send one. */
async function emailLink({ call, ports }: Session, userId: string, email: string) {
  await ask(emailPasswordLink(ports.firebase, email));
  await askTwice(() => call(peopleCalls.notePasswordEmail, { userId, email })).catch(() => {});
}

const tryToEmail = (session: Session, userId: string, email: string) =>
  emailLink(session, userId, email).then(
    () => ({ emailed: true }),
    () => ({ emailed: false })
  );

export async function issueUser(session: Session, user: InputOf<typeof peopleCalls.issueUser>) {
  const { userId } = await askTwice(() => session.call(peopleCalls.issueUser, user));
  return tryToEmail(session, userId, user.email);
}

/** A new address is sent a password link. */
export async function editUser(session: Session, edits: InputOf<typeof peopleCalls.editUser>) {
  await askTwice(() => session.call(peopleCalls.editUser, edits));
  return edits.email ? tryToEmail(session, edits.userId, edits.email) : { emailed: false };
}

export const setUserDisabled = ({ call }: Session, userId: string, disabled: boolean) =>
  ask(call(peopleCalls.setUserDisabled, { userId, disabled }));

export const signOutUser = ({ call }: Session, userId: string) =>
  ask(call(peopleCalls.signOutUser, { userId }));

/** Resolves to the address that the link went to. */
export async function sendPasswordEmail(session: Session, userId: string) {
  const { email } = await ask(session.call(peopleCalls.preparePasswordEmail, { userId }));
  await emailLink(session, userId, email);
  return email;
}
