import { useState } from 'react';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/ListRow';
import { Missing } from '@/components/ui/States';
import { useTeam } from '@/hooks/people/useUsers';
import { queryState } from '@/hooks/query-state';
import { useOffline } from '@/hooks/useOffline';
import { countOf } from '@/lib/text';

import { openUser } from './links';
import { UserRow } from './UserRow';
import { UserSheet } from './UserSheet';

interface Props {
  /** Null for the staff. */
  accountId: string | null;
}

export function Team({ accountId }: Props) {
  const team = useTeam(accountId);
  if (!team.data?.length) {
    return (
      <Missing
        state={queryState(team)}
        skeleton={<RowsSkeleton rows={3} />}
        icon="person-add-outline"
        title="No users yet"
        message="Add one for each person, so that nobody shares a password."
      />
    );
  }
  return (
    <Card title={countOf(team.data.length, 'user')}>
      <Rows>
        {team.data.map(user => (
          <UserRow key={user.id} user={user} onPress={() => openUser(user.id)} />
        ))}
      </Rows>
    </Card>
  );
}

export function AddUserButton({ accountId }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Add user"
        icon="person-add"
        disabled={useOffline()}
        onPress={() => setOpen(true)}
      />
      {open && <UserSheet accountId={accountId} onClose={() => setOpen(false)} />}
    </>
  );
}
