import type { Account } from '@/lib/people/account';

import { AccountList } from './AccountList';
import { AccountRow } from './AccountRow';
import { SearchSheet } from './SearchSheet';

interface Props {
  title: string;
  except?: string;
  onPick(account: Account): void;
  onClose(): void;
}

export function AccountPicker({ except, onPick, ...sheet }: Props) {
  return (
    <SearchSheet {...sheet} searchBy="Account name">
      {typed => (
        <AccountList
          typed={typed}
          except={except}
          renderRow={it => (
            <AccountRow dense account={it} disabled={!it.active} onPress={() => onPick(it)} />
          )}
          whenNone={{ message: 'Issue one on the Accounts tab first.' }}
        />
      )}
    </SearchSheet>
  );
}
