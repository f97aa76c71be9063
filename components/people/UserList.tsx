import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import type { EmptyProps } from '@/components/ui/States';
import { useTeamName } from '@/hooks/people/usePeople';
import { useUserSearch } from '@/hooks/people/useUsers';
import { STAFF_TEAM, type Name } from '@/lib/people/profile';

import { ROLE_ICONS } from './icons';

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'No user found',
  message: 'Search by any part of the name, or by the whole email address.',
};
const NONE_YET: EmptyProps = {
  icon: 'person-add-outline',
  title: 'No users yet',
  message: 'Open an account under Clients to add its users.',
};

function UserRow({ name, onPress }: { name: Name; onPress(): void }) {
  return (
    <ListRow
      icon={ROLE_ICONS[name.team === STAFF_TEAM ? 'agent' : 'client']}
      title={name.displayName}
      detail={useTeamName(name.id)}
      onPress={onPress}
    />
  );
}

export function UserList({ typed, onPick }: { typed: string; onPick(userId: string): void }) {
  const list = useUserSearch(typed);
  return (
    <GroupedList
      list={list}
      renderRow={name => <UserRow name={name} onPress={() => onPick(name.id)} />}
      empty={typed.trim() ? NO_MATCH : NONE_YET}
    />
  );
}
