import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { StatusChip } from '@/components/samples/StatusChip';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useSamplesById } from '@/hooks/samples/useChosenSamples';
import { useOffline } from '@/hooks/useOffline';
import { useSnapshot } from '@/hooks/useSnapshot';
import { legalMoves, MOVES } from '@/lib/samples/moves';
import { REASONS, type ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

const LOOK = {
  hold: { icon: 'pause-circle-outline', variant: 'secondary' },
  reject: { icon: 'close-circle-outline', variant: 'caution' },
} as const;

const allows = (move: ProblemMove) => (sample: Sample) => legalMoves(sample.status).includes(move);

/** It scrolls by itself, since a whole box would push the reasons off the screen. */
function Affected({ samples, move }: { samples: Sample[]; move: ProblemMove }) {
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      className="max-h-60 rounded-2xl border border-hairline"
    >
      <View className="px-3 py-2">
        <Rows>
          {samples.map(sample => (
            <ListRow
              key={sample.id}
              title={sample.patientName}
              detail={dotted(sample.code, !allows(move)(sample) && 'will be left as it is')}
              chip={<StatusChip sample={sample} />}
            />
          ))}
        </Rows>
      </View>
    </ScrollView>
  );
}

interface PendingMove {
  move: ProblemMove;
  /** Fixed at the tap: a live list may put another sample behind this sheet. */
  ids: string[];
}

function ProblemSheet({
  move,
  ids,
  onClose,
  onMoved,
}: PendingMove & { onClose(): void; onMoved?(): void }) {
  const samples = useSamplesById(ids);
  const movable = samples.filter(allows(move));
  const [only] = samples.length === 1 ? samples : [];
  // With none left, the server either says why or knows the request for a repeat.
  const moveSamples = useMoveSamples(movable.length > 0 ? movable : samples);
  const statusAtTap = useSnapshot(only?.status, ids);
  const { verb } = MOVES[move];
  return (
    <ReasonSheet
      takesNote
      title={verb}
      subtitle={only ? dotted(only.code, only.patientName) : countOf(movable.length, 'sample')}
      verb={verb}
      danger={move === 'reject'}
      reasons={Object.keys(REASONS[move])}
      onGiven={(given, requestId) => moveSamples({ move, ...given }, requestId).then(onMoved)}
      onClose={onClose}
    >
      {(!only || only.status !== statusAtTap) && <Affected samples={samples} move={move} />}
    </ReasonSheet>
  );
}

/** Hold and Reject, for one sample or several: whichever is legal for all of them. */
export function ProblemButtons({ samples, onMoved }: { samples: Sample[]; onMoved?(): void }) {
  const [asked, setAsked] = useState<PendingMove | null>(null);
  const disabled = useOffline() || samples.length === 0;
  const moves = (['hold', 'reject'] as const).filter(move => samples.every(allows(move)));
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
              onPress={() => setAsked({ move, ids: samples.map(it => it.id) })}
            />
          ))}
        </ButtonRow>
      )}
      {asked && <ProblemSheet {...asked} onMoved={onMoved} onClose={() => setAsked(null)} />}
    </>
  );
}
