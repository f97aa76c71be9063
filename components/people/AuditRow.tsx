import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAccount, useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { AuditEntry } from '@/lib/people/audit-entry';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

const ICONS: Record<AuditEntry['subject'], IconName> = {
  account: 'business-outline',
  user: 'person-outline',
  notice: 'megaphone-outline',
  menu: 'list-outline',
  laboratory: 'calendar-outline',
  letterhead: 'document-text-outline',
  deletion: 'trash-outline',
};

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { subject, targetId, actorId, summary, updatedAt } = entry;
  const account = useAccount(subject === 'account' ? targetId : null).row;
  const user = useName(subject === 'user' || subject === 'deletion' ? targetId : null);
  const actor = useName(actorId);
  const target = account?.name ?? user;
  return (
    <View className="flex-row gap-3 py-2">
      <IconTile icon={ICONS[subject]} />
      <View className="flex-1">
        <Text variant="strong">{summary}</Text>
        {target ? (
          <Text variant="caption" color="ink">
            {target}
          </Text>
        ) : null}
        <Text variant="caption">
          {dotted(actor && `By ${actor}`, formatMoment(updatedAt, useNow()))}
        </Text>
      </View>
    </View>
  );
}
