import { useState } from 'react';

import { ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSetAccountActive } from '@/hooks/people/useAccountActions';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { ACCOUNT_TYPE_LABELS, type Account } from '@/lib/schemas/account';
import { formatDate } from '@/lib/time';

import { AccessButton } from './AccessButton';
import { AccountSheet } from './AccountSheet';
import { ACCOUNT_ICONS } from './icons';
import { AddUserButton, Team } from './Team';

export function AccountDetail({ account }: { account: Account }) {
  const { id, name, type, active, maxDiscountPct, createdAt } = account;
  const [editing, setEditing] = useState(false);
  const setActive = useSetAccountActive(account);
  return (
    <Screen
      title={name}
      subtitle="Client account"
      end={
        <IconButton
          icon="create-outline"
          label="Edit account"
          disabled={useOffline()}
          onPress={() => setEditing(true)}
        />
      }
      footer={
        <ButtonRow>
          <AccessButton
            noun="account"
            enabled={active}
            busy={setActive.busy}
            onPress={() => setActive.run(!active)}
          />
          {active && <AddUserButton accountId={id} />}
        </ButtonRow>
      }
    >
      {!active && (
        <Callout tone="warning" title="This account is disabled. None of its users can sign in." />
      )}
      <Card>
        <Rows>
          <ListRow
            icon={ACCOUNT_ICONS[type]}
            title={ACCOUNT_TYPE_LABELS[type]}
            detail={`Issued on ${formatDate(createdAt, useNow())}`}
          />
          <ListRow
            icon="pricetag-outline"
            title={`Discount cap ${maxDiscountPct}%`}
            detail="The most that its quotes may take off"
          />
        </Rows>
      </Card>
      <Team accountId={id} />
      {editing && <AccountSheet account={account} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
