import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface Props {
  code: string;
  chip: ReactNode;
  detail: string;
  /** The sample that a tap opens. */
  sampleId?: string;
}

const ROW = 'min-h-11 justify-center gap-0.5 py-1.5';

/** A sample in brief. Where the code and the chip do not fit side by side, the chip gives way. */
export function CodeRow({ code, chip, detail, sampleId }: Props) {
  const content = (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Text variant="strong" color={sampleId ? 'action' : 'ink'} className="max-w-full grow">
          {code}
        </Text>
        {chip}
      </View>
      <Text variant="caption">{detail}</Text>
    </>
  );
  if (!sampleId) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/sample/${sampleId}`)}
      className={`${ROW} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
