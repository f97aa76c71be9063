import { useState } from 'react';

import { AccountList } from '@/components/accounts/AccountList';
import { AccountRow } from '@/components/accounts/AccountRow';
import { AccountSheet } from '@/components/accounts/AccountSheet';
import { openAccount, openUser } from '@/components/accounts/links';
import { UserList } from '@/components/accounts/UserList';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBar } from '@/components/lists/SearchBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useOffline } from '@/hooks/useOffline';

const LISTS = [
  { value: 'accounts', label: 'Clients' },
  { value: 'users', label: 'Users' },
];

export default function Accounts() {
  const [typed, setTyped] = useState('');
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
          <SearchBar
            label={list === 'users' ? 'Name or email' : 'Account name'}
            value={typed}
            onChangeText={setTyped}
          />
          <FilterTabs options={LISTS} value={list} onChange={setList} />
        </>
      }
    >
      {list === 'users' ? (
        <UserList typed={typed} onPick={openUser} />
      ) : (
        <AccountList
          typed={typed}
          renderRow={it => <AccountRow account={it} onPress={() => openAccount(it.id)} />}
          whenNone={{
            message: 'Each collection centre, hospital or referring lab needs one.',
            children: <Button label="Issue the first one" icon="add" {...issue} />,
          }}
        />
      )}
      {issuing && <AccountSheet onClose={() => setIssuing(false)} />}
    </Screen>
  );
}
