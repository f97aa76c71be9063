import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { REQUESTED_VIA } from '@/lib/deletion/describe';
import { dotted } from '@/lib/text';
import { formatDate } from '@/lib/time';

export function EarlierRefusals({ refusals }: { refusals: DeletionRequest[] }) {
  const now = useNow();
  if (refusals.length === 0) return null;
  return (
    <Card title="Refused before">
      <Rows>
        {refusals.map(({ id, via, requestedAt, closedAt, reason }) => (
          <ListRow
            key={id}
            title={reason ?? 'Refused'}
            detail={dotted(
              `${REQUESTED_VIA[via]} on ${formatDate(requestedAt, now)}`,
              closedAt !== null && `Refused on ${formatDate(closedAt, now)}`
            )}
          />
        ))}
      </Rows>
    </Card>
  );
}
