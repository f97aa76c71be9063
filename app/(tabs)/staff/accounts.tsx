import { useState } from 'react';

import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBox } from '@/components/lists/SearchField';
import { AccountList } from '@/components/people/AccountList';
import { AccountRow } from '@/components/people/AccountRow';
import { AccountSheet } from '@/components/people/AccountSheet';
import { openAccount, openUser } from '@/components/people/links';
import { UserList } from '@/components/people/UserList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useOffline } from '@/hooks/useOffline';
import { useSearchText } from '@/hooks/useSearchText';

const LISTS = [
  { value: 'accounts', label: 'Clients' },
  { value: 'users', label: 'Users' },
];

export default function Accounts() {
  const [query, search] = useSearchText();
  const [list, setList] = useState('accounts');
  const [issuing, setIssuing] = useState(false);
  const issue = { disabled: useOffline(), onPress: () => setIssuing(true) };
  return (
    <Screen
      tab
      fill
      title="Accounts"
      subtitle="Clients and their users"
      end={<IconButton icon="add" label="New account" variant="filled" {...issue} />}
      tools={
        <>
          <SearchBox label={list === 'users' ? 'Name or email' : 'Account name'} search={search} />
          <FilterTabs options={LISTS} value={list} onChange={setList} />
        </>
      }
    >
      {list === 'users' ? (
        <UserList typed={query} onPick={openUser} />
      ) : (
        <AccountList
          typed={query}
          renderRow={it => <AccountRow dense account={it} onPress={() => openAccount(it.id)} />}
          whenNone={{
            message: 'Each collection centre, hospital or referring lab needs one.',
            children: (
              <Button label="Issue the first one" icon="add" variant="secondary" {...issue} />
            ),
          }}
        />
      )}
      {issuing && <AccountSheet onClose={() => setIssuing(false)} />}
    </Screen>
  );
}
