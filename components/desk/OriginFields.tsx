import { useFormContext } from 'react-hook-form';

import { AccountField } from '@/components/accounts/AccountField';
import { FormInput } from '@/components/form/FormInput';
import { ScanButton } from '@/components/samples/ScanButton';
import { Card } from '@/components/ui/Card';

import { CollectedField } from './CollectedField';

/** Where a sample came from, the code on its tube, and when it was drawn. */
export function OriginFields() {
  const { setValue } = useFormContext();
  return (
    <Card>
      <AccountField />
      <FormInput
        name="code"
        next="patientName"
        label="Sample code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        end={
          <ScanButton
            onCode={code => setValue('code', code, { shouldDirty: true, shouldValidate: true })}
          />
        }
      />
      <CollectedField />
    </Card>
  );
}
