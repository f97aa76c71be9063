import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import type { Account } from '@/lib/people/account';
import { quoted } from '@/lib/tables';
import { searchWords } from '@/lib/text';

import type { Entry } from './entries';
import type { Questions } from './questions';

export type NamedAccount = Pick<Account, 'id' | 'name'>;

/** The answer that leaves a client's rows out. */
export const NO_ACCOUNT = '-';

const MOST_OFFERED = 4;
export const spelling = (name: string) => searchWords(name).join('').replace('center', 'centre');

/**
 * Each entry's account, or undefined while that is being asked. The wrong account would see another's
 * patient, so a name is sure only if it is one account's in full, or fits the box's and no other.
 */
export function settleAccounts(
  entries: Entry[],
  { accounts, clientAccountId: boxId }: { accounts: NamedAccount[]; clientAccountId: string },
  questions: Questions
): (string | undefined)[] {
  const names = uniq(entries.map(({ values }) => spelling(values.client)).filter(Boolean));
  const oneClient = boxId !== '' && names.length === 1;

  const match = memoize((typed: string) => {
    const words = searchWords(typed);
    const shared = accounts.map(({ id, name }) => {
      const own = searchWords(name);
      return { id, count: words.filter(word => own.some(it => it.startsWith(word))).length };
    });
    const near = shared.filter(it => it.count > 0).sort((a, b) => b.count - a.count);
    const exact = accounts.filter(({ name }) => spelling(name) === spelling(typed));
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
  return entries.map(({ row, values: { client: typed } }) => {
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
  });
}
