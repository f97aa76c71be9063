import { useState } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { useOffline } from '@/hooks/useOffline';
import { allowsMove } from '@/lib/desk/rejection';
import { MOVES } from '@/lib/samples/moves';
import type { ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';

import { ProblemSheet, type PendingMove } from './ProblemSheet';

export const PROBLEM_LOOK = {
  hold: { icon: 'pause-circle-outline', variant: 'secondary' },
  reject: { icon: 'close-circle-outline', variant: 'caution' },
} as const;

/** Hold and Reject, for one sample or several: whichever is legal for all of them. */
export function ProblemButtons({ samples, onMoved }: { samples: Sample[]; onMoved?(): void }) {
  const [asked, setAsked] = useState<PendingMove | null>(null);
  const disabled = useOffline() || samples.length === 0;
  const moves = (['hold', 'reject'] as const).filter(move =>
    samples.every(sample => allowsMove(sample, move))
  );
  const [atTap] = samples.length === 1 ? samples : [];
  const ask = (move: ProblemMove) => setAsked({ move, ids: samples.map(it => it.id), atTap });
  return (
    <>
      {moves.length > 0 && (
        <ButtonRow>
          {moves.map(move => (
            <Button
              key={move}
              small
              label={MOVES[move].verb}
              {...PROBLEM_LOOK[move]}
              className="grow"
              disabled={disabled}
              onPress={() => ask(move)}
            />
          ))}
        </ButtonRow>
      )}
      {asked && <ProblemSheet {...asked} onMoved={onMoved} onClose={() => setAsked(null)} />}
    </>
  );
}
