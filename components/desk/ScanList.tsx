import type { ReactElement } from 'react';
import { View } from 'react-native';

import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import type { ScanLog } from '@/hooks/desk/useScanLog';
import { useAnnounce } from '@/hooks/useAnnounce';
import type { Outcome, Pile } from '@/lib/desk/open-box';
import { dotted } from '@/lib/text';

import { ScanRow } from './ScanRow';

const HEADINGS: [Pile, string][] = [
  ['aside', 'To set aside'],
  ['unsent', 'Not answered yet'],
  ['inLab', 'In the lab'],
];

function Tally({ scans, piles, askAgain }: ScanLog) {
  const count = (outcome: Outcome) => scans.filter(it => it.answer.outcome === outcome).length;
  const [failed, unknown] = [count('failed'), count('unknown')];
  const inLab = `${piles.inLab.length} in the lab`;
  const aside = piles.aside.length > 0 && `${piles.aside.length} to set aside`;
  useAnnounce(dotted(inLab, aside, failed > 0 && `${failed} not sent`));
  return (
    <Card>
      <WithAside
        aside={
          aside && (
            <Text variant="label" color="warning">
              {aside}
            </Text>
          )
        }
      >
        <Text variant="display" capped>
          {inLab}
        </Text>
      </WithAside>
      {failed > 0 && (
        <Button
          label={`Retry ${failed} not sent`}
          icon="refresh"
          variant="caution"
          onPress={() => askAgain('failed')}
        />
      )}
      {/* For a box that was scanned before its manifest was added. */}
      {unknown > 2 && (
        <Button
          label={`Look up ${unknown} unknown again`}
          icon="refresh"
          variant="secondary"
          onPress={() => askAgain('unknown')}
        />
      )}
    </Card>
  );
}

/** The latest scan, the tally, and then the earlier scans with those that need attention first. */
export function ScanList({ log, empty }: { log: ScanLog; empty: ReactElement }) {
  const [latest] = log.scans;
  const items = HEADINGS.flatMap(([pile, title]) => {
    const earlier = log.piles[pile].filter(scan => scan !== latest);
    if (earlier.length === 0) return [];
    const { renderItem } = grouped(earlier, scan => <ScanRow scan={scan} />);
    const heading = () => (
      <Text variant="heading" role="heading" className="pb-2 pt-4">
        {title}
      </Text>
    );
    return [
      { id: pile, type: 'heading', draw: heading },
      ...earlier.map((item, index) => ({
        id: item.id,
        type: 'scan',
        draw: () => renderItem({ item, index }),
      })),
    ];
  });
  return (
    <List
      data={items}
      renderItem={({ item }) => item.draw()}
      getItemType={item => item.type}
      isHeading={item => item.type === 'heading'}
      // Each scan brings the list back to its answer.
      subject={latest?.id}
      ItemSeparatorComponent={null}
      tabIndex={0}
      ListHeaderComponent={
        latest ? (
          <View className="gap-3">
            <ScanRow latest scan={latest} />
            <Tally {...log} />
          </View>
        ) : log.loaded ? (
          empty
        ) : null
      }
    />
  );
}
