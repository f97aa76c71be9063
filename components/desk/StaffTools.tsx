import { router } from 'expo-router';
import { useState } from 'react';

import { AccountPicker } from '@/components/accounts/AccountPicker';
import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { ReportVersions } from '@/components/reports/ReportVersions';
import { chatAbout } from '@/components/samples/chat-about';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useStaffActions } from '@/hooks/desk/useSampleActions';
import { useAccount } from '@/hooks/usePeople';
import type { Sample } from '@/lib/schemas/sample';

const WITHDRAWAL_REASONS = ['Wrong patient', 'Wrong result', 'Report incomplete'];

/** The less usual things that staff do to a sample. */
export function StaffTools({ sample }: { sample: Sample }) {
  const { id, report, attention } = sample;
  const account = useAccount(sample.clientAccountId).row;
  const { remind, transfer, withdraw } = useStaffActions(sample);
  const [transferring, setTransferring] = useState(false);
  // The version at the tap, so that a colleague's correction is never withdrawn unseen.
  const [withdrawing, setWithdrawing] = useState<number | null>(null);
  const close = () => setTransferring(false);
  return (
    <>
      <Card title={account?.name ?? 'Account'}>
        <Rows>
          <ListRow
            icon="chatbubble-ellipses-outline"
            title="Chat about this sample"
            onPress={() => chatAbout(sample)}
          />
          {(attention === 'on_hold' || attention === 'rejected') && (
            <ListRow
              icon="notifications-outline"
              title="Remind the client"
              detail="Notify them of this problem again"
              disabled={remind.busy}
              onPress={remind.run}
            />
          )}
          <ListRow
            icon="create-outline"
            title="Correct details"
            detail="Patient, doctor or tests"
            onPress={() => router.push(`/staff/edit/${id}`)}
          />
          <ListRow
            icon="swap-horizontal"
            title="Move to another account"
            detail="If it was registered to the wrong one"
            disabled={transfer.busy}
            onPress={() => setTransferring(true)}
          />
          {report && (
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
              onPress={() => setWithdrawing(report.version)}
            />
          )}
        </Rows>
      </Card>
      <ReportVersions sample={sample} />
      {transferring && (
        <AccountPicker
          title="Move to"
          except={sample.clientAccountId}
          onPick={picked => transfer.run(picked).then(close)}
          onClose={close}
        />
      )}
      {withdrawing !== null && (
        <ReasonSheet
          danger
          title="Withdraw the report"
          subtitle="The client will read the reason, and that a corrected report is coming"
          verb="Withdraw"
          reasons={WITHDRAWAL_REASONS}
          onGiven={({ reason }, requestId) => withdraw(withdrawing, reason, requestId)}
          onClose={() => setWithdrawing(null)}
        />
      )}
    </>
  );
}
