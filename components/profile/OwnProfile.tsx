import Constants from 'expo-constants';
import { router } from 'expo-router';

import { RequestChip } from '@/components/deletion/RequestChip';
import { MonthLink } from '@/components/month/MonthLink';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { EditName } from '@/components/people/EditName';
import { PersonCard } from '@/components/people/PersonCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOwnRequest } from '@/hooks/deletion/useDeletionRequests';
import { useChangePassword, useSignOut } from '@/hooks/people/useOwnProfile';
import { useOwnAccount, useProfile } from '@/hooks/people/usePeople';
import { useLabContact } from '@/hooks/useLabContact';
import { useOffline } from '@/hooks/useOffline';

import { SignOutOthers } from './SignOutOthers';

export function OwnProfile() {
  const lab = useLabContact();
  const { request } = useOwnRequest();
  const changePassword = useChangePassword();
  const signOut = useSignOut();
  return (
    <Screen tab title="Profile" subtitle={lab.name} end={<EditName />}>
      <PersonCard user={useProfile()} account={useOwnAccount()} />
      <Card>
        <Rows>
          <MonthLink />
          <ListRow
            icon="cube-outline"
            title="Boxes"
            detail="What was in each, and what arrived"
            onPress={() => router.push('/boxes')}
          />
        </Rows>
      </Card>
      <NotificationSettings />
      <Card title="Privacy and security">
        <Rows>
          <ListRow
            icon="key-outline"
            title="Change password"
            detail={changePassword.busy ? 'Sending…' : 'By a link sent to your email'}
            disabled={useOffline() || changePassword.busy}
            onPress={changePassword.run}
          />
          <SignOutOthers />
          <ListRow
            icon="shield-outline"
            title="Your data"
            detail={request ? 'Deletion request' : 'Save a copy, or request deletion'}
            chip={request && <RequestChip request={request} />}
            onPress={() => router.push('/your-data')}
          />
        </Rows>
      </Card>
      <Card title="Contact the laboratory">
        <Rows>
          <ListRow icon="call-outline" title={lab.phone} onPress={lab.dial} />
          <ListRow icon="mail-outline" title={lab.email} onPress={lab.write} />
        </Rows>
      </Card>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="caution"
        busy={signOut.busy}
        onPress={signOut.run}
      />
      <Text variant="caption" className="text-center">
        Vialine {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
