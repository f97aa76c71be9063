import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Bone, EmptyState, ErrorState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { useFigures } from '@/hooks/month/useFigures';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { monthName } from '@/lib/month/calendar';
import { isEmpty, isRunning, testsOf } from '@/lib/month/words';
import { formatWhen, MINUTE } from '@/lib/time';

import { DaysChart, TrendChart } from './Charts';
import { Definitions } from './Definitions';
import { FigureRows } from './FigureRow';
import { Headlines } from './Headlines';
import { LabFigures } from './LabFigures';
import { openSamplesBehind, type OpenFigure } from './links';
import { Rejections } from './Rejections';
import { TimesCard } from './TimesCard';

function MonthSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <View className="flex-row gap-2">
        {[1, 2, 3].map(tile => (
          <Card key={tile} className="flex-1 gap-2">
            <Bone className="h-3 w-2/3" />
            <Bone className="h-5 w-4/5" />
            <Bone className="h-3" />
          </Card>
        ))}
      </View>
      {['h-28', 'h-9', 'h-20'].map(height => (
        <Card key={height}>
          <Bone className="h-4 w-2/5" />
          <View className={`rounded-xl bg-well ${height}`} />
        </Card>
      ))}
    </View>
  );
}

interface Props {
  state: ReturnType<typeof useFigures>;
  onMonth(month: string): void;
}

interface SectionsProps extends Pick<Props, 'onMonth'> {
  figures: NonNullable<Props['state']['figures']>;
}

/** They are too many to draw again at each minute, or when a sheet opens over them. */
const Sections = memo(function Sections({ figures, onMonth }: SectionsProps) {
  const forLab = useIsStaff();
  const { month, clientAccountId, earlier } = figures;
  const client = (forLab && clientAccountId) || undefined;
  const open: OpenFigure = link => openSamplesBehind({ month, client, ...link });
  return (
    <>
      {isEmpty(figures) ? (
        <EmptyState
          icon="bar-chart-outline"
          title={`No samples in ${monthName(month)}${isRunning(figures) ? ' yet' : ''}`}
          message="A sample counts once the laboratory registers it. The arrows lead to other months."
        />
      ) : (
        <>
          <Headlines figures={figures} open={open} />
          <DaysChart figures={figures} open={open} />
          <TimesCard name="toReport" figures={figures} open={open} />
          <Rejections figures={figures} open={open} />
          <Card title="What was ordered">
            <FigureRows rows={testsOf(figures)} open={open} />
          </Card>
          {forLab && <LabFigures figures={figures} open={open} />}
        </>
      )}
      {earlier.some(it => it.samples > 0) && <TrendChart figures={figures} onMonth={onMonth} />}
      {!isEmpty(figures) && <Definitions />}
    </>
  );
});

export function MonthFigures({ state: { figures, updating, error, retry }, onMonth }: Props) {
  const offline = useOffline();
  const now = useNow();
  if (!figures) return error ? <ErrorState error={error} onRetry={retry} /> : <MonthSkeleton />;

  const { asOf } = figures;
  const age = `These figures are from ${formatWhen(asOf, now)}`;
  return (
    <>
      {error && !offline ? (
        <Callout tone="warning" title={age}>
          <Text>{error.message}</Text>
          <Button small label="Retry" variant="secondary" className="self-start" onPress={retry} />
        </Callout>
      ) : (
        (offline || now - asOf > 10 * MINUTE) && (
          <Text variant="caption">
            {age}.{updating && ' Updating…'}
          </Text>
        )
      )}
      <Sections figures={figures} onMonth={onMonth} />
    </>
  );
}
