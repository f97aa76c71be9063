import { uniq } from 'es-toolkit/array/uniq';

import { db, readPaths } from '@/functions/core/firestore';
import type { CheckedActor } from '@/functions/core/operation';
import { accounts } from '@/functions/core/records';
import { testRef } from '@/functions/menu/write-tests';
import { AppError } from '@/lib/errors';
import { labTestSchema } from '@/lib/menu/lab-test';
import { orderTest, type OrderedTest } from '@/lib/samples/ordered-test';

/** Reads these tests from the menu, and gives a function that turns codes into a sample's tests. */
export async function readMenu(codes: string[]) {
  const paths = uniq(codes).map(code => testRef(code).path);
  const offered = (await readPaths(db, paths))
    .filter(document => document.get('active') === true)
    .map(document => labTestSchema.parse(document.data()));

  /** A test that the sample already has stays as it was ordered, even if the menu dropped it. */
  return (wanted: string[], alreadyOrdered: OrderedTest[] = []): OrderedTest[] =>
    uniq(wanted).map(code => {
      const ordered = alreadyOrdered.find(it => it.code === code);
      if (ordered) return ordered;
      const test = offered.find(it => it.code === code);
      if (!test) throw new AppError('invalid', `${code} is not on the test menu.`, 'testCodes');
      return orderTest(test);
    });
}

/** Reads these accounts, and gives a function that refuses one that cannot take samples. */
export async function readAccounts(ids: string[], actor: CheckedActor) {
  const paths = uniq(ids).map(id => accounts.doc(id).path);
  const found = await readPaths(db, paths);
  return (id: string) => {
    const account = found.find(it => it.id === id && actor.reaches(id));
    if (account?.get('active') === true) return;
    const message = account?.exists ? 'This account is disabled.' : 'Choose an account.';
    throw new AppError('invalid', message, 'clientAccountId');
  };
}
