import { memo } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { StatusChip } from '@/components/samples/StatusChip';
import { Text } from '@/components/ui/Text';
import type { LiveList } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

import { BoxTools } from './BoxTools';
import { CodeRow } from './CodeRow';
import { EMPTY_QUEUES } from './DeskTabs';

const HandledRow = memo(function HandledRow({ sample }: { sample: Sample }) {
  return (
    <CodeRow
      code={sample.code}
      chip={<StatusChip sample={sample} />}
      detail={dotted(sample.patientName, formatWhen(sample.updatedAt, useNow()))}
      sampleId={sample.id}
    />
  );
});

/** The Desk before anything is typed: the tools for a whole box, and the latest changes. */
export function DeskHome({ list }: { list: LiveList<Sample> }) {
  return (
    <GroupedList
      list={list}
      renderRow={sample => <HandledRow sample={sample} />}
      empty={EMPTY_QUEUES.justHandled}
      ListHeaderComponent={
        <>
          <BoxTools />
          {list.rows.length > 0 && (
            <Text variant="heading" role="heading" className="mb-3">
              Just handled
            </Text>
          )}
        </>
      }
    />
  );
}
