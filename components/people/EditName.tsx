import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useNameForm } from '@/hooks/people/useOwnProfile';
import { useOffline } from '@/hooks/useOffline';

function NameSheet({ onClose }: { onClose(): void }) {
  const form = useNameForm(onClose);
  return (
    <FormSheet {...form} title="Your name" verb="Save" onClose={onClose}>
      <TextField
        name="displayName"
        label="Name"
        hint="Others see it in chat and on a sample’s timeline."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function EditName() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit name"
        disabled={useOffline()}
        onPress={() => setOpen(true)}
      />
      {open && <NameSheet onClose={() => setOpen(false)} />}
    </>
  );
}
