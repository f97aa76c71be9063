import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ReportPart } from '@/lib/samples/report-part';

/** Why this version replaced the one before, as a strip above the PDF. Nothing for a first one. */
export function CorrectionNote({ part }: { part: ReportPart }) {
  if (!part.correctedReason) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 border-b border-hairline bg-surface px-4 py-2">
      <Icon name="refresh-circle" color="warning" size={18} />
      <Text capped variant="caption" color="ink" className="shrink">
        <Text capped variant="label">
          Corrected:
        </Text>{' '}
        {part.correctedReason}
      </Text>
    </View>
  );
}
