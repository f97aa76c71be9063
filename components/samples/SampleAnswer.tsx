import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import type { SampleWords } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';
import type { ProgressStep } from '@/lib/samples/words/steps';

export function Stage({ label, detail, done }: ProgressStep) {
  return (
    <View accessible className="flex-1">
      <View className="mb-1.5 h-1.5 overflow-hidden rounded-full bg-on-deep/30">
        <View className="h-full rounded-full bg-on-deep" style={{ width: `${done * 100}%` }} />
      </View>
      <Text capped variant="label" color="on-deep">
        {label}
      </Text>
      <Text capped variant="caption" color="on-deep">
        {detail}
      </Text>
    </View>
  );
}

/** When the report comes, or what is wrong, and how far the sample has got. */
export function SampleAnswer({ sample, words }: { sample: Sample; words: SampleWords }) {
  const { answer, steps, partToSend } = words;
  const isStaff = useIsStaff();
  return (
    <Headline silent {...answer}>
      {steps.length > 0 && (
        <>
          <View className="flex-row gap-1">
            {steps.map(step => (
              <Stage key={step.label} {...step} />
            ))}
          </View>
          {partToSend && !isStaff && (
            <Button
              label="Send what is ready"
              icon="paper-plane"
              variant="secondary"
              onPress={() => router.push(`/report/${sample.id}`)}
            />
          )}
        </>
      )}
    </Headline>
  );
}
