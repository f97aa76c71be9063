import type { z } from 'zod';

import { AppError, type ErrorKind } from './errors';
import type { Right } from './roles';

interface Signature<Input extends z.ZodType = z.ZodType, Result = unknown> {
  /** What its caller must hold. */
  right: Right;
  input: Input;
  /** Never set: it only carries the result's type from the server to the app. */
  result?: Result;
}

interface Address {
  /** The Cloud Function that serves it. */
  subject: string;
  name: string;
}

export type Action<Input extends z.ZodType = z.ZodType, Result = unknown> = Signature<
  Input,
  Result
> &
  Address;

export const action = <Input extends z.ZodType>(right: Right, input: Input) => ({
  returns: <Result = void>(): Signature<Input, NoInfer<Result>> => ({ right, input }),
});

/** The actions of one Cloud Function, as both the app and the server see them. */
export function defineCalls<Actions extends Record<string, Signature>>(
  subject: string,
  actions: Actions
) {
  const addressed = Object.entries(actions).map(([name, it]) => [name, { ...it, subject, name }]);
  return Object.fromEntries(addressed) as { [Name in keyof Actions]: Actions[Name] & Address };
}

export type InputOf<A extends Action> = z.input<A['input']>;
export type ResultOf<A extends Action> = A extends Action<z.ZodType, infer Result> ? Result : never;

export type Call = <Input extends z.ZodType, Result>(
  action: Action<Input, Result>,
  input: z.input<Input>
) => Promise<Result>;

export function parseInput<Input extends z.ZodType>(
  schema: Input,
  input: unknown
): z.output<Input> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.filter(step => typeof step === 'string').pop();
  throw new AppError('invalid', issue?.message, field);
}

/** An error as it travels: alone, or for one item of a batch whose other items went through. */
export interface Refusal {
  kind: ErrorKind;
  message: string;
  field: string | null;
}

export const toRefusal = ({ kind, message, field }: AppError): Refusal => ({
  kind,
  message,
  field: field ?? null,
});

export const fromRefusal = ({ kind, message, field }: Refusal): AppError =>
  new AppError(kind, message, field ?? undefined);
