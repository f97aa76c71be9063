import { router } from 'expo-router';
import { useState } from 'react';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { AccountPicker } from '@/components/people/AccountPicker';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useTransfer, useWithdrawReport } from '@/hooks/desk/useSampleActions';
import { useOffline } from '@/hooks/useOffline';
import { isFinished } from '@/lib/samples/moves';
import { canCancelSample } from '@/lib/samples/order-changes';
import { WITHDRAWAL_REASONS } from '@/lib/samples/reasons';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { CancelSampleRow } from './CancelSampleRow';

export function Corrections({ sample }: { sample: Sample }) {
  const { id, code } = sample;
  const report = reportOf(sample);
  const [transferring, setTransferring] = useState(false);
  const closePicker = () => setTransferring(false);
  const transfer = useTransfer(sample);
  // The version at the tap, so that a colleague's correction is never withdrawn unseen.
  const [withdrawing, setWithdrawing] = useState<number | null>(null);
  const withdraw = useWithdrawReport(sample);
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
        {report && !report.withdrawnReason && (
          <ListRow
            icon="cloud-upload-outline"
            title="Correct the report"
            detail={`Publish version ${report.version + 1}`}
            onPress={() => router.push(`/staff/publish/${id}`)}
          />
        )}
        {report && !report.withdrawnReason && (
          <ListRow
            icon="arrow-undo-outline"
            tone="bad"
            title="Withdraw the report"
            detail="The client loses it at once"
            disabled={offline}
            onPress={() => setWithdrawing(report.version)}
          />
        )}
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
      {withdrawing !== null && (
        <ReasonSheet
          danger
          title="Withdraw the report"
          subtitle="The client reads your reason, and that a corrected report is coming."
          verb="Withdraw"
          reasons={WITHDRAWAL_REASONS}
          onGiven={({ reason }, requestId) => withdraw(withdrawing, reason, requestId)}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </Card>
  );
}
