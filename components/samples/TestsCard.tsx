import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { SampleWords } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';

import { ToneText } from './ToneText';

type Test = SampleWords['tests'][number];

function TestRow({ test, first, action }: { test: Test; first: boolean; action: ReactNode }) {
  const stacked = useLargeText();
  return (
    <View
      testID="test-row"
      className={`flex-row items-center gap-3 border-hairline py-2 ${first ? '' : 'border-t'}`}
    >
      <TubeIcon cap={test.cap} />
      <View className={`flex-1 gap-2 ${stacked ? '' : 'flex-row items-center'}`}>
        <View className={stacked ? '' : 'flex-1'}>
          <Text variant="strong">{test.name}</Text>
          <ToneText line={test.line} />
          <Text variant="caption">{test.notes}</Text>
        </View>
        {action}
      </View>
    </View>
  );
}

interface Props {
  sample: Sample;
  words: SampleWords;
  onRedraw?(): void;
  /** Rows at the card's foot, each with its own hairline above. */
  children?: ReactNode;
}

/** Each test with its tube and where it stands. */
export function TestsCard({ sample, words, onRedraw, children }: Props) {
  // One new draw serves every rejected test, so several share one button.
  const { tests, redraw } = words;

  function actionFor({ code, name, viewable }: Test) {
    const button = (label: string, onPress: () => void) => (
      <Button
        small
        variant="secondary"
        label={label}
        spoken={`${label} ${name}`}
        onPress={onPress}
      />
    );
    const params = { id: sample.id, test: code };
    if (viewable) return button('View', () => router.push({ pathname: '/report/[id]', params }));
    return (
      onRedraw && redraw.length === 1 && redraw[0]?.code === code && button('Redraw', onRedraw)
    );
  }

  return (
    <Card>
      <View className="-my-2">
        {tests.map((test, n) => (
          <TestRow key={test.code} test={test} first={n === 0} action={actionFor(test)} />
        ))}
        {onRedraw && redraw.length > 1 && (
          <Button
            small
            variant="secondary"
            icon="repeat"
            label={`Redraw ${redraw.length} tests`}
            className="mb-2 mt-1"
            onPress={onRedraw}
          />
        )}
        {children}
      </View>
    </Card>
  );
}
