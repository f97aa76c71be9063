import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Figures } from '@/lib/month/figures';
import { describeTimes, TIMES, type TimeName } from '@/lib/month/words';

import type { OpenFigure } from './links';

export function TimesCard({
  name,
  figures,
  open,
}: {
  name: TimeName;
  figures: Figures;
  open: OpenFigure;
}) {
  const { title, leadsTo: figure } = TIMES[name];
  const { times, note, any } = describeTimes(name, figures);
  return (
    <Card className="gap-1.5" onPress={any ? () => open({ figure }) : undefined}>
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {any && <Icon name="chevron-forward" color="muted" size={18} />}
      </View>
      {times.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          {times.map(({ label, value }) => (
            <View key={label} className="min-w-[45%] grow">
              <Text variant="heading">{value}</Text>
              <Text variant="caption">{label}</Text>
            </View>
          ))}
        </View>
      )}
      {note ? <Text variant="caption">{note}</Text> : null}
    </Card>
  );
}
