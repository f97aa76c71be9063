import { AccountField } from '@/components/people/AccountField';
import { Card } from '@/components/ui/Card';

import { CodeField } from './CodeField';
import { CollectedField } from './CollectedField';

/** Where a sample came from, the code on its tube, and when it was drawn. */
export function OriginFields() {
  return (
    <Card>
      <AccountField />
      <CodeField />
      <CollectedField />
    </Card>
  );
}
