import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { parseInput, toRefusal, type Action } from '@/lib/contract';
import { AppError, type ErrorKind } from '@/lib/errors';
import type { Profile } from '@/lib/people/profile';
import type { Role } from '@/lib/roles';

import { checkCaller } from './caller';
import { region } from './settings';

export type Handler<A extends Action, Caller = Profile> = (
  input: z.output<A['input']>,
  caller: Caller
) => Promise<A extends Action<z.ZodType, infer Result> ? Result : never>;

/** Saves a round trip by reading while the caller is checked. It must await them before it writes. */
export type EagerHandler<A extends Action> = Handler<A, Profile | Promise<Profile>>;

type Served<A extends Action> = Handler<A> | { eager: EagerHandler<A> };

const CODES: Record<ErrorKind, FunctionsErrorCode> = {
  offline: 'unavailable',
  signed_out: 'unauthenticated',
  locked: 'permission-denied',
  forbidden: 'permission-denied',
  denied: 'permission-denied',
  invalid: 'invalid-argument',
  too_large: 'invalid-argument',
  not_found: 'not-found',
  conflict: 'failed-precondition',
  unexpected: 'internal',
};

export function toHttpsError(error: unknown, ids: Record<string, unknown>): HttpsError {
  if (error instanceof AppError) {
    return new HttpsError(CODES[error.kind], error.message, toRefusal(error));
  }
  // A library's message can quote patient details, so only where it was thrown is logged.
  const { name, code, stack } = error as Error & { code?: unknown };
  const frames = stack?.split('\n').filter(line => /^\s+at /.test(line));
  logError('Unexpected failure', { ...ids, name, code, frames });
  return toHttpsError(new AppError('unexpected'), ids);
}

/** One Cloud Function for a subject's actions: checks the caller, parses input, maps errors. */
export function serve<Calls extends Record<string, Action>>(
  calls: Calls,
  handlers: { [Name in keyof Calls]: Served<Calls[Name]> },
  options: CallableOptions = {}
) {
  const envelope = z.object({
    action: z.enum(Object.keys(calls), 'Update Vialine to do this.'),
    input: z.unknown(),
  });
  async function dispatch(data: unknown, role: Role, caller: Promise<Profile>) {
    const request = parseInput(envelope, data);
    const name: keyof Calls = request.action;
    const action = calls[name] as Calls[keyof Calls];
    if (!action.roles.includes(role)) throw new AppError('forbidden');
    const input = parseInput<Calls[keyof Calls]['input']>(action.input, request.input);
    const handler: Served<typeof action> = handlers[name];
    return 'eager' in handler ? handler.eager(input, caller) : handler(input, await caller);
  }

  return onCall({ region, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('signed_out');
      const { role, clientAccountId, email } = auth.token;
      const caller = checkCaller({ id: auth.uid, role, clientAccountId, email });
      const [check, answer] = await Promise.allSettled([caller, dispatch(data, role, caller)]);
      // A caller who fails the check learns nothing else.
      if (check.status === 'rejected') throw check.reason;
      if (answer.status === 'rejected') throw answer.reason;
      return answer.value;
    } catch (error) {
      throw toHttpsError(error, { userId: auth?.uid });
    }
  });
}
