import { router, type Href } from 'expo-router';

import { Sheet } from '@/components/modals/Sheet';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useAuditParties } from '@/hooks/people/useAuditLog';
import { useNow } from '@/hooks/useNow';
import type { AuditEntry } from '@/lib/people/audit-entry';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

import { openAccount, openUser } from './links';

/** Where a subject that is neither an account nor a user is managed. */
const SCREENS: Partial<Record<AuditEntry['subject'], { title: string; href: Href }>> = {
  menu: { title: 'Test menu', href: '/admin/menu' },
  laboratory: { title: 'Laboratory hours', href: '/admin/hours' },
  letterhead: { title: 'Letterhead', href: '/admin/letterhead' },
  feed: { title: 'Lab system', href: '/staff/lab-system' },
  deletion: { title: 'Deletion requests', href: '/admin/deletions' },
};

/** A name can be changed, so an entry leads to the very people and records that it is about. */
export function AuditSheet({ entry, onClose }: { entry: AuditEntry; onClose(): void }) {
  const { actor, user, account } = useAuditParties(entry);
  const screen = SCREENS[entry.subject];
  const when = formatMoment(entry.updatedAt, useNow());
  const personRow = (part: string, person: typeof actor) =>
    person && (
      <ListRow
        title={person.name}
        detail={dotted(part, person.role && `${person.role} at the time`)}
        onPress={person.hasPage ? () => openUser(person.id) : undefined}
      />
    );
  return (
    <Sheet title={entry.summary} subtitle={when} onClose={onClose}>
      <Rows>
        {personRow('Did this', actor)}
        {personRow('The user concerned', user)}
        {account && (
          <ListRow
            title={account.name}
            detail="The account concerned"
            onPress={() => openAccount(account.id)}
          />
        )}
        {screen && <ListRow title={screen.title} onPress={() => router.push(screen.href)} />}
      </Rows>
    </Sheet>
  );
}
