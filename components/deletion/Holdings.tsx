import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { useHoldings } from '@/hooks/deletion/useDeletionRequests';
import { queryState } from '@/hooks/query-state';
import { whatGoes, whatStays, type Holding } from '@/lib/deletion/describe';
import type { Holdings } from '@/lib/schemas/deletion-request';
import type { Tone } from '@/lib/tone';

const ICONS: Record<Holding['kind'], IconName> = {
  profile: 'person-outline',
  files: 'images-outline',
  notifications: 'notifications-outline',
  samples: 'flask-outline',
  messages: 'chatbubbles-outline',
  quotes: 'receipt-outline',
};

function Group({ title, tone, rows }: { title: string; tone: Tone; rows: Holding[] }) {
  return (
    <Card title={title}>
      <Rows>
        {rows.map(({ kind, ...words }) => (
          <ListRow key={kind} icon={ICONS[kind]} tone={tone} {...words} />
        ))}
      </Rows>
    </Card>
  );
}

export function HoldingCards({ holdings, done }: { holdings: Holdings; done?: boolean }) {
  return (
    <>
      <Group title={done ? 'Removed' : 'Will be removed'} tone="bad" rows={whatGoes(holdings)} />
      <Group title={done ? 'Kept' : 'Will be kept'} tone="info" rows={whatStays(holdings)} />
    </>
  );
}

/** What a deletion would do to this user's data as it is now. */
export function CurrentHoldings({ userId }: { userId: string }) {
  const holdings = useHoldings(userId);
  const { error, retry } = queryState(holdings);
  if (holdings.data) return <HoldingCards holdings={holdings.data} />;
  return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton cards={2} lines={6} />;
}
