import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useOffline } from '@/hooks/useOffline';

interface Props {
  title: string;
  detail: string;
  busy: boolean;
  onPress(): void;
}

/** Last on its screen, away from the main action. */
export function DisableCard({ detail, busy, ...row }: Props) {
  return (
    <Card className="py-2">
      <ListRow
        {...row}
        icon="ban-outline"
        tone="bad"
        detail={busy ? 'Disabling…' : detail}
        disabled={useOffline() || busy}
      />
    </Card>
  );
}
