import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useAccount } from '@/hooks/people/usePeople';
import { useUserActions } from '@/hooks/people/useUserActions';
import { useOffline } from '@/hooks/useOffline';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { whyLockedOut } from '@/lib/people/standing';
import { canManage } from '@/lib/roles';

import { DisableRow } from './DisableRow';
import { openAccount } from './links';
import { PersonCard } from './PersonCard';
import { UserSheet } from './UserSheet';

export function UserDetail({ user }: { user: Profile }) {
  const { id, role, clientAccountId, disabled, lockedBy } = user;
  const [editing, setEditing] = useState(false);
  const { sendLink, signOut, setDisabled } = useUserActions(user);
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
            variant={user.needsPasswordEmail ? 'primary' : 'secondary'}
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
      {manages && !lockOut && user.needsPasswordEmail && (
        <Callout tone="warning" title="Their password email may not have gone out">
          They cannot sign in without its link. Send it again.
        </Callout>
      )}
      {isSelf && (
        <Callout tone="info" title="This is you. Only another admin can change your access." />
      )}
      <PersonCard
        user={user}
        account={useAccount(clientAccountId).row}
        onOpenAccount={openAccount}
      />
      {changeable && !disabled && (
        <Card>
          <Rows>
            {!lockOut && (
              <ListRow
                icon="phone-portrait-outline"
                title="Sign out their phones"
                detail={signOut.busy ? 'Signing out…' : 'If one is lost or was shared'}
                disabled={offline || signOut.busy}
                onPress={signOut.run}
              />
            )}
            <DisableRow
              title="Disable user"
              detail="Signs them out, and deletes nothing"
              busy={setDisabled.busy}
              onPress={() => setDisabled.run(true)}
            />
          </Rows>
        </Card>
      )}
      {editing && (
        <UserSheet accountId={clientAccountId} user={user} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}
