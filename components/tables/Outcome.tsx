import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Sheet } from '@/components/modals/Sheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Problem } from '@/lib/tables';
import { countOf } from '@/lib/text';
import type { Tone } from '@/lib/tone';

interface Props<Item> {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** In place of `detail`, once it is open. */
  subtitle?: string;
  /** A button for all the rows. */
  action?: ReactElement;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** One line of an import's preview. It opens the rows that it counts. */
export function Outcome<Item>({ items, renderItem, subtitle, action, ...row }: Props<Item>) {
  const [open, setOpen] = useState(false);
  const rows = useMemo(
    () => (open ? items.map((item, index) => ({ id: String(index), item })) : []),
    [open, items]
  );
  if (items.length === 0) return <ListRow {...row} tone="neutral" />;
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          fill
          title={row.title}
          subtitle={subtitle ?? row.detail}
          onClose={() => setOpen(false)}
          footer={
            action && (
              <ButtonRow>
                {action}
                <Button label="Done" className="grow" onPress={() => setOpen(false)} />
              </ButtonRow>
            )
          }
        >
          <View className="flex-1 border-t border-hairline bg-page">
            <List tabIndex={0} {...grouped(rows, ({ item }) => renderItem(item))} />
          </View>
        </Sheet>
      )}
    </>
  );
}

export const renderProblem = ({ row, message }: Problem) => (
  <ListRow title={row ? `Row ${row}` : 'This file'} detail={message} />
);

export function Problems({ problems }: { problems: Problem[] }) {
  if (problems.length === 0)
    return <ListRow icon="checkmark" tone="good" title="No problems found" />;
  return (
    <Outcome
      icon="alert-circle-outline"
      tone="bad"
      title={countOf(problems.length, 'problem')}
      detail="Left out until corrected"
      items={problems}
      renderItem={renderProblem}
    />
  );
}
