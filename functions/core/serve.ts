import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';

import { parseInput, toRefusal, type Action, type InputOf, type ResultOf } from '@/lib/contract';
import { AppError, type ErrorKind } from '@/lib/errors';
import { can, type Role } from '@/lib/roles';

import { actorOf } from './actor';
import { checkCallerAndFormat, type Caller } from './caller';
import { toSafeError } from './failures';
import { Operation } from './operation';
import { region } from './settings';

/** An action that only a user can ask for. Like an operation, it starts once they are checked. */
export type Handler<A extends Action> = (
  input: z.output<A['input']>,
  caller: Caller
) => Promise<ResultOf<A>>;

type Served<A extends Action> = Handler<A> | Operation<A>;

const CODES: Record<ErrorKind, FunctionsErrorCode> = {
  offline: 'unavailable',
  wrong_format: 'unavailable',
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
  const safe = toSafeError(error, ids);
  return new HttpsError(CODES[safe.kind], safe.message, toRefusal(safe));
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
  async function dispatch(data: unknown, role: Role, caller: Promise<Caller>) {
    const request = parseInput(envelope, data);
    const name: keyof Calls = request.action;
    const action = calls[name] as Calls[keyof Calls];
    if (!can({ role }, action.right)) throw new AppError('forbidden');
    const served: Served<typeof action> = handlers[name];
    if (served instanceof Operation) {
      return served.run(caller.then(actorOf), request.input as InputOf<typeof action>);
    }
    return served(parseInput<(typeof action)['input']>(action.input, request.input), await caller);
  }

  return onCall({ region, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('signed_out');
      const { role, clientAccountId, email, auth_time: authTime } = auth.token;
      const claims = { id: auth.uid, role, clientAccountId, email, authTime };
      const caller = checkCallerAndFormat(claims, data?.format);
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
