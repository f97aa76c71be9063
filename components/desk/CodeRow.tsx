import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Beside } from '@/components/ui/Beside';
import { Text } from '@/components/ui/Text';

interface Props {
  code: string;
  chip: ReactNode;
  detail: string;
  /** The sample that a tap opens. */
  sampleId?: string;
}

const ROW = 'min-h-11 justify-center py-2';

/** A sample in brief, by its code. */
export function CodeRow({ code, chip, detail, sampleId }: Props) {
  const content = (
    <Beside aside={chip}>
      <Text variant="strong" color={sampleId ? 'action' : 'ink'}>
        {code}
      </Text>
      <Text variant="caption">{detail}</Text>
    </Beside>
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
