import { xor } from 'es-toolkit/array/xor';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TubeIcon } from '@/components/menu/TubeIcon';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Rows } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useAnnounce } from '@/hooks/useAnnounce';
import { tubeOfTest } from '@/lib/menu/tube';
import { planOf, type Choice } from '@/lib/reports/choice';
import { partName } from '@/lib/reports/part-names';
import { codesOf, testsLeft, type OrderedTest } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

const SO_FAR: Partial<Record<OrderedTest['state'], string>> = {
  preliminary: 'Preliminary out',
  ready: 'Already reported',
  withdrawn: 'Withdrawn',
};

export const UNCHANGED = [
  { value: true, label: 'Unchanged' },
  { value: false, label: 'Corrected' },
];

function TestTick({
  test,
  ticked,
  onPress,
}: {
  test: OrderedTest;
  ticked: boolean;
  onPress(): void;
}) {
  const { cap, name } = tubeOfTest(test);
  const detail = dotted(name, SO_FAR[test.state]);
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <TubeIcon cap={cap} />
      <View className="flex-1">
        <Text variant="strong">{test.name}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Icon name={ticked ? 'checkbox' : 'square-outline'} size={24} />
    </Pressable>
  );
}

interface Props {
  sample: Sample;
  choice: Choice;
  /** Why the agent is asked, unless they came here by themselves. */
  question: string | null;
  onChange(choice: Choice): void;
}

/** Which tests a PDF covers, whether it is preliminary, and what it does to the earlier ones. */
export function TestChoices({ sample, choice, question, onChange }: Props) {
  const { again, overlapped, asksUnchanged, overlap } = planOf(sample, choice);
  // Whatever else changes, the agent has not yet agreed to what it does to an earlier PDF.
  const change = (fields: Partial<Choice>) => onChange({ ...choice, overlap: null, ...fields });
  const others = partName(sample, {
    testCodes: overlapped.flatMap(it => it.testCodes).filter(it => !choice.testCodes.includes(it)),
  });
  useAnnounce(question ?? '');
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="heading" role="heading">
          What does this PDF cover?
        </Text>
        {question ? <Text color="warning">{question}</Text> : null}
      </View>
      <Rows>
        {testsLeft(sample).map(test => (
          <TestTick
            key={test.code}
            test={test}
            ticked={choice.testCodes.includes(test.code)}
            onPress={() => change({ testCodes: xor(choice.testCodes, [test.code]) })}
          />
        ))}
        {asksUnchanged && (
          <Field
            className="py-3"
            label={`${partName(sample, { testCodes: codesOf(again) })}: unchanged or corrected?`}
          >
            <Segmented
              label="The results that were already reported"
              options={UNCHANGED}
              value={choice.unchanged}
              onChange={unchanged => change({ unchanged })}
            />
          </Field>
        )}
        {overlap && (
          <SwitchRow
            label={overlap === 'keep' ? 'Keep the earlier PDF too' : 'Withdraw the earlier PDF'}
            detail={
              overlap === 'keep'
                ? `It also holds ${others}, so the client will have both.`
                : `It holds the wrong result. ${others} must then be published again.`
            }
            on={choice.overlap === overlap}
            onChange={on => change({ overlap: on ? overlap : null })}
          />
        )}
        <SwitchRow
          label="Preliminary"
          detail="The final report is still to come"
          on={choice.preliminary}
          onChange={preliminary => change({ preliminary })}
        />
      </Rows>
    </Card>
  );
}
