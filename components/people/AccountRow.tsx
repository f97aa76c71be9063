import { ListRow } from '@/components/ui/ListRow';
import { ACCOUNT_TYPE_LABELS, type Account } from '@/lib/people/account';
import { dotted } from '@/lib/text';

import { ACCOUNT_ICONS } from './icons';

interface Props {
  account: Account;
  onPress?(): void;
  disabled?: boolean;
}

export function AccountRow({ account: { name, type, active }, ...press }: Props) {
  return (
    <ListRow
      icon={active ? ACCOUNT_ICONS[type] : 'ban-outline'}
      tone={active ? 'info' : 'neutral'}
      title={name}
      detail={dotted(!active && 'Disabled', ACCOUNT_TYPE_LABELS[type])}
      {...press}
    />
  );
}
