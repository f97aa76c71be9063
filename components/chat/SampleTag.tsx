import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { StatusChip } from '@/components/samples/StatusChip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThreadSample } from '@/hooks/chat/useThreadSamples';
import type { SampleMention } from '@/lib/chat/message';

interface CodeAndPatientProps extends ReturnType<typeof useThreadSample> {
  /** The code that the message's words may use. */
  sentAs?: string | null;
  capped?: boolean;
}

function CodeAndPatient({ code, sample, gone, sentAs, capped }: CodeAndPatientProps) {
  return (
    <View className="shrink">
      <Text capped={capped} variant="label" color="action">
        {code}
        {sentAs && sentAs !== code ? <Text variant="caption"> (was {sentAs})</Text> : null}
      </Text>
      <Text capped={capped} variant="strong" color={sample ? 'ink' : 'muted'}>
        {sample?.patientName ?? (gone ? 'Not a sample of this account' : 'Sample')}
      </Text>
    </View>
  );
}

/** A message's sample, with its live status. */
export function SampleLink({ about, onLongPress }: { about: SampleMention; onLongPress(): void }) {
  const found = useThreadSample(about);
  const { sample } = found;
  return (
    <Pressable
      role="button"
      disabled={!sample}
      onPress={() => router.push(`/sample/${sample?.id}`)}
      onLongPress={onLongPress}
      className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 rounded-xl border border-edge bg-surface px-2.5 py-2 active:opacity-70"
    >
      <CodeAndPatient {...found} sentAs={about.sampleCode} />
      {sample && <StatusChip sample={sample} />}
    </Pressable>
  );
}

/** Only the code, for a line of text. */
export const SampleCode = ({ about }: { about: SampleMention }) => useThreadSample(about).code;

/** The sample that the next message will carry. */
export function AttachedSample({ about, onRemove }: { about: SampleMention; onRemove(): void }) {
  return (
    <View className="flex-row items-center justify-between rounded-xl border border-edge bg-page py-1 pl-3">
      <CodeAndPatient {...useThreadSample(about)} capped />
      <IconButton icon="close" label="Remove the sample" variant="bare" onPress={onRemove} />
    </View>
  );
}
