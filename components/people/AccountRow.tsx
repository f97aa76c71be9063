import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ACCOUNT_TYPE_LABELS, type Account } from '@/lib/people/account';
import { formatPhone } from '@/lib/phone';
import { dotted, unbroken } from '@/lib/text';

import { ACCOUNT_ICONS } from './icons';

interface Props {
  account: Account;
  /** For a list of accounts, where the name comes first and the phone number tells them apart. */
  dense?: boolean;
  onPress?(): void;
  disabled?: boolean;
}

export function AccountRow({ account: { name, type, phone, active }, dense, ...press }: Props) {
  return (
    <ListRow
      icon={dense ? undefined : ACCOUNT_ICONS[type]}
      tone={active ? 'info' : 'neutral'}
      title={name}
      detail={dotted(ACCOUNT_TYPE_LABELS[type], dense && phone && unbroken(formatPhone(phone)))}
      chip={!active && <Chip icon="ban-outline" label="Disabled" />}
      {...press}
    />
  );
}
