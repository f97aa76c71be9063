import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { AccountField } from '@/components/people/AccountField';
import { ScanButton } from '@/components/samples/ScanButton';
import { Card } from '@/components/ui/Card';

import { CollectedField } from './CollectedField';

/** Where a sample came from, the code on its tube, and when it was drawn. */
export function OriginFields() {
  const { setValue } = useFormContext();
  return (
    <Card>
      <AccountField />
      <TextField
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
