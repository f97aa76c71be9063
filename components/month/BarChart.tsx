import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { tallest, type Bar } from '@/lib/month/words';

interface Props {
  title: string;
  bars: Bar[];
  /** Draws the last bar strong and the others faint. */
  endsNow?: boolean;
}

/** Bars from zero. A bar is too thin to tap, so whoever shows this also offers them as a list. */
export function BarChart({ title, bars, endsNow }: Props) {
  const most = tallest(bars);
  const summary = most
    ? `The most was ${most.text}, for ${most.label}.`
    : 'There is nothing to show.';
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, as a bar chart. ${summary}`}
      className="gap-1.5"
    >
      <View className={`h-24 flex-row items-end ${bars.length > 12 ? 'gap-[3px]' : 'gap-2'}`}>
        {bars.map(({ id, value }, n) => {
          const isPast = endsNow && n < bars.length - 1;
          return (
            <View
              key={id}
              className={`min-h-0.5 flex-1 rounded ${!value ? 'bg-well' : isPast ? 'bg-field' : 'bg-action'}`}
              style={{ height: `${(100 * Number(value)) / (most?.value ?? 1)}%` }}
            />
          );
        })}
      </View>
      <View className="flex-row justify-between gap-2">
        {[bars[0]?.label, most && `Most: ${most.text}`, bars.at(-1)?.label].map((words, n) => (
          <Text key={n} capped variant="caption" className="shrink">
            {words}
          </Text>
        ))}
      </View>
    </View>
  );
}
