import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { parseInput, type Action, type InputOf, type ResultOf } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { Right } from '@/lib/roles';

import { reaches, type Actor } from './actor';
import { withIncrements } from './counters';
import { db, readPaths } from './firestore';

type InTransaction<T> = (tx: Transaction, documents: DocumentSnapshot[]) => Promise<T>;

/** Opens a transaction and reads these paths at once. It then waits to be given its work. */
function openTransaction(paths: string[]) {
  let give: (work: InTransaction<unknown>) => void;
  const given = new Promise<InTransaction<unknown>>(resolve => (give = resolve));
  const done = db.runTransaction(async tx => {
    const documents = await readPaths(tx, paths);
    const work = await given;
    return withIncrements(tx, () => work(tx, documents));
  });
  // The read can fail before anyone is waiting. Whoever finishes the transaction hears of it.
  done.catch(() => {});
  return {
    paths,
    finish<T>(work: InTransaction<T>) {
      give(work);
      return done as Promise<T>;
    },
    /** Frees the documents, unless the transaction already has its work. */
    abandon: () => give(async () => {}),
  };
}

type OpenTransaction = ReturnType<typeof openTransaction>;

/** An actor who holds an operation's right. Only this file can make one. */
class CheckedActor {
  readonly id: string;
  readonly #actor: Actor;
  #opened: OpenTransaction | undefined;

  constructor(actor: Actor, right: Right, opened?: OpenTransaction) {
    if (!actor.rights.includes(right)) throw new AppError('forbidden');
    this.id = actor.id;
    this.#actor = actor;
    this.#opened = opened;
  }

  reaches(clientAccountId: string) {
    return reaches(this.#actor, clientAccountId);
  }

  /** An operation's one way to a transaction, which starts by reading these paths. */
  transact<T>(paths: string[], work: InTransaction<T>): Promise<T> {
    const opened = this.#opened;
    this.#opened = undefined;
    if (opened && isEqual(opened.paths, paths)) return opened.finish(work);
    opened?.abandon();
    return openTransaction(paths).finish(work);
  }
}

export type { CheckedActor };

export type Work<A extends Action> = (
  input: z.output<A['input']>,
  actor: CheckedActor
) => Promise<ResultOf<A>>;

/** The paths that the work's first transaction starts with. They are read during the check. */
type FirstReads<A extends Action> = (input: z.output<A['input']>) => string[];

/** An action that any door can ask for. Its work does not start until the actor is checked. */
export class Operation<A extends Action> {
  readonly #action: A;
  readonly #work: Work<A>;
  readonly #firstReads: FirstReads<A> | undefined;

  constructor(action: A, work: Work<A>, firstReads?: FirstReads<A>) {
    this.#action = action;
    this.#work = work;
    this.#firstReads = firstReads;
  }

  /** A door that is still finding out who is asking hands in a promise, and rejects it to refuse. */
  async run(actor: Actor | Promise<Actor>, input: InputOf<A>): Promise<ResultOf<A>> {
    const schema: A['input'] = this.#action.input;
    const { data, success } = schema.safeParse(input);
    const paths = success ? this.#firstReads?.(data) : undefined;
    const opened = paths && openTransaction(paths);
    try {
      const checked = new CheckedActor(await actor, this.#action.right, opened);
      // Only an actor who holds the right learns what is wrong with the input.
      return await this.#work(success ? data : parseInput(schema, input), checked);
    } finally {
      opened?.abandon();
    }
  }
}

/** An operation for each action of a contract, which states its right and its input. */
export function defineOperations<Calls extends Record<string, Action>>(
  calls: Calls,
  work: { [Name in keyof Calls]: Work<Calls[Name]> },
  firstReads: { [Name in keyof Calls]?: FirstReads<Calls[Name]> } = {}
) {
  const define = (name: keyof Calls) => new Operation(calls[name], work[name], firstReads[name]);
  return Object.fromEntries(Object.keys(calls).map(name => [name, define(name)])) as {
    [Name in keyof Calls]: Operation<Calls[Name]>;
  };
}
