import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/money';

interface Heading {
  title: string;
  /** It is about something that has gone wrong. */
  warns?: boolean;
  note?: string | false;
  /** For rows of which one may be shown elsewhere. */
  uncounted?: boolean;
}

interface Item {
  id: string;
  type: string;
  draw(): ReactElement;
}

function SectionHeading({ title, warns, note, uncounted, count }: Heading & { count: number }) {
  return (
    <View className="gap-1 pb-2 pt-4">
      <View className="flex-row flex-wrap items-center gap-2.5">
        <Text variant="heading" role="heading" color={warns ? 'warning' : 'ink'}>
          {title}
        </Text>
        {!uncounted && (
          <Chip key={title} label={formatCount(count)} tone={warns ? 'warning' : 'info'} />
        )}
      </View>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

/** A counted heading over a card of rows, or nothing if there are none. */
export function section<Row extends { id: string }>(
  heading: Heading,
  rows: Row[],
  renderRow: (row: Row) => ReactNode
): Item[] {
  if (rows.length === 0) return [];
  const { title } = heading;
  const { renderItem } = grouped(rows, renderRow);
  return [
    { id: title, type: 'heading', draw: () => <SectionHeading {...heading} count={rows.length} /> },
    ...rows.map((item, index) => ({
      id: `${title} ${item.id}`,
      type: title,
      draw: () => renderItem({ item, index }),
    })),
  ];
}

interface Props {
  header: ReactElement | null;
  sections: Item[][];
  /** The list returns to its top when this changes. */
  subject?: unknown;
}

export function Sections({ header, sections, subject }: Props) {
  return (
    <List
      data={sections.flat()}
      renderItem={({ item }) => item.draw()}
      getItemType={item => item.type}
      isHeading={item => item.type === 'heading'}
      subject={subject}
      ItemSeparatorComponent={null}
      tabIndex={0}
      ListHeaderComponent={header}
    />
  );
}
