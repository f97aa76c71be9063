import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useOffline';
import { legalMoves, MOVES } from '@/lib/samples/moves';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { ProblemButtons } from './ProblemButtons';

function QuickMove({ sample, move }: { sample: Sample; move: 'receive' | 'release' }) {
  const { run, busy } = useAction(useMoveSamples([sample]));
  return (
    <Button
      label={MOVES[move].verb}
      icon={move === 'receive' ? 'flask' : 'play'}
      disabled={useOffline()}
      busy={busy}
      onPress={() => run({ move })}
    />
  );
}

/** What usually happens to a sample next. */
export function NextStep({ sample }: { sample: Sample }) {
  const { id, status, replacedBy } = sample;
  const report = reportOf(sample);
  const move = legalMoves(status).find(legal => !MOVES[legal].needsReason);
  if (move === 'receive' || move === 'release')
    return <QuickMove key={id + move} sample={sample} move={move} />;
  if (move || report?.withdrawnReason) {
    const label = move ? MOVES[move].verb : 'Publish corrected report';
    return (
      <Button
        label={label}
        icon="cloud-upload"
        onPress={() => router.push(`/staff/publish/${id}`)}
      />
    );
  }
  if (report) {
    return (
      <Button
        label="View report"
        icon="document-text-outline"
        variant="secondary"
        onPress={() => router.push(`/report/${id}`)}
      />
    );
  }
  return replacedBy ? (
    <Button
      label={`Open ${replacedBy.code}`}
      icon="repeat"
      variant="secondary"
      onPress={() => router.push(`/sample/${replacedBy.id}`)}
    />
  ) : (
    <Button
      label="Register replacement"
      icon="repeat"
      onPress={() => router.push(`/staff/replace/${id}`)}
    />
  );
}

/** The moves that are legal for a sample now, the usual one first. */
export function MoveButtons({ sample }: { sample: Sample }) {
  return (
    <>
      <NextStep sample={sample} />
      <ProblemButtons samples={[sample]} />
    </>
  );
}
