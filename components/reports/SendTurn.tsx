import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useDelivery } from '@/hooks/reports/useDelivery';
import { useUnconfirmed } from '@/hooks/reports/useHandover';
import { useHeadline } from '@/hooks/samples/useHeadline';
import { useSample } from '@/hooks/samples/useSamples';
import { formatPhone } from '@/lib/phone';
import { partName } from '@/lib/reports/part-names';
import type { Turn } from '@/lib/reports/send-queue';
import { isOpen } from '@/lib/samples/ordered-test';
import { ageAndSex } from '@/lib/samples/patient';
import { versionOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted, unbroken } from '@/lib/text';

import { PatientMobile } from './PatientMobile';

function Patient({ sample, tests }: { sample: Sample; tests: string }) {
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
            {unbroken(ageAndSex(sample))}
          </Text>
        </Text>
        <Text capped variant="caption">
          <Text capped variant="label" color="action">
            {sample.code}
          </Text>
          {` · ${tests}`}
        </Text>
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}

/** Whose report is about to go, and to which number. */
export function DueTurn({
  sample,
  parts,
  onScreen,
}: {
  sample: Sample;
  parts: ReportPart[];
  onScreen: ReportPart;
}) {
  const { text, recalled } = useDelivery(sample, onScreen);
  const toCome = sample.tests.filter(isOpen).length;
  // The tabs of several parts name their tests, and on a small phone they need the room.
  const what = parts.length > 1 ? countOf(parts.length, 'part') : partName(sample, onScreen);
  const tests = dotted(what, toCome > 0 && `${countOf(toCome, 'test')} to come`);
  const note = dotted(text, onScreen.preliminary && 'Preliminary');
  return (
    <Card className="gap-2 py-3">
      <Patient sample={sample} tests={tests} />
      {note ? (
        <Text capped variant="label" color={recalled ? 'warning' : 'muted'}>
          {note}
        </Text>
      ) : null}
      <View className="border-t border-hairline pt-2">
        <PatientMobile mobile={sample.patientMobile} />
      </View>
    </Card>
  );
}

function WhatChanged({ sample, was }: { sample: Sample; was: Sample }) {
  const { text } = useHeadline(sample);
  const withdrawal = sample.parts.find(
    part =>
      part.withdrawnReason &&
      !was.parts.some(it => it.version === part.version && it.withdrawnReason)
  );
  if (withdrawal)
    return (
      <Callout tone="bad" title="Withdrawn: do not send it">
        {dotted(
          withdrawal.withdrawnReason,
          sample.toSend && 'Its other parts come again at the end'
        )}
      </Callout>
    );
  if (sample.status === 'on_hold')
    return (
      <Callout tone="warning" title="On hold: do not send it yet">
        {sample.statusReason}
      </Callout>
    );
  if (!sample.toSend)
    return (
      <Callout tone="good" title="Already done">
        {text}
      </Callout>
    );
  const added = sample.parts.filter(part => part.version > versionOf(was));
  const onlyAdds = added.length > 0 && added.every(part => !part.correctedReason);
  return (
    <Callout
      tone={onlyAdds ? 'info' : 'warning'}
      title={onlyAdds ? 'More of this report has just come' : 'This has just been corrected'}
    >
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
        <Patient sample={row} tests={partName(row, row)} />
      </Card>
      <WhatChanged sample={row} was={turn.sample} />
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
          {dotted(patientMobile && formatPhone(patientMobile), 'Confirm at the end')}
        </Text>
      </View>
      <Button
        capped
        label="Not sent?"
        variant="quiet"
        onPress={() => answer.run({ asked, done: [] }).then(onNotSent)}
      />
    </SecondTapGuard>
  );
}
