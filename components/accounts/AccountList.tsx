import { router } from 'expo-router';

import { PagedList } from '@/components/lists/PagedList';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/ListRow';
import { useAccountSearch } from '@/hooks/usePeople';

import { AccountRow } from './AccountRow';

const NO_MATCH = { title: 'No account found', message: 'Check the name, or look under Users.' };
const NONE_YET = {
  title: 'No accounts yet',
  message: 'Tap + to issue one for a collection centre, hospital or referring lab.',
};

export function AccountList({ typed }: { typed: string }) {
  const list = useAccountSearch(typed);
  return (
    <PagedList
      list={list}
      data={list.rows}
      renderItem={({ item }) => (
        <Card>
          <Rows>
            <AccountRow account={item} onPress={() => router.push(`/staff/account/${item.id}`)} />
          </Rows>
        </Card>
      )}
      empty={{ icon: 'business-outline', ...(typed ? NO_MATCH : NONE_YET) }}
    />
  );
}
