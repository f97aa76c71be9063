import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAuditParties } from '@/hooks/people/useAuditLog';
import { useNow } from '@/hooks/useNow';
import type { AuditEntry } from '@/lib/people/audit-entry';
import { dotted, unbroken } from '@/lib/text';
import { formatMoment } from '@/lib/time';

const ICONS: Record<AuditEntry['subject'], IconName> = {
  account: 'business-outline',
  user: 'person-outline',
  notice: 'megaphone-outline',
  menu: 'list-outline',
  laboratory: 'calendar-outline',
  letterhead: 'document-text-outline',
  feed: 'pulse-outline',
  deletion: 'trash-outline',
};

export function AuditRow({ entry, onPress }: { entry: AuditEntry; onPress(): void }) {
  const { actor, user, account } = useAuditParties(entry);
  const target = account?.name ?? user?.name;
  const when = unbroken(formatMoment(entry.updatedAt, useNow()));
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon name={ICONS[entry.subject]} color="muted" />
      <View className="flex-1">
        <Text variant="strong">{entry.summary}</Text>
        {target ? (
          <Text variant="caption" color="ink">
            {target}
          </Text>
        ) : null}
        <Text variant="caption">{dotted(actor && `By ${actor.name}`, actor?.role, when)}</Text>
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}
