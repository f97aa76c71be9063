import { router } from 'expo-router';
import { View } from 'react-native';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Stage } from '@/components/samples/SampleAnswer';
import { StatusChip } from '@/components/samples/StatusChip';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Headline } from '@/components/ui/Headline';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorState } from '@/components/ui/States';
import { useMoveToNextBox } from '@/hooks/bookings/boxes/useBoxActions';
import type { useBoxContents } from '@/hooks/bookings/boxes/useBoxes';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Box, Stranger } from '@/lib/bookings/boxes/box';
import { describeBox } from '@/lib/bookings/boxes/describe';
import { linesThat, type Line } from '@/lib/bookings/boxes/lines';
import { dotted } from '@/lib/text';

import { section, Sections } from './Sections';
import { TubeRow } from './TubeRow';

function NextBoxButton({ tube }: Pick<Line, 'tube'>) {
  const move = useMoveToNextBox();
  return (
    <Button
      small
      variant="secondary"
      label="Next box"
      spoken={`Next box for ${tube.code}`}
      busy={move.busy}
      onPress={() => move.run(tube)}
    />
  );
}

function LineRow({ line: { id, label, tube, sample, state } }: { line: Line }) {
  const isOwn = !useIsStaff() && tube.booking;
  if (sample) {
    return (
      <TubeRow
        tube={tube}
        detail={dotted(
          label !== tube.code && `labelled ${label}`,
          state !== 'arrived' && tube.tests
        )}
        aside={sample.status !== 'collected' && <StatusChip sample={sample} />}
        onPress={() => router.push(`/sample/${id}`)}
      />
    );
  }
  return (
    <TubeRow
      tube={tube}
      aside={state === 'off' && <Chip label="Withdrawn" icon="ban" />}
      action={isOwn && state === 'awaited' && <NextBoxButton key={id} tube={tube} />}
      onPress={isOwn ? () => router.push(`/client/booking/${isOwn.id}`) : undefined}
    />
  );
}

function StrangerRow({ stranger: { code, patientName, sampleId } }: { stranger: Stranger }) {
  return sampleId && patientName ? (
    <ListRow title={patientName} detail={code} onPress={() => router.push(`/sample/${sampleId}`)} />
  ) : (
    <ListRow title={code ?? 'One more tube'} detail="Found by the laboratory in this box" />
  );
}

const ADVICE = {
  bookings: 'Move each to the next box, or open it to withdraw it.',
  manifest: 'Send each with the next box, or open it to ask to cancel it.',
};

/** How a box stands, and each line of its list, with what is wrong first. */
export function BoxLines(contents: ReturnType<typeof useBoxContents> & { box: Box }) {
  const { box, lines, loading, error, retry } = contents;
  const isClient = !useIsStaff();
  const [awaited, arrived] = [linesThat('awaited', lines), linesThat('arrived', lines)];
  const tally = loading || error ? null : { arrived: arrived.length, awaited: awaited.length };
  const { steps, ...words } = describeBox(box, tally, useNow());
  useMarkNewsRead(box, 'boxId');

  const row = (line: Line) => <LineRow line={line} />;
  const missing = { title: 'Not in the box', warns: true, note: isClient && ADVICE[box.source] };
  const unknown = isClient && box.strangers.some(it => !it.sampleId);
  return (
    <Sections
      header={
        <View className="gap-3">
          <Headline {...words} silent={!box.openedAt}>
            <View className="flex-row gap-1">
              {steps.map(step => (
                <Stage key={step.label} {...step} />
              ))}
            </View>
          </Headline>
          {loading && lines.length === 0 && <RowsSkeleton />}
          {error && lines.length < box.count && <ErrorState error={error} onRetry={retry} />}
        </View>
      }
      sections={[
        section(
          box.closedAt ? missing : { title: box.openedAt ? 'Not scanned yet' : 'On the list' },
          awaited,
          row
        ),
        section(
          {
            title: 'Not on the list',
            warns: true,
            note: unknown && 'If you sent a tube without booking it, tell the laboratory in chat.',
          },
          box.strangers.map(stranger => ({ id: stranger.key, stranger })),
          ({ stranger }) => <StrangerRow stranger={stranger} />
        ),
        section({ title: 'Arrived' }, arrived, row),
        section({ title: 'No longer awaited' }, linesThat('off', lines), row),
      ]}
    />
  );
}
