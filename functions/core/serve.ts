import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import { parseInput, toRefusal, type Action } from '@/lib/contract/define';
import { AppError, type ErrorKind } from '@/lib/errors';
import type { Profile } from '@/lib/schemas/profile';

import { checkCaller } from './caller';
import { region } from './settings';

export type Handler<A extends Action> = (
  input: z.output<A['input']>,
  caller: Profile
) => Promise<A extends Action<z.ZodType, infer Result> ? Result : never>;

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
  handlers: { [Name in keyof Calls]: Handler<Calls[Name]> },
  options: CallableOptions = {}
) {
  const envelope = z.object({
    action: z.enum(Object.keys(calls), 'Update Vialine to do this.'),
    input: z.unknown(),
  });
  return onCall({ region, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('signed_out');
      const { role, clientAccountId, email } = auth.token;
      const caller = await checkCaller({ id: auth.uid, role, clientAccountId, email });
      const request = parseInput(envelope, data);
      const name: keyof Calls = request.action;
      const action = calls[name] as Calls[keyof Calls];
      if (!action.roles.includes(caller.role)) throw new AppError('forbidden');
      return await handlers[name](
        parseInput<Calls[keyof Calls]['input']>(action.input, request.input),
        caller
      );
    } catch (error) {
      throw toHttpsError(error, { userId: auth?.uid });
    }
  });
}
