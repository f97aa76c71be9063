import { ScrollView, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { StatusChip } from '@/components/samples/StatusChip';
import { TestTicks } from '@/components/samples/TestTicks';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useTestTicks } from '@/hooks/desk/useTestTicks';
import { useSamplesById } from '@/hooks/samples/useChosenSamples';
import { allowsMove, keepsResults, rejectionNotes } from '@/lib/desk/rejection';
import type { GivenReason } from '@/lib/reason-form';
import { MOVES } from '@/lib/samples/moves';
import { isOpen } from '@/lib/samples/ordered-test';
import { REASONS, type ProblemMove } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

/** It scrolls by itself, since a whole box would push the reasons off the screen. */
function Affected({ samples, move }: { samples: Sample[]; move: ProblemMove }) {
  const exception = (sample: Sample) =>
    allowsMove(sample, move)
      ? move === 'reject' && keepsResults(sample) && 'its tests with results stay'
      : 'will be left as it is';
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
              detail={dotted(sample.code, exception(sample))}
              chip={<StatusChip sample={sample} />}
            />
          ))}
        </Rows>
      </View>
    </ScrollView>
  );
}

/** Fixed at the tap: a live list may put another sample behind the sheet. */
export interface PendingMove {
  move: ProblemMove;
  ids: string[];
  /** The sample as it was then, if there is just one. */
  atTap?: Sample;
}

interface Props extends PendingMove {
  onClose(): void;
  onMoved?(): void;
}

export function ProblemSheet({ move, ids, atTap, onClose, onMoved }: Props) {
  const samples = useSamplesById(ids);
  const movable = samples.filter(sample => allowsMove(sample, move));
  const only = atTap && (samples[0] ?? atTap);
  // With none left, the server either says why or knows the request for a repeat.
  const moveSamples = useMoveSamples(movable.length > 0 ? movable : samples);

  const rejecting = move === 'reject' && movable.length > 0 ? only : undefined;
  const open = rejecting?.tests.filter(isOpen) ?? [];
  const { requestIdFor, ...ticks } = useTestTicks(open, atTap?.tests.filter(isOpen) ?? []);
  const { chosen } = ticks;
  const leavesSome = chosen.length < open.length;
  const isPartial = rejecting && chosen.length > 0 && (leavesSome || keepsResults(rejecting));
  const give = (why: GivenReason, id: string) =>
    moveSamples(
      { move, ...why, ...(leavesSome && { testCodes: chosen }) },
      rejecting ? requestIdFor(id) : id
    ).then(onMoved);

  const { verb } = MOVES[move];
  return (
    <ReasonSheet
      takesNote
      title={verb}
      subtitle={only ? dotted(only.code, only.patientName) : countOf(movable.length, 'sample')}
      verb={isPartial ? `${verb} ${countOf(chosen.length, 'test')}` : verb}
      danger={move === 'reject'}
      reasons={Object.keys(REASONS[move])}
      onGiven={give}
      onClose={onClose}
    >
      {(!only || only.status !== atTap?.status) && <Affected samples={samples} move={move} />}
      {(open.length > 1 || leavesSome) && (
        <Field label="Which tubes or tests?">
          <TestTicks {...ticks} />
        </Field>
      )}
      {rejecting &&
        rejectionNotes(rejecting, chosen).map(note => (
          <Text key={note} variant="caption" color="ink">
            {note}
          </Text>
        ))}
    </ReasonSheet>
  );
}
