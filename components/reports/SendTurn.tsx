import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useUnconfirmed } from '@/hooks/reports/useHandover';
import { useHeadline } from '@/hooks/samples/useHeadline';
import { useSample } from '@/hooks/samples/useSamples';
import type { Turn } from '@/lib/reports/send-queue';
import { testSummary } from '@/lib/samples/describe';
import { ageAndSex, formatMobile } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { PatientMobile } from './PatientMobile';

function Patient({ sample }: { sample: Sample }) {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/report/${sample.id}`)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <Text capped variant="title">
          {sample.patientName}{' '}
          <Text capped variant="label" color="muted">
            {ageAndSex(sample)}
          </Text>
        </Text>
        <Text capped variant="caption">
          <Text capped variant="label" color="action">
            {sample.code}
          </Text>
          {` · ${testSummary(sample)}`}
        </Text>
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}

/** Whose report is about to go, and to which number. */
export function DueTurn({ sample }: { sample: Sample }) {
  const { text } = useHeadline(sample);
  return (
    <Card className="gap-2.5">
      <Patient sample={sample} />
      {sample.parts.some(part => part.handovers.length > 0) && (
        <Text capped variant="label" color={sample.attention === 'resend' ? 'warning' : 'muted'}>
          {text}
        </Text>
      )}
      <View className="border-t border-hairline pt-2.5">
        <PatientMobile mobile={sample.patientMobile} />
      </View>
    </Card>
  );
}

function WhatChanged({ sample }: { sample: Sample }) {
  const { text } = useHeadline(sample);
  if (sample.awaitsCorrection)
    return (
      <Callout tone="bad" title="Withdrawn: do not send it">
        {text}
      </Callout>
    );
  if (!sample.attention)
    return (
      <Callout tone="good" title="Already done">
        {text}
      </Callout>
    );
  return (
    <Callout tone="warning" title="This has just been corrected">
      It comes again at the end, as it now stands.
    </Callout>
  );
}

/** A report that stopped being due while it was on screen. It stays until the user has seen why. */
export function LapsedTurn({ turn }: { turn: Turn }) {
  const { row, loading } = useSample(turn.sample.id);
  if (!row) {
    return (
      !loading && (
        <Callout tone="warning" title={`${turn.sample.code} is no longer in your account`} />
      )
    );
  }
  return (
    <>
      <Card>
        <Patient sample={row} />
      </Card>
      <WhatChanged sample={row} />
    </>
  );
}

/**
 * The report before this one, which another app has. Someone who comes back from there to check
 * its number must not take the next patient's for it.
 */
export function PreviousTurn({ turn, onNotSent }: { turn: Turn; onNotSent(): void }) {
  const { id, patientName, patientMobile } = turn.sample;
  const { reports, answer } = useUnconfirmed();
  const asked = reports.filter(it => it.kind === 'send' && it.sampleId === id).slice(-1);
  return (
    <SecondTapGuard
      arrangement={turn.key}
      className="flex-row items-center border-b border-hairline bg-surface pl-4 pr-1"
    >
      <View className="flex-1 py-1">
        <Text capped variant="label">
          Before this: {patientName}
        </Text>
        <Text capped variant="caption">
          {dotted(patientMobile && formatMobile(patientMobile), 'Confirm at the end')}
        </Text>
      </View>
      <Button
        label="Not sent?"
        variant="quiet"
        onPress={() => answer.run({ asked, done: [] }).then(onNotSent)}
      />
    </SecondTapGuard>
  );
}
