import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { SampleFilter } from '@/lib/samples/filter';

import { openMonth } from './links';

export function MonthLink() {
  return (
    <ListRow
      icon="bar-chart-outline"
      title="The month"
      detail="Figures, rejections and statements"
      onPress={() => openMonth()}
    />
  );
}

/** Above a list that is narrowed to some days. A statement cannot be narrowed to a doctor or a ward. */
export function StatementLink({
  filter: { from, to = from, doctor, ward },
  client,
}: {
  filter: SampleFilter;
  client?: string;
}) {
  if (!from || doctor || ward) return null;
  return (
    <Button
      small
      variant="quiet"
      icon="document-text-outline"
      label="Statement for these days"
      className="-ml-3.5 -mt-2 self-start"
      onPress={() => openMonth({ client, from, to })}
    />
  );
}
