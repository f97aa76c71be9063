import { useState } from 'react';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useOffline } from '@/hooks/useOffline';
import { legalMoves, MOVES } from '@/lib/samples/moves';
import { REASONS, type ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/schemas/sample';
import { dotted } from '@/lib/text';

const LOOK = {
  hold: { icon: 'pause-circle-outline', variant: 'secondary' },
  reject: { icon: 'close-circle-outline', variant: 'caution' },
} as const;

interface Asked {
  move: ProblemMove;
  /** As they were at the tap: a live list may put another sample behind this sheet. */
  samples: Sample[];
}

function ProblemSheet({
  move,
  samples,
  onClose,
  onMoved,
}: Asked & { onClose(): void; onMoved?(): void }) {
  const moveSamples = useMoveSamples(samples);
  const [only] = samples.length === 1 ? samples : [];
  const { verb } = MOVES[move];
  return (
    <ReasonSheet
      takesNote
      title={verb}
      subtitle={only ? dotted(only.code, only.patientName) : samples.map(it => it.code).join(', ')}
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
  const [asked, setAsked] = useState<Asked | null>(null);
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
