import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { WithAside } from '@/components/ui/WithAside';
import { useScanActions } from '@/hooks/bookings/boxes/useScanActions';
import type { BoxTube } from '@/lib/bookings/boxes/answer';
import { remarksOn } from '@/lib/bookings/boxes/remarks';
import { tubeOfScan, type Outcome, type Scan } from '@/lib/bookings/boxes/scan-list';
import { serverNow } from '@/lib/clock';
import { unbroken } from '@/lib/text';
import { formatDate } from '@/lib/time';

import { RegisterButton, ScanQuestion } from './ScanQuestion';
import { CodeLine, TubeIcons, tubeNames, TubeRow } from './TubeRow';

type Look = Required<Omit<ComponentProps<typeof Chip>, 'about'>>;

const OUTCOMES: Record<Outcome, Look> = {
  checking: { label: 'Checking', tone: 'neutral', icon: 'time' },
  failed: { label: 'Not sent', tone: 'warning', icon: 'cloud-offline' },
  received: { label: 'Received', tone: 'good', icon: 'checkmark-circle' },
  already: { label: 'Already received', tone: 'info', icon: 'checkmark-done' },
  part_rejected: { label: 'Part rejected', tone: 'warning', icon: 'alert-circle' },
  long_ago: { label: 'Came before', tone: 'warning', icon: 'alert-circle' },
  reported: { label: 'Reported', tone: 'warning', icon: 'alert-circle' },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'pause-circle' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'warning', icon: 'ban' },
  similar: { label: 'No exact match', tone: 'warning', icon: 'help-circle' },
  choose: { label: 'Whose tube is it?', tone: 'warning', icon: 'help-circle' },
  refused: { label: 'Not received', tone: 'bad', icon: 'alert-circle' },
  unknown: { label: 'Unknown code', tone: 'bad', icon: 'help-circle' },
};

function lookOf({ answer, seen }: Scan): Look {
  const look = OUTCOMES[answer.outcome];
  if (answer.outcome === 'checking' && seen) return { ...look, label: 'Sending', tone: 'info' };
  const isHere = answer.outcome === 'refused' && answer.tube?.receivedAt;
  return isHere ? { ...look, label: 'Look again' } : look;
}

function detailOf({ answer: { outcome } }: Scan, { receivedAt, tests }: BoxTube) {
  if (outcome === 'on_hold') return 'Arrival recorded';
  const old = outcome === 'reported' || outcome === 'long_ago';
  return old && receivedAt ? `Received on ${formatDate(receivedAt, serverNow())}` : tests;
}

interface Props {
  scan: Scan;
  /** The latest is large and tinted. */
  latest?: boolean;
  isStranger?: boolean;
  children?: ReactNode;
}

/** A scanned code, its answer and what can be done about it. */
export function ScanRow({ scan, latest, isStranger, children }: Props) {
  const { id, answer } = scan;
  const { rescan, remove } = useScanActions(scan);
  const tube = tubeOfScan(scan);
  const look = lookOf(scan);
  // A booking has no page of the laboratory's, so a tap brings it to the top, with Hold and Reject.
  const open = () => (tube?.booking ? rescan(id) : router.push(`/sample/${tube?.sampleId}`));
  const verdict = (
    <Text variant="label" color={look.tone}>
      {look.label}
    </Text>
  );
  return (
    <View
      testID="scan"
      className={latest ? `rounded-2xl border px-4 py-1.5 ${TONE_BOX[look.tone]}` : ''}
    >
      <View className="-mr-3 flex-row items-center">
        {latest && (
          <View className="pr-3">
            <Icon name={look.icon} color={look.tone} size={28} />
          </View>
        )}
        {tube && latest ? (
          <Pressable role="button" onPress={open} className="flex-1 py-1.5 active:opacity-60">
            <WithAside leastWidth={130} aside={<TubeIcons tube={tube} />}>
              {verdict}
              <Text variant="title" color={look.tone}>
                {tube.patientName}{' '}
                <Text variant="label" color="neutral">
                  {unbroken(tube.ageAndSex)}
                </Text>
              </Text>
            </WithAside>
            <CodeLine plain tube={tube} detail={detailOf(scan, tube)} />
            {tube.openTests.length > 0 && <Text variant="label">{tubeNames(tube)}</Text>}
            {tube.note ? <Text className="pt-1">“{tube.note}”</Text> : null}
          </Pressable>
        ) : tube ? (
          <View className="flex-1">
            <TubeRow
              tube={tube}
              detail={detailOf(scan, tube)}
              aside={<Chip about={id} {...look} />}
              onPress={open}
            />
          </View>
        ) : (
          <View className="flex-1 flex-row flex-wrap items-center gap-2 py-1.5">
            <View className="max-w-full grow">
              <Text variant={latest ? 'title' : 'strong'} color={latest ? look.tone : 'ink'}>
                {id}
              </Text>
              {verdict}
            </View>
            {['unknown', 'similar'].includes(answer.outcome) && <RegisterButton code={id} />}
          </View>
        )}
        <IconButton
          icon="close"
          label={`Remove ${id}`}
          variant="bare"
          disabled={answer.outcome === 'checking'}
          onPress={remove}
        />
      </View>
      {remarksOn(scan, isStranger).map(remark => (
        <Text key={remark} variant="label" className="pb-1.5">
          {remark}
        </Text>
      ))}
      <ScanQuestion scan={scan} />
      {children}
    </View>
  );
}
