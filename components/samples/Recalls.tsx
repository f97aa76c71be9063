import { router } from 'expo-router';
import { View } from 'react-native';

import { ListRow, Rows } from '@/components/ui/ListRow';
import { TONE_BOX } from '@/components/ui/tones';
import { useOpenRecalls } from '@/hooks/samples/useMovedSamples';

/** Reports that left the app before their samples went to another account. No list has them. */
export function Recalls() {
  const { rows } = useOpenRecalls();
  if (rows.length === 0) return null;
  return (
    <View role="alert" className={`mb-3 rounded-2xl border px-3 py-2.5 ${TONE_BOX.bad}`}>
      <Rows>
        {rows.map(({ id, code, sampleId }) => (
          <ListRow
            key={id}
            icon="arrow-undo-circle"
            tone="bad"
            title={`Recall the report for ${code}`}
            detail="The sample belongs to another account"
            onPress={() => router.push(`/sample/${sampleId}`)}
          />
        ))}
      </Rows>
    </View>
  );
}
