import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { LiveList } from '@/hooks/useLive';
import type { Selection } from '@/hooks/useSelection';
import type { Sample } from '@/lib/samples/sample';
import { MAX_REPORTS_AT_ONCE } from '@/services/reports/handover';

/** Says "all" only where that is so. A longer list is taken a batch at a time. */
export function SelectAll({
  list,
  selection,
}: {
  list: LiveList<Sample>;
  selection: Selection<Sample>;
}) {
  const [taken, setTaken] = useState<string[]>([]);
  const { chosen, qualifies } = selection;
  const room = Math.max(0, MAX_REPORTS_AT_ONCE - chosen.length);
  const unticked = list.rows.filter(row => qualifies(row) && !chosen.some(it => it.id === row.id));
  const untaken = unticked.filter(row => !taken.includes(row.id));
  const allFit = list.complete && unticked.length <= room;
  const goesOn =
    !allFit && untaken.length > 0 && (untaken.length < unticked.length || chosen.length > 0);
  const batch = (goesOn ? untaken : unticked).slice(0, room);

  // While the list loads, its place is kept.
  if (list.rows.length + chosen.length === 0 && !list.loading) return null;

  function select() {
    selection.add(batch);
    setTaken([...(goesOn ? taken : []), ...batch.map(row => row.id)]);
    list.loadMore();
  }

  return (
    <View className="min-h-12 flex-row flex-wrap px-1">
      {batch.length > 0 && (
        <Button
          label={
            allFit
              ? 'Select all'
              : `Select the ${goesOn ? 'next' : 'first'} ${batch.length > 1 ? batch.length : 'one'}`
          }
          variant="quiet"
          onPress={select}
        />
      )}
      {chosen.length > 0 && (
        <Button label="Select none" variant="quiet" className="ml-auto" onPress={selection.clear} />
      )}
    </View>
  );
}
