import { useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useUserActions } from '@/hooks/people/useUserActions';
import { useOffline } from '@/hooks/useOffline';
import { useAccount } from '@/hooks/usePeople';
import { whyLockedOut } from '@/lib/people/standing';
import { ROLE_LABELS, type Profile } from '@/lib/schemas/profile';

import { AccessButton } from './AccessButton';
import { PersonCard } from './PersonCard';
import { UserSheet } from './UserSheet';

export function UserDetail({ user }: { user: Profile }) {
  const { id, role, clientAccountId, disabled, lockedBy } = user;
  const [editing, setEditing] = useState(false);
  const { sendLink, setDisabled } = useUserActions(user);
  const offline = useOffline();
  const isSelf = useSession().user.id === id;
  const changeable = !isSelf && lockedBy !== 'deletion';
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
        changeable && (
          <AccessButton
            noun="user"
            enabled={!disabled}
            busy={setDisabled.busy}
            onPress={() => setDisabled.run(!disabled)}
          />
        )
      }
    >
      {lockOut && <Callout tone="warning" title={lockOut} />}
      {isSelf && (
        <Callout tone="info" title="This is you. Only another admin can change your access." />
      )}
      <PersonCard user={user} account={useAccount(clientAccountId).row} />
      <Card>
        <Rows>
          <ListRow
            icon="key-outline"
            title="Send password email"
            detail={sendLink.busy ? 'Sending…' : 'A new link to set their own password'}
            disabled={offline || sendLink.busy || lockOut !== null}
            onPress={sendLink.run}
          />
        </Rows>
      </Card>
      {editing && (
        <UserSheet accountId={clientAccountId} user={user} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}
