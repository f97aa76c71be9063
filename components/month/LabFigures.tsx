import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Figures, Ranked } from '@/lib/month/figures';
import { outOf, reportsOf } from '@/lib/month/words';

import { FigureRows } from './FigureRow';
import type { OpenFigure } from './links';
import { TimesCard } from './TimesCard';

interface RankingProps {
  title: string;
  none: string;
  rows: Ranked[];
  noun: string;
  onPick(row: Ranked): void;
}

function Ranking({ title, none, rows, noun, onPick }: RankingProps) {
  return (
    <Card title={title}>
      {rows.length === 0 ? (
        <Text variant="caption" className="-mt-1.5">
          {none}
        </Text>
      ) : (
        <Rows>
          {rows.map(row => (
            <ListRow
              key={row.id}
              title={row.name}
              detail={outOf(row.count, row.of, noun)}
              onPress={() => onPick(row)}
            />
          ))}
        </Rows>
      )}
    </Card>
  );
}

/** What only staff see of a month. */
export function LabFigures({ figures, open }: { figures: Figures; open: OpenFigure }) {
  return (
    <>
      {figures.clientAccountId === null && (
        <Ranking
          title="Clients with the most rejections"
          none="No client had a rejection."
          rows={figures.mostRejected}
          noun="sample"
          onPick={({ id }) => open({ figure: 'rejected', client: id })}
        />
      )}
      <Ranking
        title="Tests most often late"
        none="No test was reported late."
        rows={figures.mostLate}
        noun="report"
        onPick={({ id, name }) => open({ figure: 'late', detail: id, name })}
      />
      <TimesCard name="toLab" figures={figures} open={open} />
      <TimesCard name="toAcknowledge" figures={figures} open={open} />
      <Card title="Reports put right">
        <FigureRows rows={reportsOf(figures)} open={open} />
      </Card>
    </>
  );
}
