import { useLocalSearchParams } from 'expo-router';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { UserDetail } from '@/components/people/UserDetail';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useUser } from '@/hooks/people/useUsers';
import { queryState } from '@/hooks/query-state';

export default function UserRoute() {
  const user = useUser(useLocalSearchParams<{ id: string }>().id);
  if (user.data) return <UserDetail user={user.data} />;
  return (
    <Screen title="User">
      <Missing
        state={queryState(user)}
        skeleton={<RowsSkeleton icons rows={2} />}
        icon="person-outline"
        title="User not found"
        message="Their data may have been deleted."
      />
    </Screen>
  );
}
