import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSetAccountActive } from '@/hooks/people/useAccountActions';
import { useNamesakes } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useOpenLink } from '@/hooks/useOpenLink';
import { ACCOUNT_TYPE_LABELS, type Account } from '@/lib/people/account';
import { dialLink, formatPhone } from '@/lib/phone';
import { formatDate } from '@/lib/time';

import { AccountSheet } from './AccountSheet';
import { DisableRow } from './DisableRow';
import { ACCOUNT_ICONS } from './icons';
import { AddUserButton, Team } from './Team';

export function AccountDetail({ account }: { account: Account }) {
  const { id, name, type, phone, active, maxDiscountPct, createdAt } = account;
  const [editing, setEditing] = useState(false);
  const setActive = useSetAccountActive(account);
  const offline = useOffline();
  const openLink = useOpenLink();
  const [namesake] = useNamesakes(account);
  return (
    <Screen
      title={name}
      subtitle="Client account"
      end={
        <IconButton
          icon="create-outline"
          label="Edit account"
          disabled={offline}
          onPress={() => setEditing(true)}
        />
      }
      footer={
        active ? (
          <AddUserButton accountId={id} />
        ) : (
          <Button
            label="Enable account"
            disabled={offline}
            busy={setActive.busy}
            onPress={() => setActive.run(true)}
          />
        )
      }
    >
      {!active && (
        <Callout tone="warning" title="This account is disabled. None of its users can sign in." />
      )}
      {namesake && (
        <Callout tone="warning" title={`Another account is named “${namesake.name}”`}>
          Add the branch or town to one of them, so that no sample goes to the wrong one.
        </Callout>
      )}
      <Card>
        <Rows>
          <ListRow
            icon={ACCOUNT_ICONS[type]}
            title={ACCOUNT_TYPE_LABELS[type]}
            detail={`Issued on ${formatDate(createdAt, useNow())}`}
          />
          {phone ? (
            <ListRow
              icon="call-outline"
              title={formatPhone(phone)}
              detail="For critical results"
              chip={
                <Button
                  small
                  label="Ring"
                  spoken={`Ring ${name}`}
                  variant="secondary"
                  onPress={() => openLink(dialLink(phone))}
                />
              }
            />
          ) : (
            <ListRow
              icon="call-outline"
              title="Add a phone number"
              detail="To ring about a critical result"
              disabled={offline}
              onPress={() => setEditing(true)}
            />
          )}
          <ListRow
            icon="pricetag-outline"
            title={`Discount cap ${maxDiscountPct}%`}
            detail="The most off any of its quotes"
          />
          <ListRow
            icon="flask-outline"
            title="Samples"
            detail="All that it has sent"
            onPress={() => router.push(`/staff/samples/${id}`)}
          />
          <ListRow
            icon="bar-chart-outline"
            title="The month"
            detail="Its figures and statements"
            onPress={() => router.push(`/month?client=${id}`)}
          />
          <ListRow
            icon="chatbubble-ellipses-outline"
            title="Chat or call"
            detail="Its conversation with support"
            onPress={() => router.push(`/thread/${id}`)}
          />
        </Rows>
      </Card>
      <Team accountId={id} />
      {active && (
        <Card className="py-2">
          <DisableRow
            title="Disable account"
            detail="Signs out all its users"
            busy={setActive.busy && !setActive.input}
            onPress={() => setActive.run(false)}
          />
        </Card>
      )}
      {editing && <AccountSheet account={account} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
