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

const TITLES = {
  will: { removed: 'Will be removed', kept: 'Will be kept' },
  would: { removed: 'Would be removed', kept: 'Would be kept' },
  done: { removed: 'Removed', kept: 'Kept' },
};

type Tense = keyof typeof TITLES;

export function PersonalDataCards({ dataCounts, tense }: { dataCounts: DataCounts; tense: Tense }) {
  return (
    <>
      <Group title={TITLES[tense].removed} tone="bad" rows={removedData(dataCounts)} />
      <Group title={TITLES[tense].kept} tone="info" rows={retainedData(dataCounts)} />
    </>
  );
}

/** What a deletion would do to this user's data as it is now. */
export function CurrentPersonalData({ userId, tense }: { userId: string; tense: Tense }) {
  const dataCounts = usePersonalDataCounts(userId);
  const { error, retry } = queryState(dataCounts);
  if (dataCounts.data) return <PersonalDataCards dataCounts={dataCounts.data} tense={tense} />;
  return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton cards={2} lines={6} />;
}
