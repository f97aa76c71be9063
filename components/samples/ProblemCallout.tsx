import { groupBy } from 'es-toolkit/array/groupBy';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import { isVoided, namesOf, testsToRedraw, type OrderedTest } from '@/lib/samples/ordered-test';
import { adviceFor } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { inBrief } from '@/lib/samples/words/line';
import { openRejections } from '@/lib/samples/words/standing';

import { DealtWithButton } from './DealtWithButton';
import { ReportCallout } from './ReportCallout';

/** What the laboratory is waiting for, and how to answer. */
function HoldCallout({ sample }: { sample: Sample }) {
  const { status, statusReason, statusNote, holdAnswered } = sample;
  const isStaff = useIsStaff();
  if (status !== 'on_hold') return null;
  const [forStaff, forClient] = holdAnswered
    ? [
        'The client has answered in chat. Read it, then release the hold or ask again.',
        'It stays on hold until the laboratory has checked your answer.',
      ]
    : ['Release the hold once the client has answered.', adviceFor('hold', statusReason)];
  return (
    <Callout
      tone={holdAnswered ? 'info' : 'warning'}
      icon="pause-circle"
      title={statusReason ?? 'On hold'}
    >
      {statusNote ? <Text>{statusNote}</Text> : null}
      <Text color="muted">{isStaff ? forStaff : forClient}</Text>
    </Callout>
  );
}

/** Tests that were rejected on the same grounds. */
function Grounds(props: { tests: OrderedTest[]; named: boolean; advised: boolean }) {
  const { reason = null, note } = props.tests[0] ?? {};
  return (
    <View className="gap-0.5">
      {props.named && <Text variant="caption">{namesOf(props.tests)}</Text>}
      <Text variant="strong">{reason}</Text>
      {note ? <Text>{note}</Text> : null}
      {props.advised && <Text color="muted">{adviceFor('reject', reason)}</Text>}
    </View>
  );
}

/** Why tests were rejected and how to draw them better, until they have been drawn again. */
export function RejectionCallout({ sample }: { sample: Sample }) {
  const { resolved } = sample;
  const tests = resolved ? testsToRedraw(sample) : openRejections(sample);
  if (tests.length === 0) return null;
  const groups = Object.entries(groupBy(tests, test => `${test.reason} ${test.note}`));
  const what = tests.length === sample.tests.length ? 'it' : inBrief(tests);
  return (
    <Callout
      tone={resolved ? 'neutral' : 'bad'}
      title={resolved ? 'This rejection is dealt with' : `Why the lab rejected ${what}`}
    >
      {groups.map(([key, group]) => (
        <Grounds key={key} tests={group} named={groups.length > 1} advised={!resolved} />
      ))}
      <DealtWithButton sample={sample} done={resolved} />
    </Callout>
  );
}

/** What has stopped a sample or is wrong with its report, if anything, and what to do next. */
export function ProblemCallout({ sample }: { sample: Sample }) {
  return (
    <>
      <HoldCallout sample={sample} />
      <ReportCallout sample={sample} />
      {(sample.status === 'rejected' || isVoided(sample)) && <RejectionCallout sample={sample} />}
    </>
  );
}
