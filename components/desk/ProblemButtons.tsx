import { useState } from 'react';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useOffline } from '@/hooks/useOffline';
import { legalMoves, MOVES } from '@/lib/samples/moves';
import { REASONS, type ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

const LOOK = {
  hold: { icon: 'pause-circle-outline', variant: 'secondary' },
  reject: { icon: 'close-circle-outline', variant: 'caution' },
} as const;

/** A whole box of codes would push the reasons off the screen. */
const CODES_NAMED = 3;

function whichSamples(samples: Sample[]) {
  const [only] = samples.length === 1 ? samples : [];
  if (only) return dotted(only.code, only.patientName);
  const codes = samples
    .slice(0, CODES_NAMED)
    .map(it => it.code)
    .join(', ');
  const more = samples.length - CODES_NAMED;
  return dotted(countOf(samples.length, 'sample'), more > 0 ? `${codes} and ${more} more` : codes);
}

interface PendingMove {
  move: ProblemMove;
  /** As they were at the tap: a live list may put another sample behind this sheet. */
  samples: Sample[];
}

function ProblemSheet({
  move,
  samples,
  onClose,
  onMoved,
}: PendingMove & { onClose(): void; onMoved?(): void }) {
  const moveSamples = useMoveSamples(samples);
  const { verb } = MOVES[move];
  return (
    <ReasonSheet
      takesNote
      title={verb}
      subtitle={whichSamples(samples)}
      verb={verb}
      danger={move === 'reject'}
      reasons={Object.keys(REASONS[move])}
      onGiven={(given, requestId) => moveSamples({ move, ...given }, requestId).then(onMoved)}
      onClose={onClose}
    />
  );
}

/** Hold and Reject, for one sample or several: whichever is legal for all of them. */
export function ProblemButtons({ samples, onMoved }: { samples: Sample[]; onMoved?(): void }) {
  const [asked, setAsked] = useState<PendingMove | null>(null);
  const disabled = useOffline() || samples.length === 0;
  const moves = (['hold', 'reject'] as const).filter(move =>
    samples.every(it => legalMoves(it.status).includes(move))
  );
  return (
    <>
      {moves.length > 0 && (
        <ButtonRow>
          {moves.map(move => (
            <Button
              key={move}
              label={MOVES[move].verb}
              {...LOOK[move]}
              className="grow"
              disabled={disabled}
              onPress={() => setAsked({ move, samples })}
            />
          ))}
        </ButtonRow>
      )}
      {asked && <ProblemSheet {...asked} onMoved={onMoved} onClose={() => setAsked(null)} />}
    </>
  );
}
