import { startOfDay } from 'date-fns/startOfDay';

import { Calendar } from '@/components/form/Calendar';
import { FormChoice } from '@/components/form/FormChoice';
import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { SearchSheet } from '@/components/people/SearchSheet';
import { UserList } from '@/components/people/UserList';
import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { usePickerField } from '@/hooks/usePickerField';
import { DAYS_TO_PROCESS } from '@/lib/deletion/stage';
import { formatDay } from '@/lib/time';

const CHANNELS = [
  { value: 'phone', label: 'By phone' },
  { value: 'email', label: 'By email' },
];

function WhoAsked() {
  const { value = null, open, picker, close, pick } = usePickerField<string | undefined>('userId');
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
  const { value, open, picker, close, pick } = usePickerField<number>('requestedAt');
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
