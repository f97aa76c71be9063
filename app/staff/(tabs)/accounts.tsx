import { useState } from 'react';

import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchField } from '@/components/lists/SearchField';
import { AccountList } from '@/components/people/AccountList';
import { AccountRow } from '@/components/people/AccountRow';
import { AccountSheet } from '@/components/people/AccountSheet';
import { openAccount, openUser } from '@/components/people/links';
import { UserList } from '@/components/people/UserList';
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
          <SearchField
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
          renderRow={it => <AccountRow dense account={it} onPress={() => openAccount(it.id)} />}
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
