import { z } from 'zod';

import { backoff } from '@/lib/backoff';
import { peopleCalls } from '@/lib/people/contract';

import type { Session } from './session';

const OWED = 'kept/sign-in-unreported';

/**
 * Tells the server of a new sign-in, which is how it learns that a password has changed. No screen
 * waits for this, and it is tried until it gets through, also after a restart.
 */
export const reportSignIn = (session: Session, isNew: boolean) =>
  session.own('sign-in report', () => {
    const { mirror, call } = session;
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function report(failures: number) {
      try {
        if (!isNew && !(await mirror.read(OWED, z.boolean()))) return;
        await call(peopleCalls.reportSignIn, {});
        await mirror.remove(OWED);
      } catch {
        if (!session.ended) retry = setTimeout(() => report(failures + 1), backoff(failures));
      }
    }

    if (isNew) mirror.write(OWED, true).catch(() => {});
    report(0);
    return { stop: () => clearTimeout(retry) };
  });
