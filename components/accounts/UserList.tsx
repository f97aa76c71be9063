import { PagedList } from '@/components/lists/PagedList';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useUserSearch } from '@/hooks/people/useUsers';
import { useTeamName } from '@/hooks/usePeople';
import type { Name } from '@/lib/schemas/profile';

function UserCard({ name, onPress }: { name: Name; onPress(): void }) {
  return (
    <Card>
      <Rows>
        <ListRow
          icon="person-outline"
          title={name.displayName}
          detail={useTeamName(name.id)}
          onPress={onPress}
        />
      </Rows>
    </Card>
  );
}

export function UserList({ typed, onPick }: { typed: string; onPick(userId: string): void }) {
  const list = useUserSearch(typed);
  return (
    <PagedList
      list={list}
      data={list.rows}
      renderItem={({ item }) => <UserCard name={item} onPress={() => onPick(item.id)} />}
      empty={{
        icon: 'person-outline',
        title: 'No user found',
        message: 'Search by any part of the name, or by the whole email address.',
      }}
    />
  );
}
