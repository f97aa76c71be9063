import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { StatusChip } from '@/components/samples/StatusChip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThreadSample } from '@/hooks/chat/useThreadSamples';

function Facts({ code, found }: { code: string; found: ReturnType<typeof useThreadSample> }) {
  const { sample, settled } = found;
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-2">
      <View className="shrink">
        <Text variant="label" color="action">
          {code}
        </Text>
        <Text variant={sample ? 'strong' : 'body'} color={sample ? 'ink' : 'muted'}>
          {sample?.patientName ?? (settled ? 'Not a sample of this account' : 'Sample')}
        </Text>
      </View>
      {sample && <StatusChip status={sample.status} />}
    </View>
  );
}

/** A message's sample, with its live status. */
export function SampleLink({ code, onLongPress }: { code: string; onLongPress(): void }) {
  const found = useThreadSample(code);
  return (
    <Pressable
      role="button"
      disabled={!found.sample}
      onPress={() => router.push(`/sample/${found.sample?.id}`)}
      onLongPress={onLongPress}
      className="flex-row rounded-xl border border-hairline bg-surface px-2.5 active:opacity-70"
    >
      <Facts code={code} found={found} />
    </Pressable>
  );
}

/** The sample that the next message will carry. */
export function AttachedSample({ code, onRemove }: { code: string; onRemove(): void }) {
  return (
    <View className="flex-row items-center rounded-xl border border-edge bg-page pl-3">
      <Facts code={code} found={useThreadSample(code)} />
      <IconButton icon="close" label="Remove the sample" variant="bare" onPress={onRemove} />
    </View>
  );
}
