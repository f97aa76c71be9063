import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import type { Account } from '@/lib/people/account';
import { mapInSteps, type Work } from '@/lib/slices';
import { quoted } from '@/lib/tables';
import { searchWords } from '@/lib/text';

import type { Entry } from './entries';
import type { Questions } from './questions';

export type NamedAccount = Pick<Account, 'id' | 'name'>;

/** The answer that leaves a client's rows out. */
export const NO_ACCOUNT = '-';

const MOST_OFFERED = 4;
export const spelling = (name: string) => searchWords(name).join('').replace('center', 'centre');

/** An account's name in the two forms that cells are compared with. */
export const spelledOut = ({ id, name }: NamedAccount) => ({
  id,
  name: spelling(name),
  own: searchWords(name),
});

/**
 * Each entry's account, or undefined while that is being asked. The wrong account would see another's
 * patient, so a name is sure only if it is one account's in full, or fits the box's and no other.
 */
export function* settleAccounts(
  entries: Entry[],
  { accounts, clientAccountId: boxId }: { accounts: NamedAccount[]; clientAccountId: string },
  questions: Questions
): Work<(string | undefined)[]> {
  const written = uniq(entries.map(({ values }) => values.client));
  const names = uniq(yield* mapInSteps(written, spelling)).filter(Boolean);
  const oneClient = boxId !== '' && names.length === 1;

  const named = yield* mapInSteps(accounts, spelledOut);

  const match = memoize((typed: string) => {
    const words = searchWords(typed);
    const shared = named.map(({ id, own }) => ({
      id,
      count: words.filter(word => own.some(it => it.startsWith(word))).length,
    }));
    const near = shared.filter(it => it.count > 0).sort((a, b) => b.count - a.count);
    const spelt = spelling(typed);
    const exact = named.filter(({ name }) => name === spelt);
    const [only, rival] = exact.length > 0 ? exact : near.filter(it => it.count === words.length);
    // A file of one client's may carry its code from another system, such as C104.
    const isOwnCode = oneClient && !only && /^[a-z]{0,4}[-/ ]?\d+$/i.test(typed);
    const isSure = only && !rival && (only.id === boxId || (exact.length > 0 && !oneClient));
    return {
      sure: isSure ? only.id : isOwnCode ? boxId : undefined,
      offered: [...exact, ...near].slice(0, MOST_OFFERED).map(({ id }) => id),
    };
  });

  const ask = (row: number, key: string, title: string, ids: (string | undefined)[]) =>
    questions.choose(row, {
      kind: 'account',
      key,
      title,
      options: [
        ...uniq([...ids, boxId])
          .flatMap(id => accounts.find(account => account.id === id) ?? [])
          .map(({ id, name }) => ({ value: id, label: name })),
        { value: NO_ACCOUNT, label: 'Leave these out' },
      ],
    });

  let above: { typed: string; id: string | undefined } | undefined;
  function accountOf({ row, values: { client: typed } }: Entry) {
    if (spelling(typed)) {
      const { sure, offered } = match(typed);
      const title = `Which client is ${quoted(typed)}?`;
      above = { typed, id: sure ?? ask(row, `client ${spelling(typed)}`, title, offered) };
      return above.id;
    }
    // An empty cell can mean "as above" or "the box's", which matters where those differ.
    if (boxId && (!above || match(above.typed).sure === boxId)) return boxId;
    const title = `Whose are the rows with no client${above ? ` below ${quoted(above.typed)}` : ''}?`;
    return ask(row, `below ${spelling(above?.typed ?? '')}`, title, [above?.id]);
  }

  const ids: (string | undefined)[] = [];
  for (const entry of entries) {
    ids.push(accountOf(entry));
    yield;
  }
  return ids;
}
