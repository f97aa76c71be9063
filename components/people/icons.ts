import type { IconName } from '@/components/ui/Icon';
import type { AccountType } from '@/lib/people/account';
import type { Role } from '@/lib/roles';

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  collection_centre: 'storefront-outline',
  hospital: 'business-outline',
  referring_lab: 'flask-outline',
};

export const ROLE_ICONS: Record<Role, IconName> = {
  client: 'person-outline',
  agent: 'headset-outline',
  admin: 'shield-checkmark-outline',
};
