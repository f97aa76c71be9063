import type { ReactNode } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import type { EmptyProps } from '@/components/ui/States';
import { useAccountSearch } from '@/hooks/people/usePeople';
import type { Account } from '@/lib/people/account';

export const noAccountMatches = (query: string): EmptyProps => ({
  icon: 'search-outline',
  title: 'No account found',
  message: `Nothing matches “${query}”. Try one word of the name.`,
});

interface Props {
  typed: string;
  /** The id of an account to leave out. */
  except?: string;
  renderRow(account: Account): ReactNode;
  /** What to do when the laboratory has no account to show. */
  whenNone: Pick<EmptyProps, 'message' | 'children'>;
}

export function AccountList({ typed, except, renderRow, whenNone }: Props) {
  const query = typed.trim();
  const list = useAccountSearch(query);
  const title = except ? 'No other accounts' : 'No accounts yet';
  return (
    <GroupedList
      list={{ ...list, rows: list.rows.filter(account => account.id !== except) }}
      renderRow={renderRow}
      empty={query ? noAccountMatches(query) : { icon: 'business-outline', title, ...whenNone }}
    />
  );
}
