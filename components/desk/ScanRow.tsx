import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { WithAside } from '@/components/ui/WithAside';
import { useScanActions } from '@/hooks/desk/useScanLog';
import { serverNow } from '@/lib/clock';
import type { Outcome, Scan } from '@/lib/desk/open-box';
import type { Tube } from '@/lib/samples/scanned';
import { dotted } from '@/lib/text';
import { formatDate } from '@/lib/time';

const OUTCOMES: Record<Outcome, Required<ComponentProps<typeof Chip>>> = {
  checking: { label: 'Checking', tone: 'neutral', icon: 'time' },
  received: { label: 'Received', tone: 'good', icon: 'checkmark-circle' },
  already: { label: 'Already received', tone: 'info', icon: 'checkmark-done' },
  long_ago: { label: 'Came before', tone: 'warning', icon: 'alert-circle' },
  reported: { label: 'Reported', tone: 'warning', icon: 'alert-circle' },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'pause-circle' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'warning', icon: 'ban' },
  similar: { label: 'No exact match', tone: 'warning', icon: 'help-circle' },
  unknown: { label: 'Unknown code', tone: 'bad', icon: 'help-circle' },
  failed: { label: 'Not sent', tone: 'bad', icon: 'cloud-offline' },
};

function noteOn({ outcome, receivedAt, tests }: Tube & { outcome: Outcome }) {
  if (outcome === 'on_hold') return 'Arrival recorded';
  const old = outcome === 'reported' || outcome === 'long_ago';
  return old && receivedAt ? `Received on ${formatDate(receivedAt, serverNow())}` : tests;
}

function Offer({ tube, onAccept }: { tube: Tube; onAccept(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Receive ${tube.code}, ${tube.patientName}`}
      onPress={onAccept}
      className="mb-1.5 min-h-11 rounded-xl border border-edge bg-surface px-3 py-2 active:opacity-70"
    >
      <WithAside
        aside={
          <Text variant="strong" color="action">
            Receive
          </Text>
        }
      >
        <Text variant="strong">
          {tube.patientName} <Text variant="caption">{tube.ageAndSex}</Text>
        </Text>
        <Text variant="caption">{dotted(tube.code, tube.tests)}</Text>
      </WithAside>
    </Pressable>
  );
}

/** A scanned code, its answer and what can be done about it. The latest is large and tinted. */
export function ScanRow({ scan, latest }: { scan: Scan; latest?: boolean }) {
  const { id, answer } = scan;
  const { accept, remove } = useScanActions(scan);
  const look = OUTCOMES[answer.outcome];
  const name = latest
    ? ({ variant: 'title', color: look.tone } as const)
    : ({ variant: 'strong' } as const);
  const verdict = (
    <Text variant="label" color={look.tone}>
      {look.label}
    </Text>
  );
  const register = (answer.outcome === 'unknown' || answer.outcome === 'similar') && (
    <Button
      label="Register"
      variant="secondary"
      onPress={() => router.push({ pathname: '/staff/register', params: { scanned: id } })}
    />
  );
  return (
    <View
      testID="scan"
      className={latest ? `rounded-2xl border px-4 py-2 ${TONE_BOX[look.tone]}` : ''}
    >
      <View className="-mr-3 flex-row items-center">
        {latest && (
          <View className="pr-3">
            <Icon name={look.icon} color={look.tone} size={28} />
          </View>
        )}
        {'sampleId' in answer ? (
          <Pressable
            role="button"
            onPress={() => router.push(`/sample/${answer.sampleId}`)}
            className="min-h-11 flex-1 py-1.5 active:opacity-60"
          >
            <WithAside aside={!latest && <Chip key={id} {...look} />}>
              {latest && verdict}
              <Text {...name}>
                {answer.patientName}{' '}
                <Text variant="label" color="neutral">
                  {answer.ageAndSex}
                </Text>
              </Text>
            </WithAside>
            <Text variant="caption" color="neutral">
              <Text variant="label" color={latest ? 'neutral' : 'action'}>
                {answer.code}
              </Text>{' '}
              · {noteOn(answer)}
            </Text>
          </Pressable>
        ) : (
          <View className="flex-1 flex-row flex-wrap items-center gap-2 py-1.5">
            <View className="max-w-full grow">
              <Text {...name}>{id}</Text>
              {verdict}
            </View>
            {register}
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
      {answer.outcome === 'similar' &&
        answer.offers.map(tube => (
          <Offer key={tube.sampleId} tube={tube} onAccept={() => accept(tube.code)} />
        ))}
    </View>
  );
}
