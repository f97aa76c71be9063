import { router } from 'expo-router';
import { useState } from 'react';

import { AccountPicker } from '@/components/people/AccountPicker';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useTransfer } from '@/hooks/desk/useSampleActions';
import { useOffline } from '@/hooks/useOffline';
import { isFinished } from '@/lib/samples/moves';
import { canCancelSample } from '@/lib/samples/order-changes';
import type { Sample } from '@/lib/samples/sample';

import { CancelSampleRow } from './CancelSampleRow';

export function Corrections({ sample }: { sample: Sample }) {
  const { id, code } = sample;
  const [transferring, setTransferring] = useState(false);
  const closePicker = () => setTransferring(false);
  const transfer = useTransfer(sample);
  const offline = useOffline();
  return (
    <Card title="Put it right">
      <Rows>
        <ListRow
          icon="create-outline"
          title="Correct details"
          detail={
            isFinished(sample) ? 'Code, time or patient' : 'Code, time, patient or a mistyped test'
          }
          onPress={() => router.push(`/staff/edit/${id}`)}
        />
        <ListRow
          icon="swap-horizontal"
          title="Move to another account"
          detail={transfer.busy ? 'Moving…' : 'If it was registered to the wrong one'}
          disabled={offline || transfer.busy}
          onPress={() => setTransferring(true)}
        />
        {canCancelSample(sample) && <CancelSampleRow sample={sample} />}
      </Rows>
      {transferring && (
        <AccountPicker
          title={`Move ${code} to`}
          except={sample.clientAccountId}
          onPick={account => {
            closePicker();
            transfer.run(account);
          }}
          onClose={closePicker}
        />
      )}
    </Card>
  );
}
