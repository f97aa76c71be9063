import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { useLabNotice } from '@/hooks/laboratory/useLabNotice';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

/** The laboratory's notice to all clients. It carries its date, since its words may say "today". */
export function LabNotice() {
  const { notice } = useLabNotice();
  const now = useNow();
  useAnnounce(notice?.text ?? '');
  if (!notice) return null;
  return (
    <View className={`mb-3 flex-row gap-2.5 rounded-2xl border px-3.5 py-2.5 ${TONE_BOX.info}`}>
      <Icon name="megaphone" color="info" size={18} />
      <View className="flex-1">
        <Text variant="label" color="info">
          {dotted('From the laboratory', formatMoment(notice.updatedAt, now))}
        </Text>
        <Text>{notice.text}</Text>
      </View>
    </View>
  );
}
