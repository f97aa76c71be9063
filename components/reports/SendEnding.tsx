import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { useHeadline } from '@/hooks/samples/useHeadline';
import { useSample } from '@/hooks/samples/useSamples';
import { droppedOut, turnsThatAre, type SendQueue, type TurnState } from '@/lib/reports/send-queue';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

function PresentRow({ sample }: { sample: Sample }) {
  return (
    <ListRow
      title={sample.patientName}
      detail={dotted(sample.code, sample.awaitsCorrection && 'Withdrawn', useHeadline(sample).text)}
      onPress={() => router.push(`/sample/${sample.id}`)}
    />
  );
}

function SampleRow({ id, code }: Pick<Sample, 'id' | 'code'>) {
  const { row, loading } = useSample(id);
  if (row) return <PresentRow sample={row} />;
  return <ListRow title={code} detail={loading ? null : 'No longer in your account'} />;
}

function Group({ title, samples }: { title: string; samples: Sample[] }) {
  if (samples.length === 0) return null;
  return (
    <Card title={title}>
      <Rows>
        {samples.map(({ id, code }) => (
          <SampleRow key={id} id={id} code={code} />
        ))}
      </Rows>
    </Card>
  );
}

/** What became of every report in the queue. It is green only when nothing is left to do. */
export function SendEnding({ queue }: { queue: SendQueue }) {
  const count = (state: TurnState) => turnsThatAre(queue, state).length;
  const tally = (state: TurnState, words: string) => count(state) > 0 && `${count(state)} ${words}`;
  const done = dotted(tally('sent', 'sent'), tally('by_hand', 'given by hand'));
  const open = dotted(
    count('left') > 0 && `${countOf(count('left'), 'report')} still to send`,
    tally('unconfirmed', 'to confirm')
  );
  return (
    <>
      <EmptyState
        icon={open ? 'paper-plane-outline' : 'checkmark-done-outline'}
        tone={open ? 'info' : 'good'}
        title={open || 'Nothing left to send'}
        message={
          done ||
          (open ? 'None is marked as sent yet.' : 'Reports come here as soon as they are ready.')
        }
      />
      <Group title="Still to send" samples={turnsThatAre(queue, 'left').map(turn => turn.sample)} />
      <Group title="Taken off the list meanwhile" samples={droppedOut(queue)} />
    </>
  );
}
