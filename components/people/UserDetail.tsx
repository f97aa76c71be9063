import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useAccount } from '@/hooks/people/usePeople';
import { useUserActions } from '@/hooks/people/useUserActions';
import { useOffline } from '@/hooks/useOffline';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { whyLockedOut } from '@/lib/people/standing';
import { canManage } from '@/lib/roles';

import { DisableCard } from './DisableCard';
import { openAccount } from './links';
import { PersonCard } from './PersonCard';
import { UserSheet } from './UserSheet';

export function UserDetail({ user }: { user: Profile }) {
  const { id, role, clientAccountId, disabled, lockedBy } = user;
  const [editing, setEditing] = useState(false);
  const { sendLink, setDisabled } = useUserActions(user);
  const offline = useOffline();
  const viewer = useSession().user;
  const isSelf = viewer.id === id;
  const manages = canManage(viewer, user);
  const changeable = manages && !isSelf && lockedBy !== 'deletion';
  const lockOut = whyLockedOut(user);
  return (
    <Screen
      title={ROLE_LABELS[role]}
      end={
        changeable && (
          <IconButton
            icon="create-outline"
            label="Edit user"
            disabled={offline}
            onPress={() => setEditing(true)}
          />
        )
      }
      footer={
        manages && lockOut === null ? (
          <Button
            label="Send password email"
            icon="key-outline"
            variant="secondary"
            disabled={offline}
            busy={sendLink.busy}
            onPress={sendLink.run}
          />
        ) : (
          changeable &&
          disabled && (
            <Button
              label="Enable user"
              disabled={offline}
              busy={setDisabled.busy}
              onPress={() => setDisabled.run(false)}
            />
          )
        )
      }
    >
      {lockOut && <Callout tone="warning" title={lockOut} />}
      {isSelf && (
        <Callout tone="info" title="This is you. Only another admin can change your access." />
      )}
      <PersonCard
        user={user}
        account={useAccount(clientAccountId).row}
        onOpenAccount={openAccount}
      />
      {changeable && !disabled && (
        <DisableCard
          title="Disable user"
          detail="Signs them out, and deletes nothing"
          busy={setDisabled.busy}
          onPress={() => setDisabled.run(true)}
        />
      )}
      {editing && (
        <UserSheet accountId={clientAccountId} user={user} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}
