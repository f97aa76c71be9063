import { FormChoice } from '@/components/form/FormChoice';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { Text } from '@/components/ui/Text';
import { useAccountForm } from '@/hooks/people/useAccountActions';
import { ACCOUNT_TYPE_LABELS, ACCOUNT_TYPES, type Account } from '@/lib/people/account';
import { HIGHEST_DISCOUNT_CAP } from '@/lib/people/contract';

const TYPES = ACCOUNT_TYPES.map(value => ({ value, label: ACCOUNT_TYPE_LABELS[value] }));

export function AccountSheet({ account, onClose }: { account?: Account; onClose(): void }) {
  const { setsCap, ...form } = useAccountForm(account, onClose);
  return (
    <FormSheet
      {...form}
      title={account ? 'Edit account' : 'New account'}
      verb={account ? 'Save' : 'Issue account'}
      onClose={onClose}
    >
      <TextField name="name" next="phone" label="Name" autoCapitalize="words" autoComplete="off" />
      <TextField
        name="phone"
        label="Phone (optional)"
        hint="A mobile or landline to ring about a critical result."
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
      <FormChoice name="type" label="Type" options={TYPES} />
      {setsCap ? (
        <TextField
          name="maxDiscountPct"
          label="Discount cap (%)"
          hint={`The most that its quotes may take off, from 0 to ${HIGHEST_DISCOUNT_CAP}.`}
          inputMode="decimal"
          selectTextOnFocus
        />
      ) : (
        <Text variant="caption">An admin sets the discount cap.</Text>
      )}
    </FormSheet>
  );
}
