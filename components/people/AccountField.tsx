import { PickerField } from '@/components/form/PickerField';
import { useAccount } from '@/hooks/people/usePeople';
import { usePickerField } from '@/hooks/usePickerField';

import { AccountPicker } from './AccountPicker';

export function AccountField() {
  const { value, open, picker, close, pick } = usePickerField<string>('clientAccountId');
  const account = useAccount(value).row;
  return (
    <>
      <PickerField {...picker} label="Account" placeholder="Who sent it" value={account?.name} />
      {open && <AccountPicker title="Who sent it?" onClose={close} onPick={it => pick(it.id)} />}
    </>
  );
}
