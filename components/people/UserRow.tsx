import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/people/usePeople';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { isStaff } from '@/lib/roles';

function chipFor({ disabled, lockedBy, needsPasswordEmail }: Profile) {
  if (lockedBy === 'deletion') return <Chip icon="trash-outline" label="Being deleted" />;
  if (disabled) return <Chip icon="ban-outline" label="Disabled" />;
  if (lockedBy) return <Chip icon="ban-outline" label="Account disabled" />;
  return needsPasswordEmail && <Chip icon="mail-outline" tone="warning" label="Needs a link" />;
}

interface Props {
  user: Profile;
  /** For a list of several accounts' users. */
  withAccount?: boolean;
  onPress(): void;
}

export function UserRow({ user, withAccount, onPress }: Props) {
  const account = useAccount(withAccount ? user.clientAccountId : null).row;
  const place = isStaff(user) ? ROLE_LABELS[user.role] : account?.name;
  return (
    <ListRow
      title={user.displayName}
      detail={place ? `${user.email}\n${place}` : user.email}
      chip={chipFor(user)}
      onPress={onPress}
    />
  );
}
