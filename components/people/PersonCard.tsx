import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePorts } from '@/contexts/AppContext';
import { useLargeText } from '@/hooks/useLargeText';
import type { Account } from '@/lib/people/account';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';

import { AccountRow } from './AccountRow';
import { ROLE_ICONS } from './icons';

interface Props {
  user: Profile;
  account: Account | null;
  onOpenAccount?(id: string): void;
}

/** Who someone is, and where they work. */
export function PersonCard({ user: { displayName, email, role }, account, onOpenAccount }: Props) {
  const { lab } = usePorts();
  const largeText = useLargeText();
  return (
    <Card>
      <Rows>
        <View className="flex-row items-center gap-3 pb-3 pt-2">
          {!largeText && (
            <View className="h-11 w-11 items-center justify-center rounded-full bg-action">
              <Icon name="person" color="on-action" />
            </View>
          )}
          <View className="flex-1">
            <Text variant="heading">{displayName}</Text>
            <Text color="muted" selectable capped>
              {email}
            </Text>
          </View>
        </View>
        {account && (
          <AccountRow
            account={account}
            onPress={onOpenAccount && (() => onOpenAccount(account.id))}
          />
        )}
        {isStaff({ role }) && (
          <ListRow icon={ROLE_ICONS[role]} title={ROLE_LABELS[role]} detail={lab.name} />
        )}
      </Rows>
    </Card>
  );
}
