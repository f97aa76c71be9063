import { useState } from 'react';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Missing } from '@/components/ui/States';
import { useTeam } from '@/hooks/people/useUsers';
import { queryState } from '@/hooks/query-state';
import { useOffline } from '@/hooks/useOffline';
import { isLockedOut, ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';
import { countOf, dotted } from '@/lib/text';

import { ROLE_ICONS } from './icons';
import { openUser } from './links';
import { UserSheet } from './UserSheet';

interface Props {
  /** Null for the staff. */
  accountId: string | null;
}

function Member({ user }: { user: Profile }) {
  const { id, role, displayName, email, disabled } = user;
  const standing = dotted(disabled && 'Disabled', isStaff(user) && ROLE_LABELS[role]);
  return (
    <ListRow
      icon={disabled ? 'ban-outline' : ROLE_ICONS[role]}
      tone={isLockedOut(user) ? 'neutral' : 'info'}
      title={displayName}
      detail={standing ? `${standing}\n${email}` : email}
      onPress={() => openUser(id)}
    />
  );
}

export function Team({ accountId }: Props) {
  const team = useTeam(accountId);
  if (team.isPending) return <RowsSkeleton rows={3} />;
  if (!team.data?.length) {
    return (
      <Missing
        state={queryState(team)}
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
          <Member key={user.id} user={user} />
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
