import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useWithdrawReport } from '@/hooks/desk/useSampleActions';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { whyClosed } from '@/lib/reports/batch';
import { isWhole, partName } from '@/lib/reports/part-names';
import { WITHDRAWAL_REASONS } from '@/lib/samples/reasons';
import {
  currentParts,
  testsOfPart,
  withOverlapping,
  type ReportPart,
} from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

interface Props {
  sample: Sample;
  part: ReportPart;
}

function PartRow({ sample, part, onWithdraw }: Props & { onWithdraw(): void }) {
  const { id } = sample;
  const name = partName(sample, part);
  const test = testsOfPart(sample, part)[0]?.code;
  const action = (label: string) => ({
    label,
    spoken: `${label} ${isWhole(sample, part) ? 'the report' : `the report of ${name}`}`,
    small: true,
    variant: 'secondary' as const,
    className: 'grow',
  });
  return (
    <View className="pb-3">
      <ListRow
        title={name}
        detail={dotted(
          part.preliminary && 'Preliminary',
          `${part.correctedReason ? 'Corrected' : 'Published'} ${formatWhen(part.publishedAt, useNow())}`
        )}
      />
      <ButtonRow>
        <Button
          {...action('View')}
          onPress={() => router.push({ pathname: '/report/[id]', params: { id, test } })}
        />
        <Button
          {...action('Correct')}
          disabled={whyClosed(sample) !== null}
          onPress={() => router.push(`/staff/publish/${id}?correct=${part.version}`)}
        />
        <Button
          {...action('Withdraw')}
          variant="caution"
          disabled={useOffline()}
          onPress={onWithdraw}
        />
      </ButtonRow>
    </View>
  );
}

function WithdrawSheet({ sample, part, onClose }: Props & { onClose(): void }) {
  const withdraw = useWithdrawReport(sample);
  const [, ...others] = withOverlapping(sample, part);
  return (
    <ReasonSheet
      danger
      title={`Withdraw ${isWhole(sample, part) ? 'the report' : partName(sample, part, 1)}`}
      subtitle={dotted(sample.code, sample.patientName)}
      verb="Withdraw"
      reasons={WITHDRAWAL_REASONS}
      onGiven={({ reason }, requestId) => withdraw(part, reason, requestId)}
      onClose={onClose}
    >
      <Text color="muted">
        The client loses it at once. They see your reason, and that a corrected report is coming.
      </Text>
      {others.map(other => (
        <Callout
          key={other.version}
          tone="warning"
          title={`The PDF of ${partName(sample, other)} shares a result, so it is withdrawn too.`}
        />
      ))}
    </ReasonSheet>
  );
}

/** Lets staff view, correct and withdraw each part that the client has. */
export function PartTools({ sample }: { sample: Sample }) {
  // The part as it was at the tap, so that a colleague's correction is never withdrawn unseen.
  const [withdrawing, setWithdrawing] = useState<ReportPart | null>(null);
  const parts = currentParts(sample);
  return (
    <>
      {parts.length > 0 && (
        <Card title={parts.length > 1 ? `Published in ${parts.length} parts` : 'Published'}>
          <Rows>
            {parts.map(part => (
              <PartRow
                key={part.version}
                sample={sample}
                part={part}
                onWithdraw={() => setWithdrawing(part)}
              />
            ))}
          </Rows>
        </Card>
      )}
      {withdrawing && (
        <WithdrawSheet sample={sample} part={withdrawing} onClose={() => setWithdrawing(null)} />
      )}
    </>
  );
}
