import { startOfDay } from 'date-fns/startOfDay';

import { SearchSheet } from '@/components/accounts/SearchSheet';
import { UserList } from '@/components/accounts/UserList';
import { Calendar } from '@/components/form/Calendar';
import { FormChoice } from '@/components/form/FormChoice';
import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { useNow } from '@/hooks/useNow';
import { useName } from '@/hooks/usePeople';
import { usePicked } from '@/hooks/usePicked';
import { DAYS_TO_PROCESS } from '@/lib/deletion/stage';
import { formatDay } from '@/lib/time';

const CHANNELS = [
  { value: 'phone', label: 'By phone' },
  { value: 'email', label: 'By email' },
];

function WhoAsked() {
  const { value = null, open, picker, close, pick } = usePicked<string | undefined>('userId');
  return (
    <>
      <PickerField
        {...picker}
        label="Who asked"
        hint="Make sure that it really came from them."
        placeholder="Choose a user"
        value={useName(value)}
      />
      {open && (
        <SearchSheet title="Who asked?" searchBy="Name or email" onClose={close}>
          {typed => <UserList typed={typed} onPick={pick} />}
        </SearchSheet>
      )}
    </>
  );
}

function WhenItCame() {
  const { value, open, picker, close, pick } = usePicked<number>('requestedAt');
  return (
    <>
      <PickerField
        {...picker}
        label="When it came"
        hint={`The ${DAYS_TO_PROCESS} days count from then.`}
        placeholder="Choose a day"
        value={formatDay(value, useNow())}
      />
      {open && (
        <Sheet title="When it came" onClose={close}>
          <Calendar first={startOfDay(value).getTime()} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

export function RecordFields() {
  return (
    <>
      <WhoAsked />
      <FormChoice name="via" label="How it came" options={CHANNELS} />
      <WhenItCame />
    </>
  );
}
