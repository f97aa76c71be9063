import { GroupedList } from '@/components/lists/GroupedList';
import type { EmptyProps } from '@/components/ui/States';
import { useUserSearch } from '@/hooks/people/useUsers';

import { UserRow } from './UserRow';

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'No user found',
  message: 'Try the start of one word of the name or the email address.',
};
const NONE_YET: EmptyProps = {
  icon: 'person-add-outline',
  title: 'No users yet',
  message: 'Open an account under Clients to add its users.',
};

export function UserList({ typed, onPick }: { typed: string; onPick(userId: string): void }) {
  const list = useUserSearch(typed);
  return (
    <GroupedList
      list={list}
      renderRow={user => <UserRow withAccount user={user} onPress={() => onPick(user.id)} />}
      empty={typed.trim() ? NO_MATCH : NONE_YET}
    />
  );
}
