import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSignOutOthersForm } from '@/hooks/people/useOwnProfile';
import { useOffline } from '@/hooks/useOffline';

function PasswordSheet({ onClose }: { onClose(): void }) {
  const form = useSignOutOthersForm(onClose);
  return (
    <FormSheet {...form} title="Sign out other phones" verb="Sign them out" onClose={onClose}>
      <Text color="muted">
        Every other phone loses access at once, and this one stays signed in. If someone else knows
        your password, change it instead.
      </Text>
      <TextField
        name="password"
        label="Your password"
        autoFocus
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function SignOutOthers() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title="Sign out other phones"
        detail="If one is lost or was shared"
        disabled={useOffline()}
        onPress={() => setOpen(true)}
      />
      {open && <PasswordSheet onClose={() => setOpen(false)} />}
    </>
  );
}
