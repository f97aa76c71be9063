import { useState } from 'react';

import { AccountList } from '@/components/accounts/AccountList';
import { AccountSheet } from '@/components/accounts/AccountSheet';
import { openUser } from '@/components/accounts/Team';
import { UserList } from '@/components/accounts/UserList';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBar } from '@/components/lists/SearchBar';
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
  return (
    <Screen
      tab
      fill
      title="Accounts"
      subtitle="Clients and their users"
      end={
        <IconButton
          icon="add"
          label="New account"
          variant="filled"
          disabled={useOffline()}
          onPress={() => setIssuing(true)}
        />
      }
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
        <AccountList typed={typed} />
      )}
      {issuing && <AccountSheet onClose={() => setIssuing(false)} />}
    </Screen>
  );
}
