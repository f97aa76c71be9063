import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { monthName } from '@/lib/month/calendar';
import type { Figures } from '@/lib/month/figures';
import {
  dayBars,
  TREND_NAMES,
  trendBars,
  TRENDS,
  twelveMonths,
  type Trend,
} from '@/lib/month/words';
import { dotted } from '@/lib/text';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { FigureRow } from './FigureRow';
import type { OpenFigure } from './links';

export function DaysChart({ figures, open }: { figures: Figures; open: OpenFigure }) {
  const title = 'Samples a day';
  const bars = dayBars(figures);
  const rows = (close: () => void) =>
    bars
      .filter(bar => bar.value !== null)
      .map(({ id, label, value, text }) => {
        const openDay = () => {
          close();
          open({ figure: 'day', detail: id });
        };
        return (
          <FigureRow key={id} label={label} value={text} onPress={value ? openDay : undefined} />
        );
      });
  return (
    <ChartCard title={title} rows={rows}>
      <BarChart title={title} bars={bars} />
    </ChartCard>
  );
}

export function TrendChart({
  figures,
  onMonth,
}: {
  figures: Figures;
  onMonth(month: string): void;
}) {
  const [trend, setTrend] = useState<Trend>('Samples');
  const rows = (close: () => void) =>
    twelveMonths(figures)
      .reverse()
      .map(it => (
        <ListRow
          key={it.month}
          title={monthName(it.month)}
          detail={
            it.samples > 0
              ? dotted(...TREND_NAMES.map(name => `${name}: ${TRENDS[name](it).text}`))
              : 'No samples'
          }
          onPress={() => {
            close();
            onMonth(it.month);
          }}
        />
      ));
  return (
    <ChartCard title="Twelve months" rows={rows}>
      <View
        role="radiogroup"
        aria-label="Figure to chart"
        className="-my-1 flex-row flex-wrap gap-x-1.5"
      >
        {TREND_NAMES.map(name => (
          <Pill
            key={name}
            role="radio"
            label={name}
            chosen={name === trend}
            onPress={() => setTrend(name)}
          />
        ))}
      </View>
      <BarChart endsNow title={`${trend}, month by month`} bars={trendBars(figures, trend)} />
    </ChartCard>
  );
}
