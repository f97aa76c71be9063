import { View } from 'react-native';

import { PROBLEM_LOOK } from '@/components/desk/ProblemButtons';
import { Field } from '@/components/form/Field';
import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { TestTicks } from '@/components/samples/TestTicks';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useScanActions } from '@/hooks/bookings/boxes/useScanActions';
import { useTestTicks } from '@/hooks/desk/useTestTicks';
import { testsOn } from '@/lib/bookings/boxes/answer';
import { tubeOfScan, type Outcome, type Scan } from '@/lib/bookings/boxes/scan-list';
import type { GivenReason } from '@/lib/reason-form';
import { MOVES } from '@/lib/samples/moves';
import { REASONS, type ProblemMove } from '@/lib/samples/reasons';
import { countOf, dotted } from '@/lib/text';

/** Fixed at the tap, since the camera may read another tube behind the sheet. */
export interface AskedProblem {
  scan: Scan;
  move: ProblemMove;
}

const IN_HAND: Outcome[] = ['checking', 'failed', 'received', 'already', 'part_rejected'];
const BUTTONS = [
  { move: 'hold', label: 'Hold', after: IN_HAND },
  { move: 'reject', label: 'Reject', after: [...IN_HAND, 'on_hold'] },
] as const;

export function ScanProblemButtons({ scan, onAsk }: { scan: Scan; onAsk(it: AskedProblem): void }) {
  const buttons = BUTTONS.filter(({ after }) => after.includes(scan.answer.outcome));
  if (buttons.length === 0 || scan.problem) return null;
  return (
    <View className="pb-1.5 pt-0.5">
      <ButtonRow>
        {buttons.map(({ move, label }) => (
          <Button
            key={move}
            small
            label={label}
            {...PROBLEM_LOOK[move]}
            className="grow"
            onPress={() => onAsk({ scan, move })}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

/** The hold or rejection is kept with its scan and sent with it, so it needs no network. */
export function ScanProblemSheet({ scan, move, onClose }: AskedProblem & { onClose(): void }) {
  const { report } = useScanActions(scan);
  const tube = tubeOfScan(scan);
  const tests = tube && move === 'reject' ? testsOn(tube) : [];
  const { requestIdFor, ...ticks } = useTestTicks(tests, tests);
  const { chosen } = ticks;
  const { verb } = MOVES[move];

  async function give(why: GivenReason, id: string) {
    const which =
      tests.length > 0
        ? { requestId: requestIdFor(id), testCodes: chosen }
        : { requestId: id, testCodes: null };
    report({ move, ...why, ...which }, tube);
  }

  const isPartial = chosen.length > 0 && chosen.length < tests.length;
  return (
    <ReasonSheet
      takesNote
      title={verb}
      subtitle={dotted(tube?.code ?? scan.id, tube?.patientName)}
      verb={isPartial ? `${verb} ${countOf(chosen.length, 'test')}` : verb}
      danger={move === 'reject'}
      reasons={Object.keys(REASONS[move])}
      onGiven={give}
      onClose={onClose}
    >
      {tests.length > 1 && (
        <Field label="Which tubes or tests?">
          <TestTicks {...ticks} />
        </Field>
      )}
    </ReasonSheet>
  );
}
