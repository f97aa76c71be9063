import { useState } from 'react';
import { View } from 'react-native';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Sheet } from '@/components/modals/Sheet';
import { openAccount } from '@/components/people/links';
import { EventStep } from '@/components/samples/EventStep';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ErrorState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/people/usePeople';
import { useAllEvents } from '@/hooks/samples/useAllEvents';
import { useFormerAccounts } from '@/hooks/samples/useMovedSamples';
import { useNow } from '@/hooks/useNow';
import { recalledHandover, type MovedSample } from '@/lib/samples/moved-sample';
import type { Sample } from '@/lib/samples/sample';
import { TIMELINE_LENGTH } from '@/lib/samples/sample-event';
import { whatLeft } from '@/lib/samples/words/report-lines';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

const RECALLS = {
  open: { label: 'Recall open', tone: 'bad', icon: 'arrow-undo-circle' },
  closed: { label: 'Recall dealt with', tone: 'good', icon: 'checkmark-circle' },
} as const;

const useAccountName = (id: string) => useAccount(id).row?.name ?? 'Another account';

function FormerAccount({ moved }: { moved: MovedSample }) {
  const { clientAccountId, recall, movedAt, updatedAt } = moved;
  const handover = recalledHandover(moved);
  return (
    <ListRow
      icon="swap-horizontal"
      tone="neutral"
      title={useAccountName(clientAccountId)}
      detail={dotted(
        `Had it until ${formatWhen(movedAt ?? updatedAt, useNow())}`,
        handover && whatLeft(handover)
      )}
      chip={recall && <Chip {...RECALLS[recall]} />}
      onPress={() => openAccount(clientAccountId)}
    />
  );
}

function AccountHeading({ id, first }: { id: string; first: boolean }) {
  return (
    <Text variant="heading" role="heading" className={first ? 'mb-3' : 'mb-3 mt-5'}>
      {useAccountName(id)}
    </Text>
  );
}

function RecordSheet({ sample, onClose }: { sample: Sample; onClose(): void }) {
  const { events, loading, error, retry } = useAllEvents(sample.id);
  const accounts = events.map(event => event.formerAccountId ?? sample.clientAccountId);
  return (
    <Sheet title="Whole record" subtitle={sample.code} onClose={onClose}>
      {loading && <RowsSkeleton bare icons rows={3} />}
      {error && <ErrorState error={error} onRetry={retry} />}
      <View>
        {events.map((event, n) => (
          <View key={event.id}>
            {accounts[n] !== accounts[n - 1] && (
              <AccountHeading id={accounts[n] ?? ''} first={n === 0} />
            )}
            <EventStep sample={sample} event={event} last={accounts[n] !== accounts[n + 1]} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** For staff, where the timeline is not all: the sample was moved, or has too many events. */
export function WholeRecord({ sample }: { sample: Sample }) {
  const isPartial = sample.transferred || sample.timeline.length >= TIMELINE_LENGTH;
  return isPartial && <History sample={sample} />;
}

function History({ sample }: { sample: Sample }) {
  const [open, setOpen] = useState(false);
  return (
    <Card title="History">
      <Rows>
        {useFormerAccounts(sample.id).map(moved => (
          <FormerAccount key={moved.id} moved={moved} />
        ))}
        <ListRow
          icon="list-outline"
          title="Whole record"
          detail="With all that the timeline leaves out"
          onPress={() => setOpen(true)}
        />
      </Rows>
      {open && <RecordSheet sample={sample} onClose={() => setOpen(false)} />}
    </Card>
  );
}
