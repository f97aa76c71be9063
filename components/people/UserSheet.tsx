import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/people/usePeople';
import { useUserForm } from '@/hooks/people/useUserActions';
import { ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { isStaff, ROLES } from '@/lib/roles';
import { LINK_LIFE } from '@/lib/session/credentials';

const STAFF_ROLES = ROLES.filter(role => isStaff({ role })).map(value => ({
  value,
  label: ROLE_LABELS[value],
}));

interface Props {
  /** Null for staff. */
  accountId: string | null;
  user?: Profile;
  onClose(): void;
}

export function UserSheet({ accountId, user, onClose }: Props) {
  const account = useAccount(accountId).row;
  return (
    <FormSheet
      {...useUserForm(accountId, user, onClose)}
      title={user ? 'Edit user' : 'New user'}
      subtitle={accountId ? account?.name : 'Laboratory staff'}
      verb={user ? 'Save' : 'Issue and send email'}
      onClose={onClose}
    >
      <TextField
        name="displayName"
        next="email"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name="email"
        label="Email"
        hint={
          user
            ? 'A new address signs them out, and is sent a link to set a new password.'
            : `They are sent a link to set their own password. It lasts ${LINK_LIFE}, and Forgot password, at Sign in, sends another.`
        }
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {accountId === null && (
        <>
          <FormChoice name="role" label="Role" options={STAFF_ROLES} />
          <Text variant="caption">
            An admin also manages staff, discount caps, deletions and the laboratory’s settings.
          </Text>
        </>
      )}
    </FormSheet>
  );
}
