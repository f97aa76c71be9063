import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { usePersonalDataCounts } from '@/hooks/deletion/useDeletionRequests';
import { queryState } from '@/hooks/query-state';
import type { DataCounts } from '@/lib/deletion/deletion-request';
import { removedData, retainedData, type DataLine } from '@/lib/deletion/describe';
import type { Tone } from '@/lib/tone';

const ICONS: Record<DataLine['kind'], IconName> = {
  profile: 'person-outline',
  files: 'images-outline',
  notifications: 'notifications-outline',
  samples: 'flask-outline',
  reports: 'document-text-outline',
  messages: 'chatbubbles-outline',
  quotes: 'receipt-outline',
  bookings: 'clipboard-outline',
};

function Group({ title, tone, rows }: { title: string; tone: Tone; rows: DataLine[] }) {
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

export function PersonalDataCards({
  dataCounts,
  done,
}: {
  dataCounts: DataCounts;
  done?: boolean;
}) {
  return (
    <>
      <Group
        title={done ? 'Removed' : 'Will be removed'}
        tone="bad"
        rows={removedData(dataCounts)}
      />
      <Group title={done ? 'Kept' : 'Will be kept'} tone="info" rows={retainedData(dataCounts)} />
    </>
  );
}

/** What a deletion would do to this user's data as it is now. */
export function CurrentPersonalData({ userId }: { userId: string }) {
  const dataCounts = usePersonalDataCounts(userId);
  const { error, retry } = queryState(dataCounts);
  if (dataCounts.data) return <PersonalDataCards dataCounts={dataCounts.data} />;
  return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton cards={2} lines={6} />;
}
