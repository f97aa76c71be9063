import { useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { SearchBar } from '@/components/lists/SearchBar';
import { Sheet } from '@/components/modals/Sheet';
import { useAccountSearch } from '@/hooks/usePeople';
import type { Account } from '@/lib/schemas/account';

import { AccountRow } from './AccountRow';

interface Props {
  title: string;
  /** The id of an account to leave out. */
  except?: string;
  onPick(account: Account): void;
  onClose(): void;
}

export function AccountPicker({ title, except, onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const list = useAccountSearch(typed);
  return (
    <Sheet fill title={title} onClose={onClose}>
      <View className="px-4">
        <SearchBar label="Account name" value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        list={list}
        data={list.rows.filter(account => account.id !== except)}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => (
          <AccountRow account={item} disabled={!item.active} onPress={() => onPick(item)} />
        )}
        empty={{
          icon: 'business-outline',
          title: 'No account found',
          message: 'Check the name, or issue the account under Accounts.',
        }}
      />
    </Sheet>
  );
}
