import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { StatusChip } from '@/components/samples/StatusChip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThreadSample } from '@/hooks/chat/useThreadSamples';

interface CodeAndPatientProps extends ReturnType<typeof useThreadSample> {
  code: string;
  capped?: boolean;
}

function CodeAndPatient({ code, sample, settled, capped }: CodeAndPatientProps) {
  return (
    <View className="shrink">
      <Text capped={capped} variant="label" color="action">
        {code}
      </Text>
      <Text capped={capped} variant="strong" color={sample ? 'ink' : 'muted'}>
        {sample?.patientName ?? (settled ? 'Not a sample of this account' : 'Sample')}
      </Text>
    </View>
  );
}

/** A message's sample, with its live status. */
export function SampleLink({ code, onLongPress }: { code: string; onLongPress(): void }) {
  const { sample, settled } = useThreadSample(code);
  return (
    <Pressable
      role="button"
      disabled={!sample}
      onPress={() => router.push(`/sample/${sample?.id}`)}
      onLongPress={onLongPress}
      className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 rounded-xl border border-edge bg-surface px-2.5 py-2 active:opacity-70"
    >
      <CodeAndPatient code={code} sample={sample} settled={settled} />
      {sample && <StatusChip sample={sample} />}
    </Pressable>
  );
}

/** The sample that the next message will carry. */
export function AttachedSample({ code, onRemove }: { code: string; onRemove(): void }) {
  return (
    <View className="flex-row items-center justify-between rounded-xl border border-edge bg-page py-1 pl-3">
      <CodeAndPatient code={code} {...useThreadSample(code)} capped />
      <IconButton icon="close" label="Remove the sample" variant="bare" onPress={onRemove} />
    </View>
  );
}
