import type { IconName } from '@/components/ui/Icon';
import type { AccountType } from '@/lib/schemas/account';
import type { Role } from '@/lib/schemas/profile';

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
